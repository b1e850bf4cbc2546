import { screen } from '@testing-library/react-native'
import {
  buildTimeReply,
  emitMessage,
  emitPageChange,
  getCommands,
  OTHER_PAGE_URL,
  PAGE_TITLE,
  PAGE_URL,
  renderBrowserScreen,
  replyToRequest,
  snapPage,
  tapSnapButton,
} from '../../test/browser'
import type { TestDevice } from '../../test/createTestDevice'
import { readSnaps } from '../../test/factories'
import {
  advanceTime,
  enterText,
  getButton,
  pressButton,
  startRecording,
} from '../../test/renderApp'

const NO_MEDIA_MESSAGE = 'No playing media found; saved page only'
const NO_MEDIA_REPLY = {
  currentTime: 0,
  duration: 0,
  mediaKind: 'unknown',
  isPlaying: false,
} as const

function readProjects({ repository }: TestDevice) {
  return repository.projects.listRecent(5)
}

it('saves the second, full URL and title of the page', async () => {
  const device = await renderBrowserScreen()
  const url = 'https://example.com/?utm_source=a#/lesson/2'
  await emitPageChange(device, { url })

  await snapPage(device, { url, currentTime: 130.7 })

  expect(await readSnaps(device)).toMatchObject([
    { timeSec: 130, pageUrl: url, pageTitle: PAGE_TITLE },
  ])
  expect(await readProjects(device)).toMatchObject([
    { sourceType: 'web', sourceKey: 'https://example.com/' },
  ])
})

it("saves into B's project after pushState from A to B", async () => {
  const device = await renderBrowserScreen()
  await emitPageChange(device, { url: OTHER_PAGE_URL, title: PAGE_TITLE })

  await snapPage(device, { url: OTHER_PAGE_URL, title: 'Blues' })

  expect(await readProjects(device)).toMatchObject([
    { sourceKey: OTHER_PAGE_URL, title: 'Blues' },
  ])
})

it.each([
  ['a live stream without a duration', { duration: 0 }, { durationSec: null }],
  [
    'the host for an empty title',
    { title: '' },
    { title: 'video.example.com' },
  ],
])('saves %s', async (_, reply, expectedProject) => {
  const device = await renderBrowserScreen()

  await snapPage(device, reply)

  expect(await readProjects(device)).toMatchObject([expectedProject])
})

describe('a busy page', () => {
  it('receives one request, with the time of the first tap', async () => {
    const device = await renderBrowserScreen()
    const tapTimeMs = Date.now()

    await tapSnapButton()
    await advanceTime(1000)
    await tapSnapButton()

    expect(getCommands(device, 'capture')).toMatchObject([{ tapTimeMs }])
  })

  it('keeps the button busy until it replies after 2 s', async () => {
    const device = await renderBrowserScreen()
    await tapSnapButton()
    await advanceTime(2000)
    const button = getButton('SNAP')
    expect(button).toBeBusy()

    await replyToRequest(device, 'capture', buildTimeReply())

    expect(button).not.toBeBusy()
    expect(screen.getByRole('heading', { name: '2:10' })).toBeVisible()
  })

  it('is saved at 0:00 without a reply within 3 s', async () => {
    const device = await renderBrowserScreen()

    await tapSnapButton()
    await advanceTime(3000)

    expect(await readSnaps(device)).toMatchObject([
      { timeSec: 0, pageUrl: PAGE_URL, pageTitle: PAGE_TITLE },
    ])
    expect(screen.getByText(NO_MEDIA_MESSAGE)).toBeOnTheScreen()
  })

  it('is not saved when Browser closes before the reply', async () => {
    const device = await renderBrowserScreen()
    await tapSnapButton()

    await pressButton('Close')
    await advanceTime(3000)

    expect(await readSnaps(device)).toEqual([])
  })
})

describe('a page without media', () => {
  it('is saved at 0:00, with a message', async () => {
    const device = await renderBrowserScreen()

    await snapPage(device, NO_MEDIA_REPLY)

    expect(await readSnaps(device)).toMatchObject([{ timeSec: 0 }])
    expect(screen.getByText(NO_MEDIA_MESSAGE)).toBeOnTheScreen()
  })

  it('has no play button in the Recording panel', async () => {
    await snapPage(await renderBrowserScreen(), NO_MEDIA_REPLY)

    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull()
  })
})

describe('an untrusted page', () => {
  it('cannot create a snap by repeating a reply', async () => {
    const device = await renderBrowserScreen()
    await snapPage(device)
    await pressButton('Save')

    await replyToRequest(device, 'capture', buildTimeReply())

    expect(await readSnaps(device)).toHaveLength(1)
  })

  it("cannot choose another page's project", async () => {
    const device = await renderBrowserScreen()

    await snapPage(device, { url: 'https://other.example.org/' })

    expect(await readProjects(device)).toMatchObject([
      { sourceKey: PAGE_URL, sourceUrl: PAGE_URL },
    ])
  })

  it('cannot read a note', async () => {
    const device = await renderBrowserScreen()
    await snapPage(device)
    await enterText('Text note', 'private thought')
    await pressButton('Save')

    await emitMessage(device, { type: 'readNotes', requestId: 1 })
    await pressButton('Notes')
    await pressButton('2:10, private thought')

    expect(device.webView.evaluateScript.mock.calls.join()).not.toContain(
      'private thought'
    )
  })
})

describe('the Recording panel', () => {
  it('records while the page keeps playing', async () => {
    const device = await renderBrowserScreen()
    await snapPage(device)

    await startRecording(device, 5)

    expect(device.services.audioSession.getActiveProfile()).toEqual({
      isRecording: true,
      mixesWithPage: true,
    })
    expect(getCommands(device, 'pause')).toEqual([])
  })

  it.each([
    { isPlaying: true, name: 'Pause', command: 'pause' },
    { isPlaying: false, name: 'Play', command: 'play' },
  ] as const)(
    'passes $name to the page',
    async ({ isPlaying, name, command }) => {
      const device = await renderBrowserScreen()
      await snapPage(device, { isPlaying })

      await pressButton(name)

      expect(getCommands(device, command)).toHaveLength(1)
    }
  )

  it('leaves no project after the first snap is discarded', async () => {
    const device = await renderBrowserScreen()
    await snapPage(device)

    await pressButton('Discard')

    expect(await readProjects(device)).toEqual([])
  })

  it('keeps the project after a later snap is discarded', async () => {
    const device = await renderBrowserScreen()
    await snapPage(device)
    await pressButton('Save')
    await snapPage(device)

    await pressButton('Discard')

    expect(await readProjects(device)).toMatchObject([{ snapCount: 1 }])
  })
})
