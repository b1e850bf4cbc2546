import { screen } from '@testing-library/react-native'
import { createTestDevice } from '../../../test/createTestDevice'
import {
  createDeviceWithConsent,
  readEventProps,
  readSnaps,
} from '../../../test/factories'
import {
  createFakeDatabase,
  DISK_FULL_ERROR,
} from '../../../test/fakes/database'
import { createFakeEndpoint } from '../../../test/fakes/diagnostics'
import {
  enterText,
  getButton,
  openRecordingPanel,
  pressButton,
  renderApp,
  renderPlayerScreen,
} from '../../../test/renderApp'

async function createFailingDatabase(pattern: RegExp, error: Error) {
  const database = await createFakeDatabase()
  database.failStatements(pattern, error)
  return database
}

it.each([
  ['fails to open', () => Promise.reject(DISK_FULL_ERROR)],
  ['never opens', () => new Promise<never>(() => {})],
  [
    'is corrupt',
    () => createFailingDatabase(/./, new Error('file is not a database')),
  ],
  [
    'rejects writes',
    () => createFailingDatabase(/^INSERT INTO events/, DISK_FULL_ERROR),
  ],
])(
  'launches and saves a note when the diagnostics queue %s',
  async (_, openDatabase) => {
    const device = await createDeviceWithConsent()
    device.services.diagnosticsStorage.openDatabase.mockImplementation(
      openDatabase
    )

    await renderPlayerScreen({ device })
    await openRecordingPanel()
    await enterText('Text note', 'idea')
    await pressButton('Save')

    expect(await readSnaps(device)).toMatchObject([{ text: 'idea' }])
  }
)

it('launches without consent when a stale queue cannot be deleted', async () => {
  const device = await createTestDevice()
  device.services.diagnosticsStorage.deleteDatabase.mockRejectedValue(
    new Error('EACCES')
  )

  await renderApp(device)

  expect(getButton('Open link')).toBeVisible()
})

it('uploads the error of a failed start', async () => {
  const endpoint = createFakeEndpoint()
  const device = await createDeviceWithConsent()
  device.services.diagnosticsEndpoint = endpoint.url
  device.storage.database.executeSync('PRAGMA user_version = 99')

  await renderApp(device)

  expect(endpoint.requestBodies).toEqual([
    expect.stringContaining('SchemaVersionError'),
  ])
})

it('starts once when Android recreates the activity', async () => {
  const device = await renderApp(await createDeviceWithConsent())

  screen.unmount()
  await renderApp(device)

  expect(readEventProps(device, 'app_launched')).toHaveLength(1)
  expect(device.services.addUncaughtErrorListener).toHaveBeenCalledTimes(1)
})
