import { addDefaultScheme, hasHttpScheme } from '@/utils/url'

export const MEDIA_EXTENSION_PATTERN = /\.mp[34]$/i

const SENTENCE_PUNCTUATION = ".,;:!?'’*…"

/** The label can be a shortened copy of the target. */
const MARKDOWN_LABEL_PATTERN = /\[[^[\]]*\](?=\(https?:)/gi
/** A single-line field can replace a pasted newline with a space, so a space next to URL syntax counts too. */
const LINE_BREAK_PATTERN = /\n|(?<=[/?=]) | (?=[\w~%&-]+=)/
/** Captures the path, which can contain spaces, of text that is one link to an MP3 or MP4. */
const FILE_LINK_PATTERN =
  /^(?:https?:\/\/)?[^\s/]+\/(?!\/)([^\n?#]+)\.mp[34](?:[?#]\S*)?$/i
const QUERY_LINK_PATTERN = /^[^\s?]+\?\S+$/
const EMBEDDED_URL_PATTERN =
  /https?:\/\/[^\s<>"`“”«»「」『』【】（）。，、！？]+/i
/** Text joined to the extension: an emoji, a dash, a script without spaces, or chat markup. */
const EXTENSION_SUFFIX_PATTERN = /(\.mp[34])(?:[|\u0080-\uffff].*|[_~]+$)/i

/** True for one word with a digit or URL syntax. A colon marks a time or a second link. */
function isUrlContinuation(line: string): boolean {
  return /[\d/=&]/.test(line) && !/[\s:]/.test(line)
}

function joinWrappedLines(text: string): string {
  const lines = text.split(LINE_BREAK_PATTERN).map((line) => line.trim())
  return lines.reduce((joinedText, line) => {
    const isWrapped =
      isUrlContinuation(line) &&
      joinedText.includes('://') &&
      !MEDIA_EXTENSION_PATTERN.test(joinedText.slice(-'.mp3'.length))
    return joinedText + (isWrapped ? '' : '\n') + line
  })
}

/** True when `text` is a link on its own, so that its spaces and final punctuation belong to the address. */
function isStandaloneLink(text: string): boolean {
  if (QUERY_LINK_PATTERN.test(text)) return true
  const path = FILE_LINK_PATTERN.exec(text)?.[1]
  // Another file name or URL inside the path means that the text holds two links.
  return path !== undefined && !/\.mp[34][^/]|[^/]https?:/i.test(path)
}

/** Removes the punctuation of a surrounding sentence. A bracket that the address itself opens is kept. */
function trimPunctuation(address: string): string {
  let unopenedBracketCount =
    address.split(/[)\]]/).length - address.split(/[([]/).length
  let endIndex = address.length
  for (; endIndex > 0; endIndex--) {
    const character = address.charAt(endIndex - 1)
    if (SENTENCE_PUNCTUATION.includes(character)) continue
    if (unopenedBracketCount <= 0 || !')]'.includes(character)) break
    unopenedBracketCount--
  }
  return address.slice(0, endIndex).replace(EXTENSION_SUFFIX_PATTERN, '$1')
}

/** Lists the parts of `text` that can be its link, most likely first. */
function listCandidates(text: string): string[] {
  const words = text.split(/[\s<>"“”]+/).filter(Boolean)
  // In a sentence only a word with a path counts, so "node.js" is not a link.
  const wordsWithoutScheme = words
    .filter((word) => words.length === 1 || word.includes('/'))
    .map((word) => word.replace(/^[(['‘]+|^\/\//, ''))
  const embeddedUrls = EMBEDDED_URL_PATTERN.exec(text) ?? []
  const candidates = [...embeddedUrls, ...wordsWithoutScheme].map(
    trimPunctuation
  )
  return isStandaloneLink(text)
    ? [text.replaceAll(' ', '%20'), ...candidates]
    : candidates
}

/** Returns the first http(s) address in `input`, with a scheme, or null when there is none. */
export function findAddress(input: string): string | null {
  const text = joinWrappedLines(input.replace(MARKDOWN_LABEL_PATTERN, ' '))
  const addresses = listCandidates(text).map((candidate) =>
    hasHttpScheme(candidate) ? candidate : addDefaultScheme(candidate)
  )
  return addresses.find((address) => address !== null) ?? null
}
