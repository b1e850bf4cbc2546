import type { ReactNode } from 'react'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { t } from '@/i18n'
import { SchemaVersionError } from '@/services/database/migrations'
import { getStorageFailure } from '@/utils/storageFailure'

function getFailureMessage(error: unknown): string {
  if (error instanceof SchemaVersionError) return t('startup.newerVersion')
  if (getStorageFailure(error) === 'diskFull')
    return t('storage.failures.diskFull')
  return t('startup.unreadable')
}

type StartupFailureScreenProps = { error: unknown; onRetry: () => void }

export function StartupFailureScreen({
  error,
  onRetry,
}: StartupFailureScreenProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="database"
        title={t('startup.title')}
        message={getFailureMessage(error)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  )
}
