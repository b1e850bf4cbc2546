import type { Recorder, RecorderOptions } from '@/services/audio'
import type { FakeFile } from './fileSystem'

const SEGMENT_SEC = 30
const BYTES_PER_SEC = 16_000

/** Prefixes segment names, so that they sort in recording order. */
let recordingNumber = 100_000

/** Writes segments as the phone's recorder does: the open segment is unplayable until it is closed. */
export function createFakeRecorder(files: Map<string, FakeFile>) {
  let options: RecorderOptions | null = null
  let elapsedSec = 0
  const directoriesWithAudio = new Set<string>()

  function writeSegments(
    { segmentDirectory }: RecorderOptions,
    isStopped: boolean
  ) {
    for (let startSec = 0; startSec <= elapsedSec; startSec += SEGMENT_SEC) {
      const durationSec = Math.min(SEGMENT_SEC, elapsedSec - startSec)
      const isClosed =
        durationSec === SEGMENT_SEC || (isStopped && durationSec > 0)
      files.set(
        `${segmentDirectory}/${recordingNumber}_${String(startSec).padStart(4, '0')}.m4a`,
        {
          sizeBytes: durationSec * BYTES_PER_SEC,
          durationSec: isClosed ? durationSec : undefined,
        }
      )
    }
  }

  function readDurationSec(path: string) {
    const durationSec = files.get(path)?.durationSec
    if (durationSec === undefined) throw new Error(`Cannot read ${path}`)
    return durationSec
  }

  const service = {
    start: jest.fn(async (startOptions: RecorderOptions) => {
      if (options) throw new Error('The recorder is already recording')
      options = startOptions
      recordingNumber++
      elapsedSec = 0
      writeSegments(options, false)
    }),
    stop: jest.fn(async () => {
      if (!options) throw new Error('The recorder is not recording')
      writeSegments(options, true)
      options = null
    }),
    joinSegments: jest.fn(
      async (segmentPaths: string[], outputPath: string) => {
        const durationSec = segmentPaths
          .map(readDurationSec)
          .reduce((sum, value) => sum + value)
        files.set(outputPath, {
          sizeBytes: durationSec * BYTES_PER_SEC,
          durationSec,
        })
      }
    ),
    getDurationSec: jest.fn(async (path: string) => readDurationSec(path)),
  } satisfies Recorder

  return {
    ...service,
    isRecording: () => options !== null,
    hasRecordedInto: (directory: string) => directoriesWithAudio.has(directory),
    /** Appends `durationSec` of audio to the current recording. */
    emitAudio(durationSec: number, amplitude = 0.1) {
      if (!options) return
      if (durationSec > 0) directoriesWithAudio.add(options.segmentDirectory)
      elapsedSec += durationSec
      writeSegments(options, false)
      options.onProgress({ elapsedSec, amplitude })
    },
    emitError: (error: Error) => options?.onError(error),
    emitStopRequest: () => options?.onStopRequest(),
    /** The next `stop` releases the microphone, leaves the open segment unplayable and rejects. */
    failNextStop(error: Error) {
      service.stop.mockImplementationOnce(async () => {
        options = null
        throw error
      })
    },
  }
}
