import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Announces `message` to the screen reader when it changes. `aria-live` has no effect on iOS. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined)
      AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
