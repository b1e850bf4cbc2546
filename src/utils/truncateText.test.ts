import { truncateText } from './truncateText'

it('keeps text of exactly maxLength characters', () => {
  expect(truncateText('a'.repeat(60), 60)).toBe('a'.repeat(60))
})

it('replaces the characters after maxLength with an ellipsis', () => {
  expect(truncateText('a'.repeat(61), 60)).toBe(`${'a'.repeat(60)}…`)
})

it('does not split a surrogate pair at maxLength', () => {
  const prefix = 'a'.repeat(59)

  expect(truncateText(`${prefix}🎧🎧`, 60)).toBe(`${prefix}🎧…`)
})

it('collapses white space', () => {
  expect(truncateText(' first\n\n\tsecond ', 60)).toBe('first second')
})
