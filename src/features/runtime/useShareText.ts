import { showToast } from '@/components/Toast'
import { t } from '@/i18n'
import { useRuntime } from './RuntimeContext'

/** Returns a function that opens the system share sheet and reports a failure. */
export function useShareText(): (text: string) => Promise<void> {
  const { services, diagnostics } = useRuntime()
  return (text) =>
    services.shareText(text).catch((error) => {
      diagnostics.recordError(error)
      showToast(t('common.shareFailed'), 'danger')
    })
}
