import { screen } from '@testing-library/react-native'
import { createTestDevice } from '../../test/createTestDevice'
import { createTestRuntime } from '../../test/createTestRuntime'
import { buildSnap, readSnaps } from '../../test/factories'
import { createPickedFile } from '../../test/fakes/pickedFile'
import {
  advanceTime,
  emitMediaLoad,
  enterText,
  pressButton,
  renderApp,
  runAction,
} from '../../test/renderApp'

/** Imports a file, adds a snap, and resolves with the device of the next launch. */
async function createDeviceWithImport() {
  const { device, imports } = await createTestRuntime()
  device.services.pickMediaFile.mockResolvedValue(
    createPickedFile(device, { name: 'Café #1 [50%].MP3' })
  )
  imports.store.subscribe(({ onProbeResult }) =>
    onProbeResult?.({ durationSec: 600, hasVideo: false })
  )
  const project = (await imports.importFile())!
  await device.repository.snaps.insert(
    project,
    buildSnap({ timeSec: 83, text: 'idea' })
  )
  return createTestDevice(device.storage)
}

async function openImportOffline({ hasCopy = true } = {}) {
  const device = await createDeviceWithImport()
  device.connection.setIsOnline(false)
  if (!hasCopy) device.storage.files.clear()
  await renderApp(device)
  await pressButton(/^Café/)
  return device
}

it('plays "Café #1 [50%].MP3" after a relaunch in a moved document directory', async () => {
  const device = await createDeviceWithImport()
  device.services.fileSystem.getUri.mockImplementation(
    (path) => `file:///moved/${path}`
  )

  await renderApp(device)
  await pressButton(/^Café #1 \[50%\]/)
  await emitMediaLoad(device)

  const [path] = device.storage.files.keys()
  expect(device.videoView.getProps()).toMatchObject({
    uri: `file:///moved/${path}`,
    isPlaying: true,
  })
})

describe('an imported file without a connection', () => {
  it('seeks to a snap', async () => {
    const device = await openImportOffline()
    await emitMediaLoad(device)

    await pressButton('1:23, idea')

    expect(device.videoView.seek).toHaveBeenLastCalledWith(83)
  })

  it('saves an edit to a note', async () => {
    const device = await openImportOffline()
    await pressButton('Open note')

    await enterText('Text note', 'better idea')
    await advanceTime(500)

    expect(await readSnaps(device)).toMatchObject([{ text: 'better idea' }])
  })
})

describe('a missing copy', () => {
  it.each(['notFound', 'unknown'] as const)(
    'is named as the cause when the player reports %s',
    async (failure) => {
      const { videoView } = await openImportOffline({ hasCopy: false })

      await runAction(() => videoView.getProps().onError(failure))
      await advanceTime(0)

      expect(screen.getByText(/no longer on this phone/)).toBeVisible()
    }
  )

  it('is not named as the cause when the copy exists', async () => {
    const { videoView } = await openImportOffline()

    await runAction(() => videoView.getProps().onError('unknown'))
    await advanceTime(0)

    expect(screen.getByText('The player couldn’t read the file.')).toBeVisible()
  })

  it('keeps the notes readable', async () => {
    const { videoView } = await openImportOffline({ hasCopy: false })
    await runAction(() => videoView.getProps().onError('notFound'))

    await pressButton('1:23, idea')

    expect(screen.getByLabelText('Text note')).toHaveDisplayValue('idea')
  })
})
