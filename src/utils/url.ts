import { URL } from 'react-native-url-polyfill'

const LOCAL_HOST_PATTERN = /^(localhost|\d{1,3}(\.\d{1,3}){3})(:\d+)?([/?#]|$)/i
const DOMAIN_PATTERN =
  /^([\p{L}\p{M}\p{N}_-]+\.)+([\p{L}\p{M}]{2,}|xn--[a-z\d-]+)(:\d+)?([/?#]|$)/iu
const NON_URL_CHARACTERS_PATTERN =
  /[^\w\-.~:/?#@!$&'()*+,;=%]+|%(?![\da-f]{2})/gi

export function hasHttpScheme(text: string): boolean {
  return /^https?:\/\//i.test(text)
}

/** Returns null unless `text` is an absolute http(s) URL. */
export function parseHttpUrl(text: string): URL | null {
  if (!hasHttpScheme(text)) return null
  try {
    return new URL(text)
  } catch {
    return null
  }
}

/** Adds the scheme to an address that starts with a host, such as `example.com/a`. Returns null for other text. */
export function addDefaultScheme(address: string): string | null {
  if (/\s/.test(address)) return null
  if (LOCAL_HOST_PATTERN.test(address)) return `http://${address}`
  return DOMAIN_PATTERN.test(address) ? `https://${address}` : null
}

/** Lowercases the host and strips the fragment. */
export function normalizeSourceUrl(address: string): string {
  const url = new URL(address)
  // The polyfill lowercases only ASCII and applies no Unicode normalization.
  url.hostname = url.hostname.normalize().toLowerCase()
  url.hash = ''
  return url.href
}

/**
 * Returns `address` as the players need it: a lowercase scheme and only characters that RFC 3986 allows.
 * The query is not serialized again, because that would invalidate a signed URL.
 */
export function getRequestUrl(address: string): string {
  const url = new URL(address)
  const query = /^[^?#]*(\?[^#]*)/.exec(address)?.[1] ?? ''
  const target = url.pathname.slice(1) + query
  return (
    new URL('/', url.href).href +
    target.replace(NON_URL_CHARACTERS_PATTERN, encodeURIComponent)
  )
}

/** Decodes percent escapes. Malformed input is returned unchanged. */
export function decodeUrlText(text: string): string {
  try {
    return decodeURIComponent(text)
  } catch {
    return text
  }
}

/** Returns a fragment that selects the page, such as `#/lesson/2`, or else an empty string. */
export function getHashRoute(address: string): string {
  return /#[/!].*/.exec(address)?.[0] ?? ''
}

export function getDisplayHost(address: string): string {
  return new URL(address).host.replace(/^www\./, '')
}

/** Returns `address` without its scheme, credentials and trailing slash. */
export function getDisplayUrl(address: string): string {
  const { pathname, search } = new URL(address)
  return (
    getDisplayHost(address) +
    decodeUrlText(pathname + search).replace(/\/$/, '')
  )
}
