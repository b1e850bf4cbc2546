import type { ReactNode } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { t } from '@/i18n'

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="triangle-alert"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button
          label={t('common.retry')}
          onPress={() => resetErrorBoundary()}
        />
      </EmptyState>
    </Screen>
  )
}
