import { screen } from '@testing-library/react-native'
import { createTestDevice } from '../../test/createTestDevice'
import { seedProject } from '../../test/factories'
import {
  emitMediaLoad,
  getButton,
  pressButton,
  renderApp,
  renderPlayerScreen,
} from '../../test/renderApp'

it('shows the empty state on a fresh install', async () => {
  await renderApp()

  expect(
    screen.getByText(
      'Paste a link, import a file, or open the browser to start.'
    )
  ).toBeVisible()
})

describe('recent projects', () => {
  it('are the five most recently used, newest first', async () => {
    const device = await createTestDevice()
    for (const part of [1, 2, 3, 4, 5, 6]) {
      jest.advanceTimersByTime(1000)
      await seedProject(device, {
        sourceKey: `https://example.org/${part}.mp3`,
        title: `Part ${part}`,
      })
    }

    await renderApp(device)

    const titles = screen
      .getAllByText(/^Part/)
      .map((title) => title.props.children)
    expect(titles).toEqual(['Part 6', 'Part 5', 'Part 4', 'Part 3', 'Part 2'])
  })

  it('include a new project on return from Player', async () => {
    await renderPlayerScreen()

    await pressButton('Back')

    expect(getButton('episode, No snaps · Just now')).toBeVisible()
  })

  it('resume at the last position after a relaunch', async () => {
    const { storage } = await renderPlayerScreen({ positionSec: 300 })
    screen.unmount()
    const device = await renderApp(await createTestDevice(storage))

    await pressButton(/^episode/)
    await emitMediaLoad(device)

    expect(device.videoView.seek.mock.calls).toEqual([[300]])
  })

  it('can be read again after a failed read', async () => {
    const device = await createTestDevice()
    await seedProject(device)
    device.storage.database.failStatements(/FROM projects/)
    await renderApp(device)
    expect(screen.getByText('Couldn’t load this')).toBeVisible()

    device.storage.database.clearFailure()
    await pressButton('Try again')

    expect(getButton(/^episode/)).toBeVisible()
  })
})
