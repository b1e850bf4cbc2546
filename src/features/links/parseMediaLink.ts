import type { ProjectSource } from '@/types/models'
import {
  decodeUrlText,
  getDisplayHost,
  getRequestUrl,
  normalizeSourceUrl,
  parseHttpUrl,
} from '@/utils/url'
import { findAddress, MEDIA_EXTENSION_PATTERN } from './findAddress'

const MAX_LINK_LENGTH = 8192

/** Format characters, and unpaired surrogates, which `encodeURIComponent` rejects. */
const INVISIBLE_CHARACTERS_PATTERN = /[\p{Cf}\p{Cs}]/gu
/** An http(s) URL inside one of these URLs is not the link. */
const WRAPPER_SCHEME_PATTERN = /^(blob|data|javascript):\S/i
/** A scheme other than http(s): at the start, or anywhere before "//". A port and a label ("Listen: ") do not match. */
const OTHER_SCHEME_PATTERN =
  /^(?!https?:)[a-z][a-z\d+.-]*:[^\d\s]|(?<!https?):\/\//i

export type LinkInputFailure =
  'empty' | 'tooLong' | 'unsupportedScheme' | 'notLink'

export type MediaLink = {
  /** The address as pasted, with its scheme and fragment. */
  address: string
  source: ProjectSource & { sourceUrl: string }
  hasMediaExtension: boolean
  /** From a `#t=83` fragment. */
  startSec: number | undefined
}

function getTitle(pathname: string, address: string): string {
  const fileName = decodeUrlText(pathname.split('/').at(-1) ?? '')
  const baseName = fileName.replace(/\.[a-z][a-z\d]{1,3}$/i, '').trim()
  return baseName || getDisplayHost(address)
}

/** Finds the http(s) link in text as people paste it: padded, without a scheme or inside a sentence. */
export function parseMediaLink(
  input: string
): { link: MediaLink } | { failure: LinkInputFailure } {
  const text = input.replace(INVISIBLE_CHARACTERS_PATTERN, '').trim()
  if (text === '') return { failure: 'empty' }
  if (text.length > MAX_LINK_LENGTH) return { failure: 'tooLong' }
  if (WRAPPER_SCHEME_PATTERN.test(text)) return { failure: 'unsupportedScheme' }

  const address = findAddress(text)
  const url = address === null ? null : parseHttpUrl(address)
  if (address === null || !url) {
    const hasOtherScheme = OTHER_SCHEME_PATTERN.test(text)
    return { failure: hasOtherScheme ? 'unsupportedScheme' : 'notLink' }
  }

  const sourceUrl = getRequestUrl(address)
  const startTime = /^#t=(\d+)$/.exec(url.hash)?.[1]
  return {
    link: {
      address: sourceUrl + url.hash,
      source: {
        sourceType: 'url',
        sourceKey: normalizeSourceUrl(sourceUrl),
        sourceUrl,
        title: getTitle(url.pathname, address),
      },
      hasMediaExtension: MEDIA_EXTENSION_PATTERN.test(url.pathname),
      startSec: startTime === undefined ? undefined : Number(startTime),
    },
  }
}
