import { useDeferredValue, useEffect, type ReactNode } from 'react'
import { SectionList } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { QueryFallback } from '@/components/QueryFallback'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import {
  MAX_RESULT_COUNT,
  useSearchResults,
} from '@/features/search/useSearchResults'
import { t } from '@/i18n'
import type { NoteMatch, ProjectSummary } from '@/types/models'
import { LibraryRow } from './LibraryRow'
import { NoteMatchRow } from './NoteMatchRow'
import { sectionListProps } from './sectionListProps'

type SearchResultListProps = { terms: string[] }

export function SearchResultList({ terms }: SearchResultListProps): ReactNode {
  const { diagnostics } = useRuntime()
  const query = useSearchResults(terms)
  // The next keystroke can interrupt a deferred render, so typing stays responsive.
  const results = useDeferredValue(query.data)

  // One event for each search, because an event for each keystroke would reveal the length of the query.
  useEffect(() => diagnostics.track('library_searched', {}), [diagnostics])

  if (!results) return <QueryFallback query={query} />

  const sections = (['projects', 'notes'] as const)
    .filter((key) => results[key].length > 0)
    .map((key) => {
      const data: (ProjectSummary | NoteMatch)[] = results[key]
      const isTruncated = data.length === MAX_RESULT_COUNT
      return {
        key,
        data,
        title: t(
          `library.${isTruncated ? 'latestResults' : 'results'}.${key}`,
          { count: data.length }
        ),
      }
    })
  if (sections.length === 0) {
    return (
      <EmptyState
        icon="search-x"
        title={t('library.noResults.title')}
        message={t('library.noResults.message')}
      />
    )
  }

  const maxTimeSec = Math.max(...results.notes.map((note) => note.timeSec))
  return (
    <SectionList
      {...sectionListProps}
      sections={sections}
      renderItem={({ item }) =>
        'timeSec' in item ? (
          <NoteMatchRow
            note={item}
            terms={results.terms}
            maxTimeSec={maxTimeSec}
          />
        ) : (
          <LibraryRow project={item} />
        )
      }
    />
  )
}
