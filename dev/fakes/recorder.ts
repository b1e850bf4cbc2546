import type { Recorder, RecorderOptions } from '@/services/audio'
import type { FileStore } from './fileStore'
import { openMicrophone } from './microphone'
import { encodeWav } from './wav'

const SEGMENT_DURATION_SEC = 30
const OUTPUT_SAMPLE_RATE_HZ = 24000

type Recording = { stop(): Promise<void> }

function getRootMeanSquare(samples: Float32Array): number {
  const sumOfSquares = samples.reduce((sum, sample) => sum + sample ** 2, 0)
  return Math.sqrt(sumOfSquares / samples.length)
}

async function startRecording(
  fileStore: FileStore,
  { segmentDirectory, onProgress, onError }: RecorderOptions
): Promise<Recording> {
  const microphone = await openMicrophone(onError)
  const blocks: Float32Array[] = []
  let elapsedSec = 0
  let segmentStartSec = 0
  let pendingWrite = Promise.resolve()

  async function writeSegment(): Promise<void> {
    if (blocks.length === 0) return
    const segment = encodeWav(blocks.splice(0), microphone.sampleRateHz)
    await fileStore.writeFile(`${segmentDirectory}/${Date.now()}.wav`, segment)
  }

  microphone.setBlockListener((block) => {
    blocks.push(block)
    elapsedSec += block.length / microphone.sampleRateHz
    if (elapsedSec - segmentStartSec >= SEGMENT_DURATION_SEC) {
      segmentStartSec = elapsedSec
      pendingWrite = writeSegment().catch(onError)
    }
    onProgress({ elapsedSec, amplitude: getRootMeanSquare(block) })
  })

  return {
    async stop() {
      await microphone.close()
      await pendingWrite
      await writeSegment()
    },
  }
}

/** Writes WAV data whatever the extension of `outputPath`: browsers detect the format from the content. */
export function createRecorder(fileStore: FileStore): Recorder {
  let recording: Recording | null = null

  async function decodeFile(path: string): Promise<AudioBuffer> {
    const file = fileStore.files.get(path)
    if (!file) throw new Error(`No file exists at path ${path}`)
    const context = new OfflineAudioContext({
      length: 1,
      sampleRate: OUTPUT_SAMPLE_RATE_HZ,
    })
    return context.decodeAudioData(await file.blob.arrayBuffer())
  }

  return {
    async start(options) {
      recording = await startRecording(fileStore, options)
    },

    async stop() {
      const activeRecording = recording
      recording = null
      await activeRecording?.stop()
    },

    async joinSegments(segmentPaths, outputPath) {
      const segments = await Promise.all(segmentPaths.map(decodeFile))
      const blocks = segments.map((segment) => segment.getChannelData(0))
      await fileStore.writeFile(
        outputPath,
        encodeWav(blocks, OUTPUT_SAMPLE_RATE_HZ)
      )
    },

    getDurationSec: async (path) => (await decodeFile(path)).duration,
  }
}
