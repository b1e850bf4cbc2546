import { normalizeSearchText } from './normalizeSearchText'

it.each([
  ['Café', 'cafe'],
  ['Straße', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['Łódź', 'lodz'],
  ['ΛΌΓΟΣ', 'λογοσ'],
  ['don’t', "don't"],
  ['two\n  lines', 'two lines'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected)
})

it.each([
  ['かき', 'かぎ'],
  ['कल', 'कुल'],
])('keeps %s distinct from %s', (firstWord, secondWord) => {
  expect(normalizeSearchText(firstWord)).not.toBe(
    normalizeSearchText(secondWord)
  )
})
