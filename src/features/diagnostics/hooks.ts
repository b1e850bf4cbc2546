import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useStore } from 'zustand'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useStorageErrorHandler } from '@/features/runtime/useStorageErrorHandler'
import type { QueueSnapshot } from './DiagnosticsSession'

export function useQueueSnapshot(): UseQueryResult<QueueSnapshot | null> {
  const { diagnostics } = useRuntime()
  const { revision } = useStore(diagnostics.store)
  return useQuery({
    queryKey: ['diagnostics', revision],
    queryFn: () => diagnostics.readSnapshot(),
    placeholderData: keepPreviousData,
  })
}

type DiagnosticsConsent = {
  isEnabled: boolean
  setIsEnabled: (isEnabled: boolean) => void
}

export function useDiagnosticsConsent(): DiagnosticsConsent {
  const { consent, prefs } = useRuntime()
  const handleStorageError = useStorageErrorHandler()
  return {
    isEnabled: useStore(prefs.store, (state) => state.diagnosticsEnabled),
    setIsEnabled: (isEnabled) =>
      consent.setIsEnabled(isEnabled).catch(handleStorageError),
  }
}
