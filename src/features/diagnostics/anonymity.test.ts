import fc from 'fast-check'
import {
  acknowledgeBatch,
  createEnabledDiagnostics,
  flushPromises,
} from '../../../test/diagnostics'
import { startHttpServer } from '../../../test/httpServer'
import { PROPERTIES_BY_EVENT } from './eventRegistry'

const PARAMETERS = { seed: 20_260_114, numRuns: 30 }

// Every part of the generated content holds a marker, so a partial leak, such as a host, also fails.
const WORD_MARKER = 'zqxj'
const NUMBER_MARKER = '97531864'
const MARKER_PATTERN = new RegExp(`${WORD_MARKER}|${NUMBER_MARKER}`, 'i')

const wordArbitrary = fc
  .stringMatching(/^[a-z]{0,8}$/)
  .map((suffix) => WORD_MARKER + suffix)
const lineArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }).map((text) => WORD_MARKER + text),
  wordArbitrary.map((word) => `    at the ${word} 12:${NUMBER_MARKER}`)
)
const noteArbitrary = fc
  .array(lineArbitrary, { minLength: 1 })
  .map((lines) => lines.join('\n'))
const urlArbitrary = fc
  .tuple(wordArbitrary, wordArbitrary, wordArbitrary)
  .map(
    ([host, file, query]) =>
      `https://${host}.example/${file}.mp3?q=${query}&t=${NUMBER_MARKER}`
  )
const pathArbitrary = fc
  .tuple(
    fc.constantFrom('/var/mobile', 'file:///data/user/0', 'content://media'),
    fc.array(wordArbitrary, { minLength: 1 })
  )
  .map(([root, segments]) => `${root}/${segments.join('/')}.m4a`)
const contentArbitrary = fc.oneof(noteArbitrary, urlArbitrary, pathArbitrary)

/** The interface as a caller that bypasses the type checker sees it. */
type UntypedDiagnostics = {
  track(name: unknown, props: unknown): void
  recordError(error: unknown): void
}
type RecordContent = (diagnostics: UntypedDiagnostics, content: string) => void

function trackEveryProperty({ track }: UntypedDiagnostics, value: unknown) {
  for (const [name, properties] of PROPERTIES_BY_EVENT)
    track(name, Object.fromEntries(properties.map(([key]) => [key, value])))
}

const buildError = (fields: object) => Object.assign(new Error(), fields)

it.each<[string, RecordContent]>([
  ['an event name', ({ track }, content) => track(content, {})],
  [
    'a property key',
    ({ track }, content) => track('snap_saved', { [content]: true }),
  ],
  ['a property value', trackEveryProperty],
  [
    'a nested property value',
    (diagnostics, content) => trackEveryProperty(diagnostics, { content }),
  ],
  ['a thrown string', ({ recordError }, content) => recordError(content)],
  [
    'an error name',
    ({ recordError }, name) => recordError(buildError({ name })),
  ],
  [
    'an error code',
    ({ recordError }, code) => recordError(buildError({ code })),
  ],
  [
    'an error message',
    ({ recordError }, content) => {
      const message = `${content}\n    at home (address at door:1:${NUMBER_MARKER})`
      recordError(buildError({ message, stack: `Error: ${message}\n` }))
    },
  ],
  [
    'an error stack',
    ({ recordError }, content) => {
      const stack = `Error\n${content}\n    at ${content} (address at ${content}:1:7)`
      recordError(buildError({ stack }))
    },
  ],
  [
    'an error cause',
    ({ recordError }, content) => {
      recordError(buildError({ cause: content }))
      recordError(buildError({ cause: new Error(content) }))
    },
  ],
])('neither stores nor sends content in %s', async (_field, recordContent) => {
  const server = await startHttpServer(acknowledgeBatch)

  const property = fc.asyncProperty(contentArbitrary, async (content) => {
    const { diagnostics, readRowsSync } = await createEnabledDiagnostics({
      endpoint: server.url,
    })

    recordContent(diagnostics as UntypedDiagnostics, content)
    await flushPromises()
    const rows = readRowsSync()
    await diagnostics.handleFirstRender()
    const requests = server.requests.splice(0)

    expect(requests).toHaveLength(1)
    expect(JSON.stringify({ rows, requests })).not.toMatch(MARKER_PATTERN)
  })

  await fc.assert(property, PARAMETERS)
})

it('accepts any argument without throwing', async () => {
  const { diagnostics } = await createEnabledDiagnostics()
  const untypedDiagnostics = diagnostics as UntypedDiagnostics
  const valueArbitrary = fc.anything({
    withBigInt: true,
    withBoxedValues: true,
    withNullPrototype: true,
  })

  const property = fc.property(valueArbitrary, (value) => {
    expect(() => {
      untypedDiagnostics.track(value, {})
      untypedDiagnostics.track('snap_saved', value)
      trackEveryProperty(untypedDiagnostics, value)
      untypedDiagnostics.recordError(value)
    }).not.toThrow()
  })

  fc.assert(property, { ...PARAMETERS, examples: [[null], [undefined]] })
})
