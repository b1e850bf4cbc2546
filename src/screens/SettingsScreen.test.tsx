import { screen, userEvent } from '@testing-library/react-native'
import type { TestDevice } from '../../test/createTestDevice'
import {
  createDeviceWithConsent,
  EPISODE_URL,
  readEventProps,
  readInstallId,
} from '../../test/factories'
import { DISK_FULL_ERROR } from '../../test/fakes/database'
import {
  advanceTime,
  getButton,
  pressButton,
  relaunchApp,
  renderApp,
  submitLink,
} from '../../test/renderApp'

async function renderSettings(existingDevice?: TestDevice) {
  const device = await renderApp(existingDevice)
  await pressButton('Settings')
  return device
}

const getSwitch = () =>
  screen.getByRole('switch', { name: 'Anonymous diagnostics' })

async function toggleSwitch() {
  await userEvent.press(getSwitch())
  await advanceTime(0)
}

it('applies the default skip step to Player', async () => {
  await renderSettings()

  await userEvent.press(screen.getByRole('radio', { name: '30s' }))
  await pressButton('Back')
  await submitLink(EPISODE_URL)

  expect(getButton('Skip forward 30 seconds')).toBeVisible()
})

it('shows the version', async () => {
  await renderSettings()

  expect(screen.getByText('1.0.0')).toBeVisible()
})

describe('the diagnostics switch', () => {
  it('is off by default', async () => {
    await renderSettings()

    expect(getSwitch()).not.toBeChecked()
  })

  it('enables diagnostics for later launches', async () => {
    const device = await renderSettings()

    await toggleSwitch()
    await relaunchApp(device)

    expect(readEventProps(device, 'app_launched')).toHaveLength(1)
  })

  it('deletes the queue when it is turned off', async () => {
    const device = await renderSettings(await createDeviceWithConsent())

    await toggleSwitch()

    expect(getSwitch()).not.toBeChecked()
    expect(device.storage.diagnosticsDatabase).toBeNull()
  })

  it('creates a new install id when it is turned on again', async () => {
    const device = await renderSettings(await createDeviceWithConsent())
    const previousId = readInstallId(device)

    await toggleSwitch()
    await toggleSwitch()

    expect(getSwitch()).toBeChecked()
    expect(readInstallId(device)).not.toBe(previousId)
  })

  it('stays off and names the cause when the choice cannot be stored', async () => {
    const device = await renderSettings()
    device.services.keyValueStorage.setItem.mockRejectedValue(DISK_FULL_ERROR)

    await toggleSwitch()

    expect(getSwitch()).not.toBeChecked()
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen()
  })
})
