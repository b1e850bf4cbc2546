import { screen } from '@testing-library/react-native'
import { readEventProps } from '../../../../test/factories'
import {
  getButton,
  openRecordingPanel,
  pressButton,
  relaunchApp,
  renderPlayerScreen,
} from '../../../../test/renderApp'

const queryCard = () => screen.queryByText('Help improve Hearmark?')

async function renderHomeAfterSnap(panelButton = 'Save') {
  const device = await renderPlayerScreen()
  await openRecordingPanel()
  await pressButton(panelButton)
  await pressButton('Back')
  return device
}

it('appears after the first saved snap', async () => {
  await renderHomeAfterSnap()

  expect(queryCard()).toBeVisible()
})

it('does not appear after a discarded snap', async () => {
  await renderHomeAfterSnap('Discard')

  expect(queryCard()).toBeNull()
})

describe('while unanswered', () => {
  it('stays after a relaunch', async () => {
    await relaunchApp(await renderHomeAfterSnap())

    expect(queryCard()).toBeVisible()
  })

  it('does not block opening a project', async () => {
    await renderHomeAfterSnap()

    await pressButton(/^episode, 1 snap/)

    expect(getButton('SNAP')).toBeEnabled()
  })

  it('links to what would be collected', async () => {
    await renderHomeAfterSnap()

    await pressButton('See what’s collected')

    expect(
      screen.getByRole('heading', { name: 'What would be collected' })
    ).toBeVisible()
  })

  it('leaves diagnostics off', async () => {
    const { services } = await renderHomeAfterSnap()

    expect(services.diagnosticsStorage.openDatabase).not.toHaveBeenCalled()
  })
})

it.each(['Allow', 'No thanks'])(
  'is dismissed permanently by %s',
  async (answer) => {
    const device = await renderHomeAfterSnap()

    await pressButton(answer)
    expect(queryCard()).toBeNull()

    await relaunchApp(device)
    expect(queryCard()).toBeNull()
  }
)

it('records only what happens after Allow', async () => {
  const device = await renderHomeAfterSnap()

  await pressButton('Allow')
  await pressButton('Settings')

  expect(readEventProps(device, 'screen_viewed')).toEqual([
    { screen: 'Settings' },
  ])
})

it('creates no queue after No thanks', async () => {
  const device = await renderHomeAfterSnap()

  await pressButton('No thanks')
  await pressButton('Settings')

  expect(device.storage.diagnosticsDatabase).toBeNull()
})
