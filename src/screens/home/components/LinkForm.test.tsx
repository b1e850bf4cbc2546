import { screen } from '@testing-library/react-native'
import type { ResponseHeaders } from '@/services/fetchHeaders'
import { TimeoutError } from '@/utils/withTimeout'
import { createTestDevice } from '../../../../test/createTestDevice'
import { EPISODE_URL, seedProject } from '../../../../test/factories'
import {
  emitMediaLoad,
  enterText,
  pressButton,
  renderApp,
  renderPlayerScreen,
  runAction,
  submitLink,
} from '../../../../test/renderApp'

const FIELD_LABEL = 'Paste an audio or video link'
const STREAM_URL = 'https://example.org/stream'

describe('a pasted link', () => {
  it('plays in Player', async () => {
    const device = await renderApp()

    await submitLink(EPISODE_URL)
    await emitMediaLoad(device)

    expect(screen.getByRole('heading', { name: 'episode' })).toBeVisible()
    expect(device.videoView.getProps()).toMatchObject({
      uri: EPISODE_URL,
      isPlaying: true,
    })
  })

  it('creates its project only after the first load', async () => {
    const device = await renderApp()
    const { projects } = device.repository

    await submitLink(EPISODE_URL)
    expect(await projects.listRecent(5)).toEqual([])

    await emitMediaLoad(device, { durationSec: 200, hasVideo: true })
    expect(await projects.listRecent(5)).toMatchObject([
      { sourceKey: EPISODE_URL, durationSec: 200, mediaKind: 'video' },
    ])
  })

  it('reuses its project despite an uppercase host and a fragment', async () => {
    const device = await createTestDevice()
    const { id } = await seedProject(device)
    await renderApp(device)

    await submitLink('https://PODCASTS.example.org/episode.mp3#intro')
    await emitMediaLoad(device)

    expect(await device.repository.projects.listRecent(5)).toMatchObject([
      { id },
    ])
  })

  it('does not open after an edit during its request', async () => {
    const { services } = await renderApp()
    let resolveHeaders!: (headers: ResponseHeaders) => void
    services.fetchHeaders.mockReturnValue(
      new Promise((resolve) => (resolveHeaders = resolve))
    )
    await submitLink(STREAM_URL)

    await enterText(FIELD_LABEL, 'example.org')
    await runAction(() =>
      resolveHeaders({ status: 200, contentType: 'audio/mpeg' })
    )

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull()
  })
})

describe('the inline message', () => {
  it.each([
    ['another scheme', 'ftp://example.org/episode.mp3', /http or https/],
    ['plain words', 'jazz history', /doesn’t look like a link/],
    ['8,193 characters', EPISODE_URL.padEnd(8193, 'x'), /too long/],
  ])('names the cause for %s', async (_title, input, expectedMessage) => {
    await renderApp()

    await submitLink(input)

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
  })

  it('is removed by an edit', async () => {
    await renderApp()
    await submitLink('jazz history')

    await enterText(FIELD_LABEL, EPISODE_URL)

    expect(screen.queryByRole('alert')).toBeNull()
  })

  it('is removed by a successful retry', async () => {
    const { services } = await renderApp()
    services.fetchHeaders.mockRejectedValueOnce(new TimeoutError())
    await submitLink(STREAM_URL)
    expect(screen.getByRole('alert')).toHaveTextContent(/took too long/)

    await pressButton('Open link')
    await pressButton('Back')

    expect(screen.queryByRole('alert')).toBeNull()
  })
})

describe('the field', () => {
  it('keeps a link that failed to load', async () => {
    const { videoView } = await renderApp()
    await submitLink(EPISODE_URL)
    await runAction(() => videoView.getProps().onError('notFound'))

    await pressButton('Back')

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(EPISODE_URL)
  })

  it('is cleared when its link loads', async () => {
    await renderPlayerScreen()

    await pressButton('Back')

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('')
  })

  it('is cleared when its link is already playing', async () => {
    await renderPlayerScreen()
    await pressButton('Back')

    await submitLink(EPISODE_URL)
    await pressButton('Back')

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('')
  })
})
