import { screen, userEvent } from '@testing-library/react-native'
import { AppState } from 'react-native'
import type { TestDevice } from '../../../test/createTestDevice'
import {
  createPickedFile,
  type PickedFileOptions,
} from '../../../test/fakes/pickedFile'
import {
  advanceTime,
  emitAppState,
  emitMediaLoad,
  pressButton,
  renderApp,
  renderPlayerScreen,
  runAction,
} from '../../../test/renderApp'

const COPY_DURATION_MS = 10_000
const FINISHED_TOAST = '“Café #1 [50%]” is imported and ready to play.'
const UNPLAYABLE = /It’s damaged, or uses a format/

/** Starts the import of a 20 MB file, whose copy holds 5 MB until `finishCopy`. */
async function startImport(device: TestDevice, options?: PickedFileOptions) {
  const file = createPickedFile(device, options)
  device.services.pickMediaFile.mockResolvedValue({
    ...file,
    async copyTo(path) {
      device.storage.files.set(path, { sizeBytes: 5 * 1024 ** 2 })
      await new Promise<void>((resolve) =>
        setTimeout(resolve, COPY_DURATION_MS)
      )
      await file.copyTo(path)
    },
  })
  await pressButton('Import file')
  await advanceTime(250)
}

async function finishCopy() {
  await advanceTime(COPY_DURATION_MS)
  // The probe mounts at the end of the previous turn.
  await advanceTime(0)
}

function dismissSheet() {
  return userEvent.press(screen.getByTestId('sheet-backdrop'))
}

beforeEach(() => {
  AppState.currentState = 'active'
})

it('shows nothing when the picker is cancelled', async () => {
  await renderApp()

  await pressButton('Import file')

  expect(screen.queryByTestId('sheet-backdrop')).toBeNull()
  expect(screen.queryByText(/failed/)).toBeNull()
})

it('shows the size of the copy as progress', async () => {
  await startImport(await renderApp())

  expect(screen.getByText('5 of 20 MB')).toBeVisible()
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 })
})

it('shows only the copied size when the total is unknown', async () => {
  await startImport(await renderApp(), { sizeBytes: null })

  expect(screen.getByText('5 MB copied')).toBeVisible()
  expect(screen.queryByRole('progressbar')).toBeNull()
})

it('plays "Café #1 [50%].MP3" under its original name', async () => {
  const device = await renderApp()
  await startImport(device, { name: 'Café #1 [50%].MP3' })

  await finishCopy()
  await emitMediaLoad(device)

  expect(screen.getByRole('heading', { name: 'Café #1 [50%]' })).toBeVisible()
  expect(device.videoView.getProps().isPlaying).toBe(true)
})

it.each<[string, PickedFileOptions]>([
  [
    'Only MP3 and MP4 files can be imported.',
    { name: 'a.pdf', mimeType: null },
  ],
  ['The file is empty.', { sizeBytes: 0 }],
  ['It’s larger than the 2 GB limit.', { sizeBytes: 3e9 }],
])('names the cause of a failure: %s', async (message, options) => {
  await startImport(await renderApp(), options)

  expect(screen.getByText(message)).toBeVisible()
})

it('plays the file that is chosen after a failure', async () => {
  const device = await renderApp()
  await startImport(device, { sizeBytes: 0 })
  device.services.pickMediaFile.mockResolvedValue(
    createPickedFile(device, { name: 'second.mp3' })
  )

  await pressButton('Choose another file')
  await finishCopy()

  expect(screen.getByRole('heading', { name: 'second' })).toBeVisible()
})

it('does not start playback when the import finishes in the background', async () => {
  const device = await renderApp()
  await startImport(device)

  await emitAppState('background')
  await finishCopy()

  expect(screen.getByText(FINISHED_TOAST)).toBeOnTheScreen()
  expect(device.videoView.isMounted()).toBe(false)
})

describe('after the sheet is dismissed', () => {
  it('finishes with a toast, while other media keeps playing', async () => {
    const device = await renderPlayerScreen()
    await pressButton('Back')
    await startImport(device)

    await dismissSheet()
    await finishCopy()

    expect(screen.getByText(FINISHED_TOAST)).toBeOnTheScreen()
    expect(device.videoView.getProps()).toMatchObject({
      title: 'episode',
      isPlaying: true,
    })
  })

  it('names the cause of a failure in a toast', async () => {
    await startImport(await renderApp(), {
      sizeBytes: null,
      content: { sizeBytes: 0 },
    })

    await dismissSheet()
    await finishCopy()

    expect(
      screen.getByText('The import failed. The file is empty.')
    ).toBeOnTheScreen()
  })

  it('shows the running import instead of a second picker', async () => {
    const device = await renderApp()
    await startImport(device)
    await dismissSheet()

    await pressButton('Import file')

    expect(screen.getByText('5 of 20 MB')).toBeVisible()
    expect(device.services.pickMediaFile).toHaveBeenCalledTimes(1)
  })
})

describe('the probe', () => {
  /** Resolves with the props of a probe player that reports nothing. */
  async function renderPendingProbe() {
    const device = await renderApp()
    device.mediaProbe.load.mockImplementation(() => {})
    await startImport(device)
    await finishCopy()
    return device.mediaProbe.load.mock.lastCall![0]
  }

  it('is paused and has no lock-screen title', async () => {
    expect(await renderPendingProbe()).toMatchObject({
      isPlaying: false,
      title: null,
    })
  })

  it.each(['onError', 'onEnd'] as const)(
    'refuses the file after %s',
    async (eventName) => {
      const probeProps = await renderPendingProbe()

      await runAction(() => probeProps[eventName]('unsupported'))

      expect(screen.getByText(UNPLAYABLE)).toBeVisible()
    }
  )

  it('rejects a file that has not loaded after 30 s', async () => {
    await renderPendingProbe()

    await advanceTime(30_000)

    expect(screen.getByText(UNPLAYABLE)).toBeVisible()
  })

  it('does not time out in the background', async () => {
    await renderPendingProbe()

    await emitAppState('background')
    await advanceTime(30_000)

    expect(screen.getByText('Importing…')).toBeVisible()
  })
})
