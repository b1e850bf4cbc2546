/** Returns the same-origin URL that the iframe loads for `pageUrl`, so no external host is requested. */
export function getFrameUrl(pageUrl: string): string {
  const { origin, host, pathname, search, searchParams } = new URL(pageUrl)
  // The path `/` would start a second app on the same storage.
  if (origin === location.origin && pathname !== '/') return pageUrl
  if (host === 'duckduckgo.com' && searchParams.has('q')) {
    return `/samples/search.html${search}`
  }
  return `/samples/external.html?${new URLSearchParams({ host })}`
}
