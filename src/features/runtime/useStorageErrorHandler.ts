import { showToast } from '@/components/Toast'
import { t } from '@/i18n'
import { getStorageFailure } from '@/utils/storageFailure'
import { useRuntime } from './RuntimeContext'

/** Returns a rejection handler that records a storage error and names its cause in a toast. */
export function useStorageErrorHandler(): (error: unknown) => void {
  const { diagnostics } = useRuntime()
  return (error) => {
    diagnostics.recordError(error)
    showToast(t(`storage.failures.${getStorageFailure(error)}`), 'danger')
  }
}
