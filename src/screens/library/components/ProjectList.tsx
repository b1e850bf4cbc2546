import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { SectionList } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { QueryFallback } from '@/components/QueryFallback'
import { useLibraryProjects } from '@/features/projects/queries'
import { t } from '@/i18n'
import { SOURCE_TYPES } from '@/types/models'
import { LibraryRow } from './LibraryRow'
import { sectionListProps } from './sectionListProps'

export function ProjectList(): ReactNode {
  const navigation = useNavigation()
  const query = useLibraryProjects()
  const projects = query.data

  if (!projects) return <QueryFallback query={query} />
  if (projects.length === 0) {
    return (
      <EmptyState
        icon="library-big"
        title={t('library.empty.title')}
        message={t('library.empty.message')}
      >
        <Button
          variant="secondary"
          label={t('library.empty.action')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    )
  }

  const sections = SOURCE_TYPES.map((sourceType) => ({
    key: sourceType,
    title: t(`sourceTypes.${sourceType}`),
    data: projects.filter((project) => project.sourceType === sourceType),
  }))
  return (
    <SectionList
      {...sectionListProps}
      sections={sections.filter(({ data }) => data.length > 0)}
      onEndReached={() =>
        query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })
      }
      renderItem={({ item }) => <LibraryRow project={item} />}
    />
  )
}
