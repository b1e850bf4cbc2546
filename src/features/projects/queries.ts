import type { UseQueryResult } from '@tanstack/react-query'
import { useRepositoryQuery } from '@/features/runtime/useRepositoryQuery'
import type { Project, ProjectSummary, SourceId } from '@/types/models'

const RECENT_PROJECT_COUNT = 5

export function useRecentProjects(): UseQueryResult<ProjectSummary[]> {
  return useRepositoryQuery({
    queryKey: ['recentProjects'],
    topics: ['projects', 'positions'],
    readData: ({ projects }) => projects.listRecent(RECENT_PROJECT_COUNT),
  })
}

/** It does not follow positions, because playback would then read the whole library every few seconds. */
export function useAllProjects(): UseQueryResult<ProjectSummary[]> {
  return useRepositoryQuery({
    queryKey: ['projects'],
    topics: ['projects'],
    readData: ({ projects }) => projects.listRecent(),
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
