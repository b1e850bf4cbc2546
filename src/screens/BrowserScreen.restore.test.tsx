import { screen } from '@testing-library/react-native'
import {
  emitPageChange,
  emitPageFailure,
  emitPageLoad,
  finishRestore,
  getCommands,
  OTHER_PAGE_URL,
  PAGE_URL,
  replyToRequest,
  seedPageProject,
} from '../../test/browser'
import { createTestDevice } from '../../test/createTestDevice'
import { advanceTime, pressButton, renderApp } from '../../test/renderApp'

const FAILURE_MESSAGE = "Couldn't restore position"

/** Jumps from Note detail to a snap at 2:10 in the project of `PAGE_URL`. */
async function reopenNote(pageUrl = PAGE_URL) {
  const device = await createTestDevice()
  await seedPageProject(device, [{ timeSec: 130, pageUrl }])
  await renderApp(device)
  await pressButton('Library')
  await pressButton(/^A short history of jazz/)
  await pressButton(/^2:10/)
  await pressButton('Jump to moment')
  return device
}

it("loads the snap's own hash route", async () => {
  const { webView } = await reopenNote(`${PAGE_URL}#/lesson/2`)

  expect(webView.getProps().initialUrl).toBe(`${PAGE_URL}#/lesson/2`)
})

it.each([
  ['the page', PAGE_URL],
  ['a redirect target', 'https://m.example.com/A'],
])('seeks once when %s has loaded', async (_, url) => {
  const device = await reopenNote()

  await emitPageLoad(device, { url })
  expect(getCommands(device, 'seek')).toMatchObject([{ timeSec: 130 }])

  await advanceTime(3000)
  expect(getCommands(device, 'seek')).toHaveLength(1)
})

it('seeks 3 s after the commit when the load stalls', async () => {
  const device = await reopenNote()
  await emitPageChange(device)

  await advanceTime(3000)

  expect(getCommands(device, 'seek')).toMatchObject([{ timeSec: 130 }])
})

it('does not seek again when a restored page reloads', async () => {
  const device = await reopenNote()
  await emitPageLoad(device)
  await finishRestore(device, true)

  await emitPageLoad(device)

  expect(getCommands(device, 'seek')).toHaveLength(1)
})

it('reports a page that finds no media', async () => {
  const device = await reopenNote()
  await emitPageLoad(device)

  await finishRestore(device, false)

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen()
})

it('reports a page that does not reply within 10 s', async () => {
  await emitPageLoad(await reopenNote())
  await advanceTime(9999)
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull()

  await advanceTime(1)

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen()
})

it('waits longer than 10 s for a responsive page, which can be showing an ad', async () => {
  const device = await reopenNote()
  await emitPageLoad(device)
  await replyToRequest(device, 'readTitle', { type: 'title', title: '' })

  await advanceTime(11_000)

  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull()
  expect(getCommands(device, 'cancelSeek')).toEqual([])
})

it.each([OTHER_PAGE_URL, `${PAGE_URL}#/lesson/3`])(
  'cancels without a message after a navigation to %s',
  async (url) => {
    const device = await reopenNote()
    await emitPageLoad(device)

    await emitPageChange(device, { url })
    await advanceTime(10_000)

    expect(getCommands(device, 'cancelSeek')).toHaveLength(1)
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull()
  }
)

it('continues when the page only removes a tracking parameter', async () => {
  const device = await reopenNote()
  await emitPageLoad(device, { url: `${PAGE_URL}&utm_source=a` })

  await emitPageChange(device, { url: PAGE_URL })

  expect(getCommands(device, 'cancelSeek')).toEqual([])
})

it('seeks after the retry of a failed load', async () => {
  const device = await reopenNote()
  await emitPageFailure(device, 'network')

  await pressButton('Try again')
  await emitPageLoad(device)

  expect(getCommands(device, 'seek')).toMatchObject([{ timeSec: 130 }])
})

it('does not seek after the retry of a link to another page', async () => {
  const device = await reopenNote()
  await emitPageChange(device)
  await emitPageFailure(device, 'network', OTHER_PAGE_URL)

  await pressButton('Try again')
  await emitPageLoad(device, { url: OTHER_PAGE_URL })

  expect(getCommands(device, 'seek')).toEqual([])
})
