import { screen } from '@testing-library/react-native'
import { Keyboard } from 'react-native'
import { createTestDevice } from '../../test/createTestDevice'
import { seedProject } from '../../test/factories'
import {
  enterText,
  getButton,
  pressButton,
  renderApp,
} from '../../test/renderApp'

const NOTE_ROW = '1:23, Meet at the Café, Jazz history'

function enterQuery(query: string) {
  return enterText('Search notes and titles', query)
}

async function renderSearch(query: string, noteCount = 1) {
  const device = await createTestDevice()
  await seedProject(device, {
    title: 'Jazz history',
    snaps: Array(noteCount).fill({ text: 'Meet at the Café' }),
  })
  await renderApp(device)
  await pressButton('Library')
  await enterQuery(query)
  return device
}

it('opens the note of a result', async () => {
  await renderSearch('cafe')

  await pressButton(NOTE_ROW)

  expect(screen.getByLabelText('Text note')).toHaveDisplayValue(
    'Meet at the Café'
  )
})

it('opens the project of a matching title', async () => {
  await renderSearch('JAZZ')

  await pressButton(/^Jazz history,/)

  expect(screen.getByRole('heading', { name: 'Jazz history' })).toBeVisible()
})

it('hides the keyboard when a result opens', async () => {
  await renderSearch('cafe')
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear()

  await pressButton(NOTE_ROW)

  expect(dismissKeyboard).toHaveBeenCalled()
})

it('updates the results as the user types', async () => {
  await renderSearch('caf')
  expect(screen.getByRole('heading', { name: '1 note' })).toBeVisible()

  await enterQuery('caff')

  expect(screen.getByText('Nothing found')).toBeVisible()
})

it('shows an edit after returning from the note', async () => {
  await renderSearch('cafe')
  await pressButton(NOTE_ROW)

  await enterText('Text note', 'Café closed')
  await pressButton('Back')

  expect(getButton('1:23, Café closed, Jazz history')).toBeVisible()
})

it('shows the groups again after Clear search', async () => {
  await renderSearch('cafe')

  await pressButton('Clear search')

  expect(screen.getByRole('heading', { name: 'URL media' })).toBeVisible()
})

it('labels results that are truncated to the latest 100 notes', async () => {
  await renderSearch('cafe', 101)

  expect(
    screen.getByRole('heading', { name: 'Latest 100 notes' })
  ).toBeVisible()
})

it('issues one query for titles and one for notes', async () => {
  const { storage } = await renderSearch('', 10)
  const execute = jest.spyOn(storage.database, 'execute')

  await enterQuery('a')

  expect(execute).toHaveBeenCalledTimes(2)
})
