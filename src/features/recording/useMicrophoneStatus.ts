import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { MicrophoneStatus } from '@/services/audio'
import { useAppStateChange } from '@/utils/useAppStateChange'

/** Reads the permission on mount, and again when the user returns from the system settings. */
export function useMicrophoneStatus(): MicrophoneStatus {
  const { voiceRecorder } = useRuntime()
  useEffect(() => void voiceRecorder.refreshPermission(), [voiceRecorder])
  useAppStateChange((isActive) => isActive && voiceRecorder.refreshPermission())
  return useStore(voiceRecorder.store, (state) => state.microphoneStatus)
}
