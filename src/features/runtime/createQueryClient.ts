import { QueryCache, QueryClient } from '@tanstack/react-query'
import type { ChangeTopic } from '@/services/database/connection'
import type { CoreDependencies } from './runtime'

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: ChangeTopic[] }
  }
}

/** Creates a client that refetches a query after each write to one of its `meta.topics`. */
export function createQueryClient({
  repository,
  diagnostics,
}: CoreDependencies): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      // Only repository queries have `meta`. Recording a failed read of the diagnostics queue would cause another read.
      onError: (error, { meta }) => meta && diagnostics.recordError(error),
    }),
    defaultOptions: {
      // The data is local. The default `networkMode` would pause reads offline.
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  })

  repository.addChangeListener((changedTopics) =>
    queryClient.invalidateQueries({
      predicate: ({ meta }) =>
        changedTopics.some((topic) => meta?.topics.includes(topic)),
    })
  )
  return queryClient
}
