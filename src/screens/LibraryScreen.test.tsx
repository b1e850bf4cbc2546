import { fireEvent, screen } from '@testing-library/react-native'
import { SectionList } from 'react-native'
import { LIBRARY_PAGE_SIZE } from '@/services/database/projects'
import { createTestDevice, type TestDevice } from '../../test/createTestDevice'
import { seedProject, seedVoiceNote } from '../../test/factories'
import {
  getButton,
  pressButton,
  renderApp,
  runAction,
} from '../../test/renderApp'

const EPISODE_ROW = /^episode,/

async function renderLibrary(device: TestDevice) {
  await renderApp(device)
  await pressButton('Library')
}

async function renderLibraryWithEpisode() {
  const device = await createTestDevice()
  await seedProject(device)
  await renderLibrary(device)
  return device
}

/** Jest measures no layout, so the acceptance test performs the swipe. */
function runDeleteAction() {
  const row = getButton(EPISODE_ROW)
  const [{ name: actionName }] = row.props.accessibilityActions
  return runAction(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } })
  )
}

it('navigates to Home from the empty state', async () => {
  await renderLibrary(await createTestDevice())

  await pressButton('Open something')

  expect(getButton('Open link')).toBeVisible()
})

it('groups projects by source type, most recent first', async () => {
  const device = await createTestDevice()
  for (const [sourceType, title] of [
    ['url', 'Older link'],
    ['web', 'Jazz'],
    ['file', 'Lecture'],
    ['url', 'Newer link'],
  ] as const) {
    await seedProject(device, { sourceType, sourceKey: title, title })
    jest.advanceTimersByTime(1000)
  }

  await renderLibrary(device)

  const labels = screen
    .getAllByText(/^(URL media|Imported file|Web page|Jazz|Lecture|\w+ link)$/)
    .map((label) => label.props.children)
  expect(labels).toEqual([
    'URL media',
    'Newer link',
    'Older link',
    'Imported file',
    'Lecture',
    'Web page',
    'Jazz',
  ])
})

it('omits a group without projects', async () => {
  await renderLibraryWithEpisode()

  expect(screen.queryByRole('heading', { name: 'Web page' })).toBeNull()
})

it('shows the title, snap count and last update of a project', async () => {
  const device = await createTestDevice()
  await seedProject(device, { snaps: [{}, {}] })
  jest.advanceTimersByTime(12 * 60_000)

  await renderLibrary(device)

  expect(getButton('episode, 2 snaps · 12 min ago')).toBeVisible()
})

it('refetches on a retry after a failed read', async () => {
  const device = await createTestDevice()
  await seedProject(device)
  await renderApp(device)
  device.storage.database.failStatements(/^SELECT/)
  await pressButton('Library')
  device.storage.database.clearFailure()

  await pressButton('Try again')

  expect(getButton(EPISODE_ROW)).toBeVisible()
})

describe('with 100 projects', () => {
  async function renderHomeWithProjects() {
    const device = await createTestDevice()
    for (let index = 0; index < 100; index++)
      await seedProject(device, { sourceKey: `${index}.mp3`, snaps: [{}] })
    return renderApp(device)
  }

  it('issues one query', async () => {
    const { storage } = await renderHomeWithProjects()
    const execute = jest.spyOn(storage.database, 'execute')

    await pressButton('Library')

    expect(execute).toHaveBeenCalledTimes(1)
  })

  it('renders only the first rows', async () => {
    await renderHomeWithProjects()

    await pressButton('Library')

    expect(screen.getAllByText('episode').length).toBeLessThan(20)
  })
})

describe('deleting a project', () => {
  it('removes its row after a confirmation', async () => {
    await renderLibraryWithEpisode()
    await runDeleteAction()

    await pressButton('Delete')

    expect(screen.getByText('Your library is empty')).toBeVisible()
  })

  it('is an accessibility action that requires confirmation', async () => {
    await renderLibraryWithEpisode()

    await runDeleteAction()

    expect(
      screen.getByRole('heading', { name: 'Delete “episode”?' })
    ).toBeVisible()
  })

  it('keeps the project on Cancel', async () => {
    await renderLibraryWithEpisode()
    await runDeleteAction()

    await pressButton('Cancel')

    expect(getButton(EPISODE_ROW)).toBeVisible()
  })

  it.each([
    ['file', 11, 4, 'Its 11 snaps, 4 voice notes and the imported file will'],
    ['url', 1, 1, 'Its 1 snap and 1 voice note will'],
    ['url', 2, 0, 'Its 2 snaps will'],
    ['file', 0, 0, 'The imported copy will'],
    ['url', 0, 0, 'It has no snaps'],
  ] as const)(
    'describes a %s project with %i snaps and %i voice notes',
    async (sourceType, snapCount, voiceNoteCount, expectedText) => {
      const device = await createTestDevice()
      const snaps = Array.from({ length: snapCount }, (_, index) => ({
        voiceNote: index < voiceNoteCount ? seedVoiceNote(device) : null,
      }))
      await seedProject(device, { sourceType, snaps })
      await renderLibrary(device)

      await runDeleteAction()

      expect(screen.getByText(expectedText, { exact: false })).toBeVisible()
    }
  )

  it('names the cause of a failure and keeps the row', async () => {
    const { storage } = await renderLibraryWithEpisode()
    await runDeleteAction()
    storage.database.failStatements(/^DELETE/)

    await pressButton('Delete')

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen()
    expect(getButton(EPISODE_ROW)).toBeVisible()
  })
})

it('reads the next page at the end of the list', async () => {
  const device = await createTestDevice()
  for (let index = 0; index <= LIBRARY_PAGE_SIZE; index++) {
    await seedProject(device, { sourceKey: `https://example.org/${index}.mp3` })
  }
  await renderLibrary(device)
  const list = screen.UNSAFE_getByType(SectionList)
  expect(list.props.sections[0].data).toHaveLength(LIBRARY_PAGE_SIZE)

  await runAction(() => fireEvent(list, 'endReached'))

  expect(list.props.sections[0].data).toHaveLength(LIBRARY_PAGE_SIZE + 1)
})
