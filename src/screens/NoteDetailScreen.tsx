import type { ReactNode } from 'react'
import { EmptyState } from '@/components/EmptyState'
import { QueryFallback } from '@/components/QueryFallback'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useSnapWithProject } from '@/features/snaps/queries'
import { t } from '@/i18n'
import type { ScreenProps } from '@/navigation/routes'
import { NoteDetail } from './noteDetail/components/NoteDetail'

export function NoteDetailScreen({
  route,
}: ScreenProps<'NoteDetail'>): ReactNode {
  const query = useSnapWithProject(route.params.snapId)

  if (query.data) return <NoteDetail key={query.data.snap.id} {...query.data} />
  return (
    <Screen>
      <ScreenHeader title={t('note.title')} />
      {query.data === null ? (
        <EmptyState
          icon="bookmark-x"
          title={t('note.deleted.title')}
          message={t('note.deleted.message')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  )
}
