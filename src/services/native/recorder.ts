import { Platform } from 'react-native'
import {
  AudioRecorder,
  concatAudioFiles,
  FileDirectory,
  FileFormat,
  FilePreset,
  getAudioDuration,
  RecordingNotificationManager,
  type AudioEventSubscription,
  type AudioRecorderFileOptions,
  type Result,
} from 'react-native-audio-api'
import { t } from '@/i18n'
import type { Recorder, RecorderOptions } from '../audio'
import { createParentDirectory, fileSystem } from './fileSystem'

/** About 31 seconds at the Medium preset. An M4A file is unreadable until closed, so a crash loses one segment. */
const SEGMENT_SIZE_BYTES = 500_000

/** Ten buffers a second. */
const PROGRESS_BUFFER_OPTIONS = {
  sampleRate: 16_000,
  bufferLength: 1_600,
  channelCount: 1,
}

/** `AudioRecorder` returns its failures instead of throwing them. */
function throwOnFailure(result: Result<unknown>): void {
  if (result.status === 'error') throw new Error(result.message)
}

function getFileOptions(segmentDirectory: string): AudioRecorderFileOptions {
  return {
    directory: FileDirectory.Document,
    subDirectory: segmentDirectory,
    // The library appends the UTC time in whole seconds, and Android overwrites a file with the same name.
    fileNamePrefix: String(Date.now()),
    format: FileFormat.M4A,
    preset: FilePreset.Medium,
    channelCount: 1,
    rotateIntervalBytes: SEGMENT_SIZE_BYTES,
  }
}

function getAmplitude(samples: Float32Array): number {
  if (samples.length === 0) return 0
  const sumOfSquares = samples.reduce((sum, sample) => sum + sample * sample, 0)
  return Math.min(1, Math.sqrt(sumOfSquares / samples.length))
}

/**
 * Starts Android's foreground service, which keeps the microphone open while the screen is locked.
 * The service does not need POST_NOTIFICATIONS: without it, Android only hides the notification.
 */
async function showNotification(): Promise<void> {
  if (Platform.OS !== 'android') return
  await RecordingNotificationManager.show({
    title: t('recording.notificationTitle'),
    contentText: t('recording.notificationText'),
    pauseActionTitle: t('recording.notificationStop'),
    smallIconResourceName: 'ic_notification',
    usesChronometer: true,
  })
}

export function createRecorder(): Recorder {
  const audioRecorder = new AudioRecorder()
  let actionSubscription: AudioEventSubscription | null = null

  function addListeners({
    onProgress,
    onError,
    onStopRequest,
  }: RecorderOptions): void {
    // `getCurrentDuration` takes the file writer's lock, and the audio thread drops buffers while it is held.
    let frameCount = 0
    throwOnFailure(
      audioRecorder.onAudioReady(
        PROGRESS_BUFFER_OPTIONS,
        ({ buffer, numFrames }) => {
          frameCount += numFrames
          onProgress({
            elapsedSec: frameCount / buffer.sampleRate,
            amplitude: getAmplitude(buffer.getChannelData(0)),
          })
        }
      )
    )

    // A failed write repeats for every buffer.
    let hasFailed = false
    audioRecorder.onError(({ message }) => {
      if (hasFailed) return
      hasFailed = true
      onError(new Error(message))
    })

    // The notification's pause action cannot be removed, so it serves as the stop request.
    actionSubscription = RecordingNotificationManager.addEventListener(
      'recordingNotificationPause',
      () => onStopRequest()
    )
  }

  async function releaseResources(): Promise<void> {
    // Closes the segment that a failed `start` or `stop` leaves open.
    audioRecorder.disableFileOutput()
    audioRecorder.clearOnAudioReady()
    audioRecorder.clearOnError()
    actionSubscription?.remove()
    actionSubscription = null
    await RecordingNotificationManager.hide()
  }

  return {
    async start(options) {
      throwOnFailure(
        audioRecorder.enableFileOutput(getFileOptions(options.segmentDirectory))
      )
      try {
        // The segment writer copies the error listener during `start`.
        addListeners(options)
        throwOnFailure(await audioRecorder.start())
        await showNotification()
      } catch (error) {
        // The result is ignored: it is a failure whenever the recorder did not start.
        await audioRecorder.stop()
        await releaseResources()
        throw error
      }
    },

    async stop() {
      try {
        throwOnFailure(await audioRecorder.stop())
      } finally {
        await releaseResources()
      }
    },

    async joinSegments(segmentPaths, outputPath) {
      await createParentDirectory(outputPath)
      await concatAudioFiles(
        segmentPaths.map(fileSystem.getUri),
        fileSystem.getUri(outputPath)
      )
    },

    getDurationSec: (path) => getAudioDuration(fileSystem.getUri(path)),
  }
}
