import type { URL } from 'react-native-url-polyfill'

function getYouTubeVideoId({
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

/** Returns the canonical URL of a YouTube video's page, or null for any other `url`. */
export function getYouTubeWatchUrl(url: URL): string | null {
  const videoId = getYouTubeVideoId(url)
  return videoId && `https://www.youtube.com/watch?v=${videoId}`
}
