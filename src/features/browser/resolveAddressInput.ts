import { addDefaultScheme, parseHttpUrl } from '@/utils/url'

const SEARCH_URL = 'https://duckduckgo.com/?q='

/** Returns the page for an address, a search for any other text, or null for blank `input`. The result is always http(s). */
export function resolveAddressInput(
  input: string
): { url: string; isSearch: boolean } | null {
  // A paste can carry zero-width characters, and `encodeURIComponent` throws on a lone surrogate.
  const text = input.replace(/\p{Cs}|[\u200b\u200e\u200f\ufeff]/gu, '').trim()
  if (text === '') return null

  const url = parseHttpUrl(addDefaultScheme(text) ?? text)
  return url
    ? { url: url.href, isSearch: false }
    : { url: SEARCH_URL + encodeURIComponent(text), isSearch: true }
}
