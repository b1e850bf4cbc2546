import { screen } from '@testing-library/react-native'
import { FlatList } from 'react-native'
import { EVENT_REGISTRY } from '@/features/diagnostics/eventRegistry'
import {
  createDeviceWithConsent,
  readEventProps,
  readInstallId,
} from '../../test/factories'
import { createFakeEndpoint } from '../../test/fakes/diagnostics'
import {
  advanceTime,
  getButton,
  pressButton,
  renderApp,
  submitLink,
} from '../../test/renderApp'

async function openCollectedData() {
  await pressButton('Settings')
  await pressButton('See what’s collected')
  await advanceTime(0)
}

/** Queues five events: the launch, a rejected link and three screen views. */
async function renderWithEvents(diagnosticsEndpoint: string | null = null) {
  const device = await createDeviceWithConsent()
  device.services.diagnosticsEndpoint = diagnosticsEndpoint
  await renderApp(device)
  await submitLink('ftp://example.org/episode.mp3')
  await openCollectedData()
  return device
}

async function deleteAllEvents() {
  await pressButton('Delete all')
  await pressButton('Delete')
  await advanceTime(0)
}

const getRows = () => screen.getAllByRole('button', { expanded: false })

describe('the list', () => {
  it('shows every queued event, newest first', async () => {
    await renderWithEvents()

    expect(screen.getByText('5 of 200')).toBeVisible()
    expect(getRows().map((row) => row.props.accessibilityLabel)).toEqual([
      'Viewed a screen, Today',
      'Viewed a screen, Today',
      'A link wasn’t accepted, Today',
      'Viewed a screen, Today',
      'Opened the app, Today',
    ])
  })

  it("describes an event in the user's words", async () => {
    await renderWithEvents()

    await pressButton(/^A link wasn’t accepted/)

    expect(screen.getByText('Cause')).toBeVisible()
    expect(screen.getByText('Not a web link')).toBeVisible()
  })

  it('shows the uploaded form of an event as its exact data', async () => {
    const endpoint = createFakeEndpoint()
    await renderWithEvents(endpoint.url)
    const batch: { events: { name: string }[] } = JSON.parse(
      endpoint.requestBodies[0]!
    )

    await pressButton(/^Opened the app/)
    await pressButton('Show exact data')

    expect(
      JSON.parse(screen.getByText(/schemaVersion/).props.children)
    ).toEqual({
      ...batch,
      events: batch.events.filter(({ name }) => name === 'app_launched'),
    })
  })

  it('shows each usage event and the error report while diagnostics are off', async () => {
    await renderApp()

    await openCollectedData()

    // The list is virtualized, so only its first rows are mounted.
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(
      Object.keys(EVENT_REGISTRY).length + 1
    )
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull()
  })

  it('shows what would be collected while the queue is empty', async () => {
    await renderWithEvents()

    await deleteAllEvents()

    expect(screen.getByText('None yet')).toBeVisible()
    expect(getButton('Saved a snap')).toBeVisible()
  })
})

describe('the status', () => {
  it('reports that diagnostics are off', async () => {
    await renderApp()

    await openCollectedData()

    expect(screen.getByText('Diagnostics are off')).toBeVisible()
  })

  it('reports that nothing is sent without an endpoint', async () => {
    await renderWithEvents()

    expect(screen.getByText('Nothing is sent automatically')).toBeVisible()
  })

  it('reports that events are sent with an endpoint', async () => {
    await renderWithEvents(createFakeEndpoint().url)

    expect(screen.getByText('Sent anonymously')).toBeVisible()
  })
})

describe('Share', () => {
  it('shares every event without the install id', async () => {
    const device = await renderWithEvents()

    await pressButton('Share')

    const [report] = device.services.shareText.mock.lastCall!
    expect(JSON.parse(report).events).toHaveLength(5)
    expect(report).not.toContain(readInstallId(device))
  })

  it('reports a share sheet that fails to open', async () => {
    const device = await renderWithEvents()
    device.services.shareText.mockRejectedValue(new Error('No activity'))

    await pressButton('Share')

    expect(screen.getByText(/share sheet couldn’t be opened/)).toBeOnTheScreen()
  })
})

describe('Delete all', () => {
  it('replaces the install id', async () => {
    const device = await renderWithEvents()
    const previousId = readInstallId(device)

    await deleteAllEvents()

    expect(readInstallId(device)).not.toBe(previousId)
  })

  it('deletes nothing when it is cancelled', async () => {
    const device = await renderWithEvents()

    await pressButton('Delete all')
    await pressButton('Cancel')

    expect(readEventProps(device, 'app_launched')).toHaveLength(1)
  })
})

describe('an unreadable queue', () => {
  async function renderWithReadError() {
    const { storage } = await renderApp(await createDeviceWithConsent())
    const database = storage.diagnosticsDatabase!
    database.failStatements(/SELECT/, new Error('disk I/O error'))
    await openCollectedData()
    return database
  }

  it('is listed on a retry once it is readable', async () => {
    const database = await renderWithReadError()
    database.clearFailure()

    await pressButton('Try again')

    expect(getButton('Opened the app, Today')).toBeVisible()
  })

  it('is replaced by Delete all', async () => {
    await renderWithReadError()

    await deleteAllEvents()

    expect(screen.getByText('None yet')).toBeVisible()
  })
})
