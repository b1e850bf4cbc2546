import type { UseQueryResult } from '@tanstack/react-query'
import { useRepositoryQuery } from '@/features/runtime/useRepositoryQuery'
import type { NoteMatch, ProjectSummary } from '@/types/models'

export const MAX_RESULT_COUNT = 100

type SearchResults = {
  terms: string[]
  projects: ProjectSummary[]
  notes: NoteMatch[]
}

/** `terms` must not be empty. The previous results stay visible until the next ones arrive. */
export function useSearchResults(
  terms: string[]
): UseQueryResult<SearchResults> {
  return useRepositoryQuery({
    queryKey: ['search', terms],
    topics: ['projects', 'snaps'],
    keepsPreviousData: true,
    readData: async ({ projects, snaps }) => ({
      terms,
      projects: await projects.search(terms, MAX_RESULT_COUNT),
      notes: await snaps.search(terms, MAX_RESULT_COUNT),
    }),
  })
}
