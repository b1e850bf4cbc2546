import { fireEvent, screen } from '@testing-library/react-native'
import {
  emitPageChange,
  emitPageLoad,
  finishRestore,
  getCommands,
  OTHER_PAGE_URL,
  PAGE_URL,
  renderBrowserScreen,
  seedPageProject,
} from '../../../../test/browser'
import { createTestDevice } from '../../../../test/createTestDevice'
import { readSnaps, seedVoiceNote } from '../../../../test/factories'
import {
  advanceTime,
  enterText,
  getButton,
  pressButton,
  runAction,
} from '../../../../test/renderApp'

const LESSON_URL = `${PAGE_URL}#/lesson/2`

/** Opens the drawer of `PAGE_URL`, which has one snap at 2:10 with the text "idea" and a voice note. */
async function renderDrawer(pageUrl = PAGE_URL) {
  const device = await createTestDevice()
  await seedPageProject(device, [
    { timeSec: 130, text: 'idea', voiceNote: seedVoiceNote(device), pageUrl },
  ])
  await renderBrowserScreen(device)
  await pressButton('Notes')
  return device
}

function pressBackdrop() {
  return runAction(() => fireEvent.press(screen.getByTestId('sheet-backdrop')))
}

it("shows B's snaps after pushState from A to B", async () => {
  const device = await renderDrawer()
  await seedPageProject(
    device,
    [{ timeSec: 42, text: 'blues' }],
    OTHER_PAGE_URL
  )

  await emitPageChange(device, { url: OTHER_PAGE_URL })
  await advanceTime(0)

  expect(getButton('0:42, blues')).toBeVisible()
  expect(screen.queryByText('idea')).toBeNull()
})

it('seeks without loading the page again', async () => {
  const device = await renderDrawer()

  await pressButton(/^2:10/)

  expect(getCommands(device, 'seek')).toMatchObject([{ timeSec: 130 }])
  expect(device.webView.getMountCount()).toBe(1)
})

describe('a snap on another hash route', () => {
  it('loads its route, then seeks', async () => {
    const device = await renderDrawer(LESSON_URL)

    await pressButton(/^2:10/)
    expect(device.webView.getProps().initialUrl).toBe(LESSON_URL)

    await emitPageLoad(device, { url: LESSON_URL })
    expect(getCommands(device, 'seek')).toMatchObject([{ timeSec: 130 }])
  })

  it('stays selected in the open drawer while the route loads', async () => {
    await renderDrawer(LESSON_URL)

    await pressButton(/^2:10/)

    expect(getButton(/^2:10/)).toBeSelected()
  })
})

it("hides the page's keyboard when it opens", async () => {
  const device = await renderDrawer()

  expect(getCommands(device, 'blur')).toHaveLength(1)
})

describe('a voice note', () => {
  it('opens from its mic button without seeking the page', async () => {
    const device = await renderDrawer()

    await pressButton('Show voice note')

    expect(getButton('Play')).toBeVisible()
    expect(getCommands(device, 'seek')).toEqual([])
  })

  it('pauses the page', async () => {
    const device = await renderDrawer()
    await pressButton(/^2:10/)
    await finishRestore(device, true)

    await pressButton('Play')

    expect(device.voiceNoteView.isMounted()).toBe(true)
    expect(getCommands(device, 'pause')).toHaveLength(1)
  })

  it('pauses a page that is restored while it plays', async () => {
    const device = await renderDrawer(LESSON_URL)
    await pressButton(/^2:10/)
    await pressButton('Play')
    device.webView.evaluateScript.mockClear()

    await emitPageLoad(device, { url: LESSON_URL })
    await finishRestore(device, true)

    expect(getCommands(device, 'pause')).toHaveLength(1)
  })
})

describe('editing', () => {
  it('updates the row without pausing the page', async () => {
    const device = await renderDrawer()
    await pressButton('Edit note')

    await enterText('Text note', 'ragtime')
    await pressButton('Done')

    expect(getButton(/^2:10, ragtime/)).toBeVisible()
    expect(getCommands(device, 'pause')).toEqual([])
  })

  it('saves when the drawer closes', async () => {
    const device = await renderDrawer()
    await pressButton('Edit note')
    await enterText('Text note', 'ragtime')

    await pressBackdrop()

    expect(await readSnaps(device)).toMatchObject([{ text: 'ragtime' }])
    expect(screen.queryByLabelText('Text note')).toBeNull()
  })

  it('is read-only offline', async () => {
    const { connection } = await renderDrawer()
    await runAction(() => connection.setIsOnline(false))

    await pressButton('Edit note')

    expect(screen.getByText('No connection')).toBeVisible()
    expect(screen.queryByLabelText('Text note')).toBeNull()
  })
})

describe('closing after a failed save', () => {
  async function closeWithUnsavedText() {
    const { storage } = await renderDrawer()
    await pressButton('Edit note')
    storage.database.failStatements(/UPDATE snaps/)
    await enterText('Text note', 'ragtime')
    await pressBackdrop()
  }

  it('keeps the text when the user cancels', async () => {
    await closeWithUnsavedText()

    await pressButton('Cancel')

    expect(screen.getByLabelText('Text note')).toHaveDisplayValue('ragtime')
  })

  it('closes when the user confirms', async () => {
    await closeWithUnsavedText()

    await pressButton(/^Leave/)

    expect(getButton('Notes')).toBeVisible()
  })
})
