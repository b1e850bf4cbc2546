import { getDistinctWords } from '@/utils/normalizeSearchText'

/** Keeps a pasted paragraph within SQLite's limit on expression depth. */
const MAX_TERM_COUNT = 50

/** Splits `query` into normalized words. A result must contain all of them, in any order. */
export function getSearchTerms(query: string): string[] {
  return getDistinctWords(query).slice(0, MAX_TERM_COUNT)
}
