import { screen } from '@testing-library/react-native'
import { createTestDevice } from '../../test/createTestDevice'
import { readSnaps, seedProject } from '../../test/factories'
import { DISK_FULL_ERROR } from '../../test/fakes/database'
import { pressButton, renderApp } from '../../test/renderApp'

const UNREADABLE_ERROR = new Error('file is not a database')

async function renderWithDatabaseError(error: Error) {
  const device = await createTestDevice()
  await seedProject(device, { snaps: [{ text: 'idea' }] })
  device.storage.database.failStatements(/PRAGMA/, error)
  return renderApp(device)
}

it.each([
  [UNREADABLE_ERROR, /storage couldn’t be read/],
  [DISK_FULL_ERROR, /storage is full/],
])('names the cause of %s', async (error, expectedMessage) => {
  await renderWithDatabaseError(error)

  expect(screen.getByText('Can’t open your notes')).toBeVisible()
  expect(screen.getByText(expectedMessage)).toBeVisible()
})

it('hides the splash', async () => {
  const device = await renderWithDatabaseError(UNREADABLE_ERROR)

  expect(device.services.hideSplash).toHaveBeenCalled()
})

it('opens the stored notes on a retry once the database is readable', async () => {
  const device = await renderWithDatabaseError(UNREADABLE_ERROR)
  device.storage.database.clearFailure()

  await pressButton('Try again')

  expect(
    await screen.findByRole('button', { name: /^episode, 1 snap/ })
  ).toBeVisible()
})

it('asks for an update and does not reset a database of a newer version', async () => {
  const device = await createTestDevice()
  const { database } = device.storage
  await seedProject(device, { snaps: [{ text: 'idea' }] })
  database.executeSync('PRAGMA user_version = 99')

  await renderApp(device)

  expect(screen.getByText(/Update the app to open them/)).toBeVisible()
  expect(database.executeSync('PRAGMA user_version')).toEqual([
    { user_version: 99 },
  ])
  expect(await readSnaps(device)).toMatchObject([{ text: 'idea' }])
})
