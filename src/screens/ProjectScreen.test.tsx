import { screen, userEvent } from '@testing-library/react-native'
import { createTestDevice } from '../../test/createTestDevice'
import { EPISODE_URL, seedProject, seedVoiceNote } from '../../test/factories'
import {
  emitMediaLoad,
  enterText,
  getButton,
  openRecordingPanel,
  pressButton,
  relaunchApp,
  renderApp,
  submitLink,
} from '../../test/renderApp'

const IDEA_ROW = '1:23, idea, Voice note'
const LONG_TEXT = 'x'.repeat(5000)

async function renderLibrary() {
  const device = await createTestDevice()
  await seedProject(device, {
    durationSec: 2890,
    snaps: [
      { timeSec: 468, text: LONG_TEXT },
      { timeSec: 83, text: 'idea', voiceNote: seedVoiceNote(device) },
    ],
  })
  await renderApp(device)
  await pressButton('Library')
  return device
}

async function renderProject() {
  const device = await renderLibrary()
  await pressButton(/^episode,/)
  return device
}

it('shows the source, the duration and the last update', async () => {
  await renderProject()

  expect(screen.getByText('podcasts.example.org')).toBeVisible()
  expect(screen.getByText('48 min · updated just now')).toBeVisible()
})

it('lists the snaps by time', async () => {
  await renderProject()

  const [firstRow, secondRow] = screen.getAllByRole('button', {
    name: /^\d+:\d\d,/,
  })
  expect(firstRow).toHaveAccessibleName(IDEA_ROW)
  expect(secondRow).toHaveAccessibleName(`7:48, ${'x'.repeat(60)}…`)
})

it('reads all of its snaps with one query', async () => {
  const { storage } = await renderLibrary()
  const execute = jest.spyOn(storage.database, 'execute')

  await pressButton(/^episode,/)

  expect(
    execute.mock.calls.filter(([sql]) => sql.includes('snaps'))
  ).toHaveLength(1)
})

it('opens a note on tap', async () => {
  await renderProject()

  await pressButton(IDEA_ROW)

  expect(screen.getByLabelText('Text note')).toHaveDisplayValue('idea')
})

it('plays the media on Open', async () => {
  const device = await renderProject()

  await pressButton('Open')
  await emitMediaLoad(device)

  expect(screen.getByLabelText('Playback position')).toBeVisible()
  expect(device.videoView.getProps().isPlaying).toBe(true)
})

describe('Delete snap', () => {
  async function renderConfirmation() {
    const device = await renderProject()
    await userEvent.press(
      screen.getAllByRole('button', { name: 'Delete snap' })[0]!
    )
    return device
  }

  it('removes the row and its recording after a confirmation', async () => {
    const { storage } = await renderConfirmation()

    await pressButton('Delete')

    expect(screen.queryByRole('button', { name: IDEA_ROW })).toBeNull()
    expect(getButton(/^7:48,/)).toBeVisible()
    expect(storage.files.size).toBe(0)
  })

  it('keeps the row on Cancel', async () => {
    await renderConfirmation()

    await pressButton('Cancel')

    expect(getButton(IDEA_ROW)).toBeVisible()
  })

  it('names the cause of a failure and keeps the recording', async () => {
    const { storage } = await renderConfirmation()
    storage.database.failStatements(/^DELETE/)

    await pressButton('Delete')

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen()
    expect(storage.files.size).toBe(1)
  })
})

describe('Rename', () => {
  async function enterName(name: string) {
    await pressButton('More')
    await pressButton('Rename')
    await enterText('Name', name)
  }

  async function renameProject(name: string) {
    await enterName(name)
    await pressButton('Save')
  }

  it('shows the new name', async () => {
    await renderProject()

    await renameProject('Week 1')

    expect(screen.getByRole('heading', { name: 'Week 1' })).toBeVisible()
  })

  it('renames the media that is playing', async () => {
    const device = await renderProject()
    await pressButton('Open')
    await emitMediaLoad(device)

    await renameProject('Week 1')
    await pressButton('Back')

    expect(getButton('Open player: Week 1')).toBeVisible()
  })

  it('keeps the name when the link is opened and snapped again', async () => {
    const previousDevice = await renderProject()
    await renameProject('Week 1')
    const device = await relaunchApp(previousDevice)

    await submitLink(EPISODE_URL)
    await emitMediaLoad(device)
    await openRecordingPanel()

    expect(await device.repository.projects.listLibraryPage(0)).toMatchObject([
      { title: 'Week 1', snapCount: 3 },
    ])
  })

  it('disables Save for a blank name', async () => {
    await renderProject()

    await enterName('  ')

    expect(getButton('Save')).toBeDisabled()
  })

  it('names the cause of a failure and keeps the typed name', async () => {
    const { storage } = await renderProject()
    storage.database.failStatements(/^UPDATE/)

    await renameProject('Week 1')

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Week 1')
  })
})

describe('Share', () => {
  const IDEA_HEADING = `## [1:23](${EPISODE_URL}#t=83)`

  it('sends every snap with its full text', async () => {
    const { services } = await renderProject()

    await pressButton('Share')

    expect(services.shareText).toHaveBeenCalledWith(
      [
        '# episode',
        IDEA_HEADING,
        'idea',
        '_Voice note (0:05)_',
        `## [7:48](${EPISODE_URL}#t=468)`,
        `${LONG_TEXT}\n`,
      ].join('\n\n')
    )
  })

  it('sends one note with its unsaved edit from Note detail', async () => {
    const { services } = await renderProject()
    await pressButton(IDEA_ROW)
    await enterText('Text note', 'edited')

    await pressButton('Share')

    expect(services.shareText).toHaveBeenCalledWith(
      ['# episode', IDEA_HEADING, 'edited', '_Voice note (0:05)_\n'].join(
        '\n\n'
      )
    )
  })
})
