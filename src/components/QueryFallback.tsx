import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { t } from '@/i18n'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { LoadingState } from './LoadingState'

type QueryFallbackProps = { query: Pick<UseQueryResult, 'isError' | 'refetch'> }

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  if (!query.isError) return <LoadingState />
  return (
    <EmptyState
      icon="circle-alert"
      title={t('storage.readFailed.title')}
      message={t('storage.readFailed.message')}
    >
      <Button label={t('common.retry')} onPress={() => query.refetch()} />
    </EmptyState>
  )
}
