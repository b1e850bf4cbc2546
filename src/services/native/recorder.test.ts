import { Platform } from 'react-native'
import {
  concatAudioFiles,
  getAudioDuration,
  RecordingNotificationManager,
} from 'react-native-audio-api'
import RNFS from 'react-native-fs'
import { createRecorder } from './recorder'

const SUCCESS = { status: 'success' }
const createFailure = (message: string) => ({ status: 'error', message })

const mockNotificationListeners = new Map<string, () => void>()
const mockAudioRecorder = {
  enableFileOutput: jest.fn().mockReturnValue(SUCCESS),
  disableFileOutput: jest.fn(),
  onAudioReady: jest.fn().mockReturnValue(SUCCESS),
  clearOnAudioReady: jest.fn(),
  onError: jest.fn(),
  clearOnError: jest.fn(),
  start: jest.fn().mockResolvedValue(SUCCESS),
  stop: jest.fn().mockResolvedValue(SUCCESS),
}

jest.mock('react-native-audio-api', () => ({
  AudioRecorder: jest.fn(() => mockAudioRecorder),
  FileDirectory: { Document: 'Document' },
  FileFormat: { M4A: 'M4A' },
  FilePreset: { Medium: 'Medium' },
  concatAudioFiles: jest.fn(),
  getAudioDuration: jest.fn(),
  RecordingNotificationManager: {
    show: jest.fn(async () => undefined),
    hide: jest.fn(async () => undefined),
    addEventListener(name: string, listener: () => void) {
      mockNotificationListeners.set(name, listener)
      return { remove: () => mockNotificationListeners.delete(name) }
    },
  },
}))
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(async () => undefined),
}))

const options = {
  segmentDirectory: 'recordings/a',
  onProgress: jest.fn(),
  onError: jest.fn(),
  onStopRequest: jest.fn(),
}

async function startRecorder() {
  const recorder = createRecorder()
  await recorder.start(options)
  return recorder
}

/** Emits 100 ms of a square wave, whose root mean square equals `peak`. */
function emitAudioBuffer(peak: number) {
  const samples = Float32Array.from({ length: 1600 }, (_, index) =>
    index % 2 ? peak : -peak
  )
  const [, listener] = mockAudioRecorder.onAudioReady.mock.lastCall
  listener({
    buffer: { sampleRate: 16_000, getChannelData: () => samples },
    numFrames: samples.length,
  })
}

function getCallOrder(mockFunction: (...args: never[]) => unknown) {
  return jest.mocked(mockFunction).mock.invocationCallOrder[0]!
}

function expectResourcesReleased() {
  expect(mockAudioRecorder.stop).toHaveBeenCalled()
  expect(mockAudioRecorder.disableFileOutput).toHaveBeenCalled()
  expect(mockAudioRecorder.clearOnAudioReady).toHaveBeenCalled()
  expect(mockAudioRecorder.clearOnError).toHaveBeenCalled()
  expect(RecordingNotificationManager.hide).toHaveBeenCalled()
  expect(mockNotificationListeners.size).toBe(0)
}

jest.useFakeTimers()
beforeEach(() => jest.clearAllMocks())

describe('start', () => {
  it('records mono M4A segments into segmentDirectory', async () => {
    await startRecorder()

    expect(mockAudioRecorder.enableFileOutput).toHaveBeenCalledWith(
      expect.objectContaining({
        directory: 'Document',
        subDirectory: 'recordings/a',
        format: 'M4A',
        channelCount: 1,
        rotateIntervalBytes: 500_000,
      })
    )
  })

  it('gives ascending file names to two recordings in one second', async () => {
    jest.setSystemTime(1_800_000_000_100)
    const recorder = await startRecorder()
    await recorder.stop()
    jest.setSystemTime(1_800_000_000_900)
    await recorder.start(options)

    expect(mockAudioRecorder.enableFileOutput.mock.calls).toMatchObject([
      [{ fileNamePrefix: '1800000000100' }],
      [{ fileNamePrefix: '1800000000900' }],
    ])
  })

  it.each(['enableFileOutput', 'onAudioReady', 'onError'] as const)(
    'calls %s before starting',
    async (method) => {
      await startRecorder()

      expect(getCallOrder(mockAudioRecorder[method])).toBeLessThan(
        getCallOrder(mockAudioRecorder.start)
      )
    }
  )

  it('rejects without opening the microphone when file output fails', async () => {
    mockAudioRecorder.enableFileOutput.mockReturnValueOnce(
      createFailure('File output cannot be changed')
    )

    await expect(startRecorder()).rejects.toThrow('cannot be changed')
    expect(mockAudioRecorder.start).not.toHaveBeenCalled()
  })

  it('rejects and releases its resources when the recorder fails', async () => {
    mockAudioRecorder.start.mockResolvedValueOnce(
      createFailure('Failed to start stream')
    )

    await expect(startRecorder()).rejects.toThrow('Failed to start stream')
    expectResourcesReleased()
  })

  it('shows the notification only on Android', async () => {
    await startRecorder()

    const notification = {
      title: 'Recording a voice note',
      pauseActionTitle: 'Stop',
      smallIconResourceName: 'ic_notification',
    }
    expect(
      jest.mocked(RecordingNotificationManager.show).mock.calls
    ).toMatchObject(Platform.OS === 'android' ? [[notification]] : [])
  })
})

describe('while recording', () => {
  it('derives elapsedSec from the received frames', async () => {
    await startRecorder()

    for (let index = 0; index < 30; index++) emitAudioBuffer(0)

    expect(options.onProgress).toHaveBeenLastCalledWith({
      elapsedSec: 3,
      amplitude: 0,
    })
  })

  it('restarts elapsedSec for the next recording', async () => {
    const recorder = await startRecorder()
    emitAudioBuffer(0)
    await recorder.stop()
    await recorder.start(options)

    emitAudioBuffer(0)

    expect(options.onProgress.mock.lastCall[0].elapsedSec).toBe(0.1)
  })

  it.each([
    [0.5, 0.5],
    [1.5, 1],
  ])(
    'reports samples of magnitude %d as amplitude %d',
    async (peak, expected) => {
      await startRecorder()

      emitAudioBuffer(peak)

      expect(options.onProgress.mock.lastCall[0].amplitude).toBe(expected)
    }
  )

  it('reports a repeating write error once', async () => {
    await startRecorder()
    const [emitError] = mockAudioRecorder.onError.mock.lastCall

    emitError({ message: 'No space left on device' })
    emitError({ message: 'No space left on device' })

    expect(options.onError.mock.calls).toEqual([
      [new Error('No space left on device')],
    ])
  })

  it("reports the notification's action as a stop request", async () => {
    await startRecorder()

    mockNotificationListeners.get('recordingNotificationPause')?.()

    expect(options.onStopRequest).toHaveBeenCalledTimes(1)
  })
})

describe('stop', () => {
  it('releases its resources', async () => {
    const recorder = await startRecorder()

    await recorder.stop()

    expectResourcesReleased()
  })

  it('rejects and releases its resources when the recorder fails', async () => {
    const recorder = await startRecorder()
    mockAudioRecorder.stop.mockResolvedValueOnce(
      createFailure('Failed to close file')
    )

    await expect(recorder.stop()).rejects.toThrow('Failed to close file')
    expectResourcesReleased()
  })
})

describe('joinSegments', () => {
  it('concatenates the segments in order', async () => {
    await createRecorder().joinSegments(['1.m4a', '2.m4a'], 'a.m4a')

    expect(concatAudioFiles).toHaveBeenCalledWith(
      ['file:///documents/1.m4a', 'file:///documents/2.m4a'],
      'file:///documents/a.m4a'
    )
  })

  it('creates the output directory first', async () => {
    await createRecorder().joinSegments(['1.m4a'], 'recordings/a.m4a')

    expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/recordings')
    expect(getCallOrder(RNFS.mkdir)).toBeLessThan(
      getCallOrder(concatAudioFiles)
    )
  })

  it('rejects when a segment is unreadable', async () => {
    jest
      .mocked(concatAudioFiles)
      .mockRejectedValueOnce(new Error('Failed to open input file'))

    await expect(
      createRecorder().joinSegments(['1.m4a'], 'a.m4a')
    ).rejects.toThrow('Failed to open input file')
  })
})

it('reads the duration of a file in the document directory', async () => {
  jest.mocked(getAudioDuration).mockResolvedValueOnce(12.5)

  expect(await createRecorder().getDurationSec('a.m4a')).toBe(12.5)
  expect(getAudioDuration).toHaveBeenCalledWith('file:///documents/a.m4a')
})
