import { TimeoutError } from '@/utils/withTimeout'
import { createTestRuntime } from '../../../test/createTestRuntime'
import { EPISODE_URL, seedProject } from '../../../test/factories'
import { resolveMediaLink } from './resolveMediaLink'

const STREAM_URL = 'https://example.org/stream'

async function createResolver() {
  const runtime = await createTestRuntime()
  return {
    device: runtime.device,
    fetchHeaders: runtime.device.services.fetchHeaders,
    resolveOutcome: async (input: string) =>
      (await resolveMediaLink(runtime, input)).failure ?? 'accepted',
  }
}

it.each([
  [206, 'audio/mpeg', 'accepted'],
  [200, 'Video/MP4; codecs="avc1"', 'accepted'],
  [200, 'application/octet-stream', 'accepted'],
  [200, 'binary/octet-stream', 'accepted'],
  [200, null, 'accepted'],
  [404, 'text/html', 'accepted'],
  [200, 'text/html; charset=utf-8', 'webPage'],
  [200, 'application/pdf', 'notMedia'],
])(
  'resolves status %i with type %s as %s',
  async (status, contentType, expectedOutcome) => {
    const { fetchHeaders, resolveOutcome } = await createResolver()
    fetchHeaders.mockResolvedValue({ status, contentType })

    expect(await resolveOutcome(STREAM_URL)).toBe(expectedOutcome)
  }
)

describe('a link is accepted without a request', () => {
  it('when it has a media extension', async () => {
    const { fetchHeaders, resolveOutcome } = await createResolver()

    expect(await resolveOutcome(EPISODE_URL)).toBe('accepted')
    expect(fetchHeaders).not.toHaveBeenCalled()
  })

  it('when it has a project', async () => {
    const { device, fetchHeaders, resolveOutcome } = await createResolver()
    await seedProject(device, { sourceKey: STREAM_URL })

    expect(await resolveOutcome(STREAM_URL)).toBe('accepted')
    expect(fetchHeaders).not.toHaveBeenCalled()
  })

  it('while offline', async () => {
    const { device, fetchHeaders, resolveOutcome } = await createResolver()
    device.connection.setIsOnline(false)

    expect(await resolveOutcome(STREAM_URL)).toBe('accepted')
    expect(fetchHeaders).not.toHaveBeenCalled()
  })
})

it('leaves a network error to the player', async () => {
  const { fetchHeaders, resolveOutcome } = await createResolver()
  fetchHeaders.mockRejectedValue(new Error('The header request failed'))

  expect(await resolveOutcome(STREAM_URL)).toBe('accepted')
})

it('leaves a timeout to the player when the connection was lost', async () => {
  const { device, fetchHeaders, resolveOutcome } = await createResolver()
  fetchHeaders.mockImplementation(async () => {
    device.connection.setIsOnline(false)
    throw new TimeoutError()
  })

  expect(await resolveOutcome(STREAM_URL)).toBe('accepted')
})
