import { getMomentUrl } from './getMomentUrl'

it.each([
  ['https://example.org/a.mp3', 'https://example.org/a.mp3#t=83'],
  ['https://example.org/a?sig=a~b%2F', 'https://example.org/a?sig=a~b%2F#t=83'],
  ['https://example.org/talk#t=5', 'https://example.org/talk#t=83'],
  ['https://notyoutube.com/watch?v=a', 'https://notyoutube.com/watch?v=a#t=83'],
])('links second 83 of %s as %s', (address, expected) => {
  expect(getMomentUrl(address, 83)).toBe(expected)
})

it.each([
  'https://www.youtube.com/watch?v=a_B-1',
  'https://m.youtube.com/watch?t=5&v=a_B-1',
  'https://www.youtube.com/shorts/a_B-1',
  'https://youtu.be/a_B-1?si=tracking',
])('puts the time in the query for %s', (address) => {
  expect(getMomentUrl(address, 83)).toBe(
    'https://www.youtube.com/watch?v=a_B-1&t=83'
  )
})

it('omits credentials', () => {
  expect(getMomentUrl('https://user:secret@example.org/@a.mp3', 83)).toBe(
    'https://example.org/@a.mp3#t=83'
  )
})

it('keeps a fragment that selects the page', () => {
  const address = 'https://example.org/#/lesson/2'

  expect(getMomentUrl(address, 83)).toBe(address)
})
