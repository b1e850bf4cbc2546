import { useState } from 'react'
import { useIsOnline } from '@/features/runtime/useIsOnline'
import type { SourceType } from '@/types/models'

/** Notes of an online source open read-only without a connection. Losing the connection later never interrupts an edit. */
export function useIsNoteReadOnly(sourceType: SourceType): boolean {
  const isOnline = useIsOnline()
  const [hasBeenOnline, setHasBeenOnline] = useState(isOnline)
  if (isOnline && !hasBeenOnline) setHasBeenOnline(true)
  return sourceType !== 'file' && !hasBeenOnline
}
