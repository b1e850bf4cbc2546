import { fireEvent, screen } from '@testing-library/react-native'
import { createTestDevice } from '../../test/createTestDevice'
import { seedProject } from '../../test/factories'
import {
  advanceTime,
  getButton,
  openRecordingPanel,
  pressButton,
  renderPlayerScreen,
  runAction,
} from '../../test/renderApp'

const MINI_PLAYER = 'Open player: episode'

/** Opens Library while the episode, which has one snap at 0:09, plays at 1:23. */
async function renderLibrary() {
  const device = await createTestDevice()
  await seedProject(device, { snaps: [{ timeSec: 9, text: 'idea' }] })
  await renderPlayerScreen({ device, positionSec: 83 })
  await pressButton('Back')
  await pressButton('Library')
  return device
}

async function renderProject() {
  const device = await renderLibrary()
  await pressButton(/^episode,/)
  return device
}

async function deleteFromMenu() {
  await pressButton('More')
  await pressButton('Delete project')
  await pressButton('Delete')
  await advanceTime(0)
}

function getLibraryHeading() {
  return screen.getByRole('heading', { name: 'Library' })
}

it.each([
  ['Library', renderLibrary, /^episode, 2 snaps/],
  ['Project', renderProject, /^1:23,/],
])(
  'shows a snap from the mini player on %s',
  async (_, renderScreen, expectedRow) => {
    await renderScreen()

    await openRecordingPanel()
    await pressButton('Save')

    expect(getButton(expectedRow)).toBeVisible()
  }
)

it.each([
  { buttons: ['Open'] },
  { buttons: [MINI_PLAYER] },
  { buttons: ['0:09, idea', 'Jump to moment'] },
  { buttons: ['Open', 'Open note', 'Jump to moment'] },
])('returns to Project with one Back after $buttons', async ({ buttons }) => {
  await renderProject()
  for (const name of buttons) await pressButton(name)

  await pressButton('Back')

  expect(getButton('Open')).toBeVisible()
})

it('closes one screen when Back is pressed twice before the next render', async () => {
  await renderProject()
  const backButton = getButton('Back')

  await runAction(() => {
    fireEvent.press(backButton)
    fireEvent.press(backButton)
  })

  expect(getLibraryHeading()).toBeVisible()
})

describe('deleting the project that is playing', () => {
  it('stops its media', async () => {
    const { videoView } = await renderProject()

    await deleteFromMenu()

    expect(videoView.isMounted()).toBe(false)
    expect(screen.queryByRole('button', { name: MINI_PLAYER })).toBeNull()
  })

  it('closes Project', async () => {
    await renderProject()

    await deleteFromMenu()

    expect(getLibraryHeading()).toBeVisible()
  })

  it('closes Player and the Project below it', async () => {
    await renderProject()
    await pressButton('Open')

    await deleteFromMenu()

    expect(screen.getByText('Your library is empty')).toBeVisible()
  })
})
