import type { UseQueryResult } from '@tanstack/react-query'
import { useRepositoryQuery } from '@/features/runtime/useRepositoryQuery'
import type { RecentPage } from '@/types/models'

export function useRecentPages(): UseQueryResult<RecentPage[]> {
  return useRepositoryQuery({
    queryKey: ['recentPages'],
    topics: ['recentPages'],
    readData: ({ recentPages }) => recentPages.listAll(),
  })
}
