import type { ProjectSource } from '@/types/models'
import {
  addDefaultScheme,
  decodeUrlText,
  getDisplayHost,
  getRequestUrl,
  normalizeSourceUrl,
  parseHttpUrl,
} from '@/utils/url'

const MAX_LINK_LENGTH = 8192

const INVISIBLE_CHARACTERS_PATTERN = /[\p{Cf}\p{Cs}]/gu
const MEDIA_EXTENSION_PATTERN = /\.mp[34]$/i
/** A scheme other than http(s). A port, a label ("Listen: ") and a label joined to a URL do not match. */
const OTHER_SCHEME_PATTERN = /^(?!https?:)[a-z][a-z\d+.-]*:(?!\d|\s|$|https?:)/i
/** A link on its own whose file name contains spaces. */
const SPACED_FILE_URL_PATTERN =
  /^https?:\/\/(?:(?!\.mp[34]|:\/\/)[^\n?#])+\.mp[34]$/i
const EMBEDDED_URL_PATTERN =
  /https?:\/\/(?:(?!\]\()[^\s<>"“”«»「」。，、（）])+/i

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

/** Removes the punctuation of a surrounding sentence. A bracket that the address itself opens is kept. */
function trimPunctuation(address: string): string {
  const trimmedAddress = address.replace(/[.,;:!?'’*…]+$/, '')
  const hasUnopenedBracket =
    /[)\]]$/.test(trimmedAddress) &&
    trimmedAddress.split(/[)\]]/).length > trimmedAddress.split(/[([]/).length
  return hasUnopenedBracket
    ? trimPunctuation(trimmedAddress.slice(0, -1))
    : trimmedAddress
}

function findAddress(text: string): string | null {
  if (SPACED_FILE_URL_PATTERN.test(text)) return text

  const embeddedUrl = EMBEDDED_URL_PATTERN.exec(text)?.[0]
  // The query of a link pasted on its own can end in punctuation.
  if (embeddedUrl === text && text.includes('?')) return text
  if (embeddedUrl) return trimPunctuation(embeddedUrl)

  // In a sentence only a word with a path counts, so "node.js" is not a link.
  const words = text.split(/[\s<>"“”]+/).filter(Boolean)
  const candidates =
    words.length === 1 ? words : words.filter((word) => word.includes('/'))
  const addresses = candidates.map((word) =>
    addDefaultScheme(trimPunctuation(word.replace(/^[(['‘]+|^\/\//, '')))
  )
  return addresses.find((address) => address !== null) ?? null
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
  if (OTHER_SCHEME_PATTERN.test(text) && !/\shttps?:/i.test(text)) {
    return { failure: 'unsupportedScheme' }
  }

  const address = findAddress(text)
  const url = address === null ? null : parseHttpUrl(address)
  if (address === null || !url) return { failure: 'notLink' }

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
