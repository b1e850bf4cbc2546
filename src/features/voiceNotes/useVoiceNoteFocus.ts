import { useEffect, useEffectEvent, useState } from 'react'
import { showToast } from '@/components/Toast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { t } from '@/i18n'

/** Holds audio focus while `isRequested`, which pauses the media and any other note. Returns true once it is granted. */
export function useVoiceNoteFocus(
  isRequested: boolean,
  onLoss: () => void
): boolean {
  const { audioFocus, diagnostics } = useRuntime()
  const [isGranted, setIsGranted] = useState(false)
  const handleLoss = useEffectEvent(onLoss)

  useEffect(() => {
    if (!isRequested) return
    let isHolder = true
    function loseFocus(): void {
      isHolder = false
      handleLoss()
    }

    audioFocus.acquire('voiceNote', loseFocus).then(
      () => isHolder && setIsGranted(true),
      (error) => {
        diagnostics.recordError(error)
        showToast(t('playback.audioUnavailable'), 'danger')
        loseFocus()
      }
    )
    return () => {
      if (isHolder) void audioFocus.release('voiceNote')
      isHolder = false
      setIsGranted(false)
    }
  }, [audioFocus, diagnostics, isRequested])

  return isRequested && isGranted
}
