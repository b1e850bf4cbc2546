import { useIsFocused } from '@react-navigation/native'
import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query'
import type { ChangeTopic } from '@/services/database/connection'
import type { Repository } from '@/services/database/repository'
import { useRuntime } from './RuntimeContext'

type RepositoryQuery<Data> = {
  queryKey: QueryKey
  /** The kinds of write that change the result. */
  topics: ChangeTopic[]
  readData: (repository: Repository) => Promise<Data>
}

/** Keeps a screen's data current. A covered screen reads nothing until it is focused again. */
export function useRepositoryQuery<Data>({
  queryKey,
  topics,
  readData,
}: RepositoryQuery<Data>): UseQueryResult<Data> {
  const { repository } = useRuntime()
  return useQuery({
    queryKey,
    queryFn: () => readData(repository),
    meta: { topics },
    enabled: useIsFocused(),
  })
}
