import { createErrorEvent } from './createErrorEvent'

const IOS_BUNDLE_PATH =
  '/private/var/containers/Bundle/Application/6F1C2A9E-0B7D-4C55-9E21-3A8D7B40C6F2/Hearmark.app/main.jsbundle'

function formatFrame(offset: number, path = 'index.android.bundle') {
  return `    at saveSnap (address at ${path}:1:${offset})`
}

function buildError(frames: string[], message = 'failed') {
  const error = new TypeError(message)
  error.stack = [String(error), ...frames].join('\n')
  return error
}

const getProps = (error: unknown) => createErrorEvent(error, 'handled').props

describe('offsets', () => {
  it.each([
    ['Android', 'index.android.bundle'],
    ['iOS', IOS_BUNDLE_PATH],
  ])('reads the Hermes release frames of %s', (_platform, path) => {
    const error = buildError([formatFrame(1482913, path), formatFrame(0, path)])

    expect(getProps(error).offsets).toEqual([1482913, 0])
  })

  it.each([
    '    at forEach (native)',
    '    at tryCallOne (address at InternalBytecode.js:1:1180)',
    '    at saveSnap (http://localhost:8081/index.bundle:1:52)',
    '    ... skipping 12 frames',
  ])('skips the line "%s"', (line) => {
    expect(getProps(buildError([line, formatFrame(7)])).offsets).toEqual([7])
  })

  it('keeps the first 20 frames', () => {
    const offsets = Array.from({ length: 25 }, (_, index) => index)
    const error = buildError(offsets.map((offset) => formatFrame(offset)))

    expect(getProps(error).offsets).toEqual(offsets.slice(0, 20))
  })

  it.each(['at the meeting 12:30', formatFrame(1230)])(
    'does not read the message line "%s" as a frame',
    (line) => {
      const error = buildError([formatFrame(7)], `Invalid note:\n${line}`)

      expect(getProps(error).offsets).toEqual([7])
    }
  )

  it('reads the frames of an error without a message', () => {
    expect(getProps(buildError([formatFrame(7)], '')).offsets).toEqual([7])
  })

  it('reads the frames of an error that was named after construction', () => {
    const error = Object.assign(new Error('failed'), {
      name: 'TimeoutError',
      stack: `Error: failed\n${formatFrame(7)}`,
    })

    expect(getProps(error).offsets).toEqual([7])
  })

  it('reads no frames when the header differs from the message', () => {
    const error = buildError([formatFrame(7)], `note\n${formatFrame(1230)}`)
    error.message = 'replaced'

    expect(getProps(error).offsets).toEqual([])
  })
})

describe('type and code', () => {
  it('keeps allowlisted values', () => {
    const error = Object.assign(new RangeError(), { code: 'ENOENT' })

    expect(getProps(error)).toMatchObject({
      type: 'RangeError',
      code: 'ENOENT',
    })
  })

  it('gives a full disk the code ENOSPC', () => {
    expect(getProps(new Error('database or disk is full')).code).toBe('ENOSPC')
  })

  const { proxy: revokedProxy, revoke } = Proxy.revocable({}, {})
  revoke()

  it.each([
    ['an unlisted name and code', { name: 'NoteError', code: 'E_NOTE' }],
    ['fields of other types', { name: 1, message: {}, stack: [], code: 2 }],
    ['undefined', undefined],
    ['null', null],
    ['a string', formatFrame(7)],
    ['a number', 1230],
    ['a symbol', Symbol('note')],
    ['an object without a prototype', Object.create(null)],
    ['an object that throws on every read', Object.create(revokedProxy)],
  ])('reports only the origin of %s', (_description, error) => {
    expect(getProps(error)).toEqual({
      origin: 'handled',
      type: 'other',
      offsets: [],
    })
  })
})
