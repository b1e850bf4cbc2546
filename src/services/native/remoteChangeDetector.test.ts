import {
  COMMAND_SETTLE_MS,
  createRemoteChangeDetector,
} from './remoteChangeDetector'

jest.useFakeTimers()

function createPlayingDetector() {
  const detector = createRemoteChangeDetector()
  detector.recordPlayingCommand(true)
  jest.advanceTimersByTime(COMMAND_SETTLE_MS)
  return detector
}

it('detects a repeated change once', () => {
  const detector = createPlayingDetector()

  expect(detector.detectChange(false)).toBe(true)
  expect(detector.detectChange(false)).toBe(false)
})

it('ignores a commanded change that arrives late', () => {
  expect(createPlayingDetector().detectChange(true)).toBe(false)
})

it('ignores the event of a superseded command', () => {
  const detector = createPlayingDetector()

  detector.recordPlayingCommand(false)
  detector.recordPlayingCommand(true)

  expect(detector.detectChange(false)).toBe(false)
})

it('detects a change immediately after the app mirrored the previous one', () => {
  const detector = createPlayingDetector()

  detector.detectChange(false)
  detector.recordPlayingCommand(false)

  expect(detector.detectChange(true)).toBe(true)
})

it('detects a pause once a seek has settled', () => {
  const detector = createPlayingDetector()

  detector.recordSeekCommand()
  jest.advanceTimersByTime(COMMAND_SETTLE_MS)

  expect(detector.detectChange(false)).toBe(true)
})
