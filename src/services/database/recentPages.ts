import type { RecentPage } from '@/types/models'
import { createId } from '@/utils/createId'
import type { Connection } from './connection'

const MAX_PAGE_COUNT = 500
const NEWEST_FIRST = 'ORDER BY visitedAt DESC, rowid DESC'

type PageInput = Pick<RecentPage, 'url' | 'title'>

export interface RecentPageRepository {
  /** Lists the newest visit first. */
  listAll(): Promise<RecentPage[]>
  /** Keeps one row for each URL, and drops the oldest rows above `MAX_PAGE_COUNT`. */
  recordVisit(page: PageInput): Promise<void>
  /** Does not reinsert a page that the user has removed. */
  updateTitle(page: PageInput): Promise<void>
  deleteById(id: string): Promise<void>
  deleteAll(): Promise<void>
}

export function createRecentPageRepository(
  connection: Connection
): RecentPageRepository {
  return {
    listAll: () =>
      connection.readRows(
        `SELECT id, url, title, visitedAt FROM recentPages ${NEWEST_FIRST}`
      ),

    recordVisit: ({ url, title }) =>
      connection.runTransaction(['recentPages'], async (execute) => {
        await execute(
          'REPLACE INTO recentPages (id, url, title, visitedAt) VALUES (?, ?, ?, ?)',
          [createId(), url, title, new Date().toISOString()]
        )
        await execute(
          `DELETE FROM recentPages WHERE id IN
           (SELECT id FROM recentPages ${NEWEST_FIRST} LIMIT -1 OFFSET ${MAX_PAGE_COUNT})`
        )
      }),

    updateTitle: ({ url, title }) =>
      connection.runStatement(
        ['recentPages'],
        'UPDATE recentPages SET title = ? WHERE url = ?',
        [title, url]
      ),

    deleteById: (id) =>
      connection.runStatement(
        ['recentPages'],
        'DELETE FROM recentPages WHERE id = ?',
        [id]
      ),

    deleteAll: () =>
      connection.runStatement(['recentPages'], 'DELETE FROM recentPages'),
  }
}
