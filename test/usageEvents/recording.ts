import { getSegmentDirectory } from '@/features/recording/recordingFiles'
import type { TestDevice } from '../createTestDevice'
import { readSnaps } from '../factories'
import {
  openRecordingPanel,
  pressButton,
  relaunchApp,
  startRecording,
} from '../renderApp'
import { pressAndConfirm } from './pressAndConfirm'
import type { ScenariosByEvent } from './scenario'

export async function recordSnap(
  device: TestDevice,
  durationSec: number,
  panelButton = 'Save'
) {
  await openRecordingPanel()
  await startRecording(device, durationSec)
  await pressButton(panelButton)
}

/** Relaunches with the segment that a terminated recording would leave for the first snap. */
export async function recoverRecording(device: TestDevice) {
  const [snap] = await readSnaps(device)
  device.storage.files.set(`${getSegmentDirectory(snap!.id)}/1.m4a`, {
    sizeBytes: 500_000,
    durationSec: 30,
  })
  await relaunchApp(device)
}

export const RECORDING_SCENARIOS = {
  recording_ended: [
    {
      title: 'a discarded recording',
      runSteps: (device) => recordSnap(device, 7, 'Discard'),
      expectedProps: [
        { outcome: 'discarded', stopReason: 'user', durationSec: 5 },
      ],
    },
    {
      title: 'a recording that reaches the time limit',
      runSteps: (device) => recordSnap(device, 600),
      expectedProps: [
        { outcome: 'saved', stopReason: 'timeLimit', durationSec: 600 },
      ],
    },
    {
      title: 'each of a saved recording and a failed start',
      async runSteps(device) {
        await recordSnap(device, 20)
        device.services.microphonePermission.request.mockRejectedValue(
          new Error('No activity')
        )
        await recordSnap(device, 0)
      },
      expectedProps: [
        { outcome: 'saved', stopReason: 'user', durationSec: 15 },
        { outcome: 'failed', stopReason: 'recorderFailed', durationSec: 0 },
      ],
    },
  ],
  recording_recovered: [
    {
      title: 'two launches after a termination during a recording',
      async runSteps(device) {
        await openRecordingPanel()
        await recoverRecording(device)
        await relaunchApp(device)
      },
      expectedProps: [{ hasVoiceNote: true }],
    },
  ],
  voice_note_played: [
    {
      title: 'Play followed by Pause',
      async runSteps(device) {
        await recordSnap(device, 5)
        await pressButton('Open note')
        await pressButton('Play')
        await pressButton('Pause')
      },
      expectedProps: [{}],
    },
  ],
  voice_note_removed: [
    {
      title: 'a confirmed removal',
      async runSteps(device) {
        await recordSnap(device, 5)
        await pressButton('Open note')
        await pressAndConfirm('Remove')
      },
      expectedProps: [{}],
    },
  ],
  microphone_permission_answered: [
    {
      title: 'the first of two recordings',
      async runSteps(device) {
        await recordSnap(device, 5)
        await recordSnap(device, 5)
      },
      expectedProps: [{ isGranted: true }],
    },
  ],
} satisfies Partial<ScenariosByEvent>
