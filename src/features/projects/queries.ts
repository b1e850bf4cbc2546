import { useIsFocused } from '@react-navigation/native'
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useRepositoryQuery } from '@/features/runtime/useRepositoryQuery'
import { LIBRARY_PAGE_SIZE } from '@/services/database/projects'
import type { Project, ProjectSummary, SourceId } from '@/types/models'

const RECENT_PROJECT_COUNT = 5

export function useRecentProjects(): UseQueryResult<ProjectSummary[]> {
  return useRepositoryQuery({
    queryKey: ['recentProjects'],
    topics: ['projects', 'positions'],
    readData: ({ projects }) => projects.listRecent(RECENT_PROJECT_COUNT),
  })
}

/** Reads one page at a time. It ignores positions, because playback would otherwise read every page again every few seconds. */
export function useLibraryProjects(): UseInfiniteQueryResult<ProjectSummary[]> {
  const { projects } = useRuntime().repository
  return useInfiniteQuery({
    queryKey: ['libraryProjects'],
    queryFn: ({ pageParam: offset }) => projects.listLibraryPage(offset),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === LIBRARY_PAGE_SIZE
        ? pages.length * LIBRARY_PAGE_SIZE
        : null,
    select: ({ pages }) => pages.flat(),
    meta: { topics: ['projects'] },
    enabled: useIsFocused(),
  })
}

export function useProjectBySource({
  sourceType,
  sourceKey,
}: SourceId): UseQueryResult<Project | null> {
  return useRepositoryQuery({
    queryKey: ['project', sourceType, sourceKey],
    topics: ['projects'],
    readData: ({ projects }) =>
      projects.findBySource({ sourceType, sourceKey }),
  })
}
