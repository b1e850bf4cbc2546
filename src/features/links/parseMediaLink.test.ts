import fc from 'fast-check'
import { parseMediaLink } from './parseMediaLink'

const ORIGIN = 'https://example.com'
const LINK = `${ORIGIN}/ep.mp3`

function parseValidLink(input: string) {
  const result = parseMediaLink(input)
  if ('failure' in result)
    throw new Error(`input must be a link, received failure ${result.failure}`)
  return result.link
}

describe('the requested URL', () => {
  it.each([
    ['spaces and a newline', `  ${LINK} \r\n`],
    ['a sentence', `Listen to this ${LINK} today`],
    ['final punctuation', `Great (see ${LINK}).`],
    ['smart double quotes', `“${LINK}”`],
    ['smart single quotes', `‘${LINK}’`],
    ['a label without a space', `Listen:“${LINK}”`],
    ['CJK brackets', `【${LINK}】`],
    ['Japanese text', `${LINK}を聞いて`],
    ['an emoji', `${LINK}🔥`],
    ['a dash', `${LINK}—so good`],
    ['backticks', `\`${LINK}\``],
    ['emphasis marks', `_${LINK}_`],
    ['chat markup', `<${LINK}|Episode>`],
    ['a shortened Markdown label', `[${ORIGIN}/…](${LINK})`],
    ['a second Markdown link', `[1](${LINK}),[2](${ORIGIN}/2.mp3)`],
    ['a second link', `${LINK} or ${ORIGIN}/2.mp3`],
    ['a date on the next line', `${LINK}\n1/2/2026`],
    ['zero-width characters', '\ufeffhttps://exa\u200bmple.com/ep.mp3\u200e'],
  ])('excludes %s', (_title, input) => {
    expect(parseValidLink(input).source.sourceUrl).toBe(LINK)
  })

  it.each([
    `${ORIGIN}/Ep.MP3?Expires=1&Signature=a~b%2F`,
    `${LINK}?name=it's+a%2fb&key=YQ==.`,
    `${ORIGIN}/stream_(live)`,
    'https://user:p%40ss@example.com:8443/ep.mp3',
    'https://bücher.example/ep.mp3',
    `https://stats.example/redirect.mp3/${LINK}`,
    `https://stats.example/url?q=${LINK}&source=mail`,
  ])('is unchanged for %s', (input) => {
    expect(parseValidLink(input).source.sourceUrl).toBe(input)
  })

  it.each([
    ['HTTPS://Example.com/Ep.MP3', `${ORIGIN}/Ep.MP3`],
    ['example.com/ep.mp3', LINK],
    ['On node.js (example.com/ep.mp3)', LINK],
    ['example.com:8443/ep.mp3', `${ORIGIN}:8443/ep.mp3`],
    ['192.0.2.1:8000/ep.mp3', 'http://192.0.2.1:8000/ep.mp3'],
    ['उदाहरण.example/ep.mp3', 'https://उदाहरण.example/ep.mp3'],
    [`example.com/url?q=${LINK}&a=1`, `${ORIGIN}/url?q=${LINK}&a=1`],
    [`${ORIGIN}/My Show/ep (1).mp3`, `${ORIGIN}/My%20Show/ep%20(1).mp3`],
    ['example.com/ep 1.mp3?a=1', `${ORIGIN}/ep%201.mp3?a=1`],
    [`${ORIGIN}/100%.mp3?a[]="é"`, `${ORIGIN}/100%25.mp3?a%5B%5D=%22%C3%A9%22`],
    [`${ORIGIN} is where I got ep.mp3`, `${ORIGIN}/`],
    [`${ORIGIN}/stream\nThanks`, `${ORIGIN}/stream`],
  ])('for %j is %s', (input, expectedUrl) => {
    expect(parseValidLink(input).source.sourceUrl).toBe(expectedUrl)
  })

  it.each([
    [`Hi,\n${ORIGIN}/e\r\n  p.mp3\nThanks`, LINK],
    [`${ORIGIN}/ ep.mp3`, LINK],
    [`${LINK}?Expires=1&Sig\nnature=a`, `${LINK}?Expires=1&Signature=a`],
    [`${LINK}?Expires=1&Sig nature=a`, `${LINK}?Expires=1&Signature=a`],
  ])('joins the wrapped link %j', (input, expectedUrl) => {
    expect(parseValidLink(input).source.sourceUrl).toBe(expectedUrl)
  })
})

it.each([
  [`${ORIGIN}/Ep.MP3?Expires=1`, true],
  [`${ORIGIN}/talk.mp4#intro`, true],
  [`${ORIGIN}/play?file=ep.mp3`, false],
  [`${ORIGIN}/ep.mp3/comments`, false],
])('reads the extension of %s from its path', (input, hasMediaExtension) => {
  expect(parseValidLink(input)).toMatchObject({ hasMediaExtension })
})

it.each([
  'https://BÜCHER.example:443/ep.mp3#intro',
  'bu\u0308cher.example/ep.mp3',
])('normalizes the source key of %s', (input) => {
  expect(parseValidLink(input).source.sourceKey).toBe(
    'https://bücher.example/ep.mp3'
  )
})

it.each([
  [`${ORIGIN}/Caf%C3%A9%20v1.2.mp3`, 'Café v1.2'],
  ['https://user:secret@www.example.com/', 'example.com'],
])('titles %s as %s', (input, expectedTitle) => {
  expect(parseValidLink(input).source.title).toBe(expectedTitle)
})

it('reads the start time from the fragment', () => {
  expect(parseValidLink(`${LINK}#t=83`).startSec).toBe(83)
})

it.each([
  [' \u200b\n', 'empty'],
  ['ftp://example.com/ep.mp3', 'unsupportedScheme'],
  ['Get ftp://example.com/ep.mp3', 'unsupportedScheme'],
  [`javascript:open("${LINK}")`, 'unsupportedScheme'],
  ['file:///ep.mp3', 'unsupportedScheme'],
  [`blob:${ORIGIN}/0a1b`, 'unsupportedScheme'],
  ['mailto:host@example.com', 'unsupportedScheme'],
  ['jazz history', 'notLink'],
  ['Topic: node.js', 'notLink'],
  ['ep.mp3', 'notLink'],
  ['https://', 'notLink'],
  [`${ORIGIN}:99999/ep.mp3`, 'notLink'],
])('rejects %j as %s', (input, failure) => {
  expect(parseMediaLink(input)).toEqual({ failure })
})

it('accepts 8,192 characters and no more', () => {
  const input = `${LINK}?a=`.padEnd(8192, 'x')

  expect(parseValidLink(input).source.sourceUrl).toBe(input)
  expect(parseMediaLink(`${input}x`)).toEqual({ failure: 'tooLong' })
})

it('rejects 8,192 closing brackets without a stack overflow', () => {
  expect(parseMediaLink(')'.repeat(8192))).toEqual({ failure: 'notLink' })
})

it('requests only RFC 3986 characters for any path and query', () => {
  const text = fc.string({ unit: 'binary' })
  fc.assert(
    fc.property(text, fc.string(), text, (path, query, suffix) => {
      const { source } = parseValidLink(`${ORIGIN}/a${path}?${query}${suffix}`)
      expect(source.sourceUrl).toMatch(
        /^([\w\-.~:/?@!$&'()*+,;=]|%[\da-f]{2})+$/i
      )
    }),
    { seed: 1 }
  )
})
