/**
 * Accents and vowel points of Latin, Greek, Cyrillic, Hebrew and Arabic, and variation selectors.
 * Other combining marks, such as Devanagari vowel signs and kana voicing marks, distinguish words.
 */
const ACCENT_PATTERN = /(?=\p{M})[\u0300-\u06ff]|[\ufe00-\ufe0f]/gu

/** Characters that Unicode does not decompose, and the quotes that phone keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
}
const REPLACEMENT_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g'
)

/**
 * Folds case, accents and white space.
 * The database stores the result, so a change to this function needs a migration.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (match) => REPLACEMENTS[match] ?? match)
    .replace(/\s+/g, ' ')
}

export function getDistinctWords(text: string): string[] {
  return [...new Set(normalizeSearchText(text).split(' ').filter(Boolean))]
}
