import { screen } from '@testing-library/react-native'
import type { MediaFailure } from '@/services/video'
import {
  createTestDevice,
  type TestDevice,
} from '../../../../test/createTestDevice'
import { EPISODE_URL, seedProject } from '../../../../test/factories'
import {
  emitMediaLoad,
  getButton,
  pressButton,
  renderApp,
  runAction,
  submitLink,
} from '../../../../test/renderApp'

const FAILURE_TITLE = "Can't play this media"

async function renderFailure(
  failure: MediaFailure,
  existingDevice?: TestDevice
) {
  const device = await renderApp(existingDevice)
  await submitLink(EPISODE_URL)
  await runAction(() => device.videoView.getProps().onError(failure))
  return device
}

describe('without a project', () => {
  it.each([
    ['notFound', /no longer has this file/],
    ['unsupported', /format that this phone can play/],
  ] as const)(
    'explains %s and creates nothing',
    async (failure, expectedMessage) => {
      const { repository } = await renderFailure(failure)

      expect(screen.getByText(FAILURE_TITLE)).toBeVisible()
      expect(screen.getByText(expectedMessage)).toBeVisible()
      expect(await repository.projects.listRecent(5)).toEqual([])
    }
  )

  it('plays after a successful retry', async () => {
    const device = await renderFailure('network')

    await pressButton('Try again')
    await emitMediaLoad(device)

    expect(screen.queryByText(FAILURE_TITLE)).toBeNull()
    expect(device.videoView.getProps().isPlaying).toBe(true)
  })
})

describe('with a project', () => {
  async function renderProjectFailure() {
    const device = await createTestDevice()
    await seedProject(device, { snaps: [{ timeSec: 83, text: 'idea' }] })
    await renderFailure('notFound', device)
  }

  it('shows the timeline under the message', async () => {
    await renderProjectFailure()

    expect(screen.getByText(FAILURE_TITLE)).toBeVisible()
    expect(getButton('1:23, idea')).toBeVisible()
  })

  it('opens the note of a pressed row', async () => {
    await renderProjectFailure()

    await pressButton('1:23, idea')

    expect(screen.getByDisplayValue('idea')).toBeVisible()
  })

  it('disables SNAP', async () => {
    await renderProjectFailure()

    expect(getButton('SNAP')).toBeDisabled()
  })
})
