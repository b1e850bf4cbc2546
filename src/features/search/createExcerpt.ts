import { normalizeSearchText } from '@/utils/normalizeSearchText'

const LEADING_LENGTH = 30
const EXCERPT_LENGTH = 100

type ExcerptPart = { text: string; isMatch: boolean }

/** For each code unit of the normalized text, holds the index of the character that produced it. */
function normalizeCharacters(characters: string[]): {
  normalizedText: string
  sourceIndexes: number[]
} {
  const normalizedForms = new Map(
    [...new Set(characters)].map((character) => [
      character,
      normalizeSearchText(character),
    ])
  )
  const normalizedCharacters = characters.map(
    (character) => normalizedForms.get(character) ?? ''
  )
  return {
    normalizedText: normalizedCharacters.join(''),
    sourceIndexes: normalizedCharacters.flatMap((normalizedForm, index) =>
      Array<number>(normalizedForm.length).fill(index)
    ),
  }
}

function markMatches(characters: string[], terms: string[]): boolean[] {
  const { normalizedText, sourceIndexes } = normalizeCharacters(characters)
  const matches = characters.map(() => false)
  for (const term of terms) {
    let offset = normalizedText.indexOf(term)
    while (offset !== -1) {
      const startIndex = sourceIndexes[offset] ?? 0
      const endIndex = sourceIndexes[offset + term.length] ?? characters.length
      matches.fill(true, startIndex, Math.max(startIndex + 1, endIndex))
      offset = normalizedText.indexOf(term, offset + term.length)
    }
  }
  return matches
}

/** Returns the part of `text` around the first match of `terms`, split at the boundaries of each match. */
export function createExcerpt(text: string, terms: string[]): ExcerptPart[] {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim())
  const matches = markMatches(characters, terms)
  const firstMatchIndex = matches.indexOf(true)
  const minStartIndex = Math.min(
    firstMatchIndex - LEADING_LENGTH,
    characters.length - EXCERPT_LENGTH
  )
  const spaceOffset = characters
    .slice(minStartIndex, firstMatchIndex)
    .indexOf(' ')
  const startIndex = minStartIndex > 0 ? minStartIndex + spaceOffset + 1 : 0
  const endIndex = startIndex + EXCERPT_LENGTH

  const parts: ExcerptPart[] =
    startIndex > 0 ? [{ text: '…', isMatch: false }] : []
  characters.slice(startIndex, endIndex).forEach((character, offset) => {
    const isMatch = matches[startIndex + offset] === true
    const lastPart = parts.at(-1)
    if (lastPart?.isMatch === isMatch) lastPart.text += character
    else parts.push({ text: character, isMatch })
  })
  if (endIndex < characters.length) parts.push({ text: '…', isMatch: false })
  return parts
}
