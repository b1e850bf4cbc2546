import { screen, userEvent } from '@testing-library/react-native'
import { readSnaps } from '../../../test/factories'
import {
  advanceTime,
  emitProgress,
  enterText,
  getButton,
  openRecordingPanel,
  pressButton,
  renderPlayerScreen,
  startRecording,
} from '../../../test/renderApp'

async function renderPanel() {
  const device = await renderPlayerScreen({ positionSec: 83.7 })
  await openRecordingPanel()
  return device
}

const isPanelOpen = () =>
  screen.queryByRole('button', { name: 'Save' }) !== null

async function pressBackdrop() {
  await userEvent.press(screen.getByTestId('sheet-backdrop'))
  await advanceTime(0)
}

describe('SNAP', () => {
  it('stores 83.7 s as 1:23 at once', async () => {
    const device = await renderPlayerScreen({ positionSec: 83.7 })

    await pressButton('SNAP')

    expect(screen.getByRole('heading', { name: '1:23' })).toBeVisible()
    expect(screen.getByText('Moment saved · still playing')).toBeVisible()
    expect(await readSnaps(device)).toMatchObject([{ timeSec: 83 }])
  })

  it('opens the panel without waiting for the write', async () => {
    const device = await renderPlayerScreen()
    jest
      .spyOn(device.storage.database, 'execute')
      .mockReturnValue(new Promise(() => {}))

    await pressButton('SNAP')

    expect(isPanelOpen()).toBe(true)
    expect(screen.getByText('Saving…')).toBeVisible()
  })

  it('keeps the time of the tap after 20 s of typing', async () => {
    const device = await renderPanel()

    await enterText('Text note', 'idea')
    await advanceTime(20_000)
    await emitProgress(device, 103.7)
    await pressButton('Save')

    expect(getButton('1:23, idea')).toBeVisible()
  })

  it('keeps two snaps of one second in order of creation', async () => {
    const device = await renderPanel()
    await enterText('Text note', 'older')
    await pressButton('Save')

    await emitProgress(device, 83.2)
    await openRecordingPanel()
    await enterText('Text note', 'newer')
    await pressButton('Save')

    const [firstRow, secondRow] = screen.getAllByRole('button', {
      name: /^1:23/,
    })
    expect(firstRow).toHaveAccessibleName('1:23, older')
    expect(secondRow).toHaveAccessibleName('1:23, newer')
  })
})

describe('the open panel', () => {
  it.each([
    ['Discard', () => pressButton('Discard')],
    ['Save', () => pressButton('Save')],
    ['the backdrop', pressBackdrop],
  ])('ignores %s for the first 500 ms', async (_, pressControl) => {
    await renderPlayerScreen()
    await pressButton('SNAP')

    await pressControl()
    expect(isPanelOpen()).toBe(true)

    await advanceTime(500)
    await pressControl()
    expect(isPanelOpen()).toBe(false)
  })

  it('keeps the bare timestamp when it is closed empty', async () => {
    await renderPanel()

    await pressButton('Close')

    expect(getButton('1:23, No note yet')).toBeVisible()
  })

  it('pauses the media from its header', async () => {
    const device = await renderPanel()

    await pressButton('Pause')

    expect(device.videoView.getProps().isPlaying).toBe(false)
  })

  it('limits the text to 5,000 characters', async () => {
    await renderPanel()

    expect(screen.getByLabelText('Text note')).toHaveProp('maxLength', 5000)
  })

  it.each([
    [4499, undefined],
    [4500, '4,500 / 5,000'],
    [5000, '5,000 / 5,000 · limit reached'],
  ])('at %i characters has the counter %p', async (length, expectedCounter) => {
    await renderPanel()

    await enterText('Text note', 'a'.repeat(length))

    expect(screen.queryByText(/5,000/)?.props.children).toBe(expectedCounter)
  })
})

describe.each([
  ['insert', /^INSERT INTO snaps/],
  ['update', /^UPDATE snaps/],
])('a failed %s', (_, statementPattern) => {
  async function renderFailedSave() {
    const device = await renderPlayerScreen({ positionSec: 83.7 })
    device.storage.database.failStatements(statementPattern)
    await openRecordingPanel()
    await startRecording(device, 5)
    await enterText('Text note', 'idea')
    await pressButton('Save')
    return device
  }

  it('keeps the panel open with its text and audio, and names the cause', async () => {
    await renderFailedSave()

    expect(screen.getByLabelText('Text note')).toHaveDisplayValue('idea')
    expect(screen.getByText('0:05')).toBeVisible()
    expect(screen.getByText('Not saved')).toBeVisible()
    expect(screen.getByText(/storage is full/)).toBeVisible()
  })

  it('is retried by Save', async () => {
    const device = await renderFailedSave()

    device.storage.database.clearFailure()
    await pressButton('Save')

    const snaps = await readSnaps(device)
    expect(isPanelOpen()).toBe(false)
    expect(snaps).toMatchObject([
      { timeSec: 83, text: 'idea', voiceNote: { audioDurationSec: 5 } },
    ])
    expect([...device.storage.files.keys()]).toEqual([
      snaps[0]!.voiceNote!.audioPath,
    ])
  })
})

describe('Discard with failing storage', () => {
  it('closes a snap that was never inserted', async () => {
    const device = await renderPlayerScreen()
    device.storage.database.failStatements(/^BEGIN/)
    await openRecordingPanel()

    await pressButton('Discard')

    expect(isPanelOpen()).toBe(false)
  })

  it('names the cause and still reports a stored snap as saved', async () => {
    const device = await renderPanel()
    device.storage.database.failStatements(/^DELETE/, new Error('I/O error'))

    await pressButton('Discard')

    expect(screen.getByText(/storage reported an error/)).toBeOnTheScreen()
    expect(screen.getByText(/^Moment saved/)).toBeVisible()
  })
})
