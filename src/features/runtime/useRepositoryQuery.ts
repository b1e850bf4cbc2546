import { useIsFocused } from '@react-navigation/native'
import {
  keepPreviousData,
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
  /** Shows the data of the previous `queryKey` while the next loads. */
  keepsPreviousData?: boolean
  readData: (repository: Repository) => Promise<Data>
}

/** Keeps a screen's data current. A covered screen reads nothing until it is focused again. */
export function useRepositoryQuery<Data>({
  queryKey,
  topics,
  keepsPreviousData,
  readData,
}: RepositoryQuery<Data>): UseQueryResult<Data> {
  const { repository } = useRuntime()
  return useQuery({
    queryKey,
    queryFn: () => readData(repository),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    meta: { topics },
    enabled: useIsFocused(),
  })
}
