import type { URL } from 'react-native-url-polyfill'

/** Returns null unless `url` is the page of one YouTube video. */
export function getYouTubeVideoId({
  hostname,
  pathname,
  searchParams,
}: URL): string | null {
  if (hostname === 'youtu.be') return /^\/([\w-]+)/.exec(pathname)?.[1] ?? null
  if (!/(^|\.)youtube\.com$/.test(hostname)) return null
  if (pathname === '/watch')
    return /^[\w-]+/.exec(searchParams.get('v') ?? '')?.[0] ?? null
  return /^\/(?:shorts|live)\/([\w-]+)/.exec(pathname)?.[1] ?? null
}
