import type {
  EventName,
  EventProps,
} from '@/features/diagnostics/eventRegistry'
import type { TestDevice } from './createTestDevice'
import { createDeviceWithConsent, readEventProps } from './factories'
import {
  enterText,
  openRecordingPanel,
  pressButton,
  renderPlayerScreen,
  runAction,
  startRecording,
  submitLink,
} from './renderApp'

type Scenario<Name extends EventName> = {
  title: string
  /** Starts in Player, with the media loaded. */
  runSteps?: (device: TestDevice) => Promise<void>
  expectedProps: EventProps<Name>[]
}

async function saveSnap() {
  await openRecordingPanel()
  await pressButton('Save')
}

async function recordSnap(
  device: TestDevice,
  durationSec: number,
  panelButton = 'Save'
) {
  await openRecordingPanel()
  await startRecording(device, durationSec)
  await pressButton(panelButton)
}

/** The type requires scenarios for each event of the registry. */
const SCENARIOS: { [Name in EventName]: Scenario<Name>[] } = {
  app_launched: [{ title: 'a launch', expectedProps: [{ startupMs: 0 }] }],
  screen_viewed: [
    {
      title: 'each screen that gains focus',
      runSteps: () => pressButton('Back'),
      expectedProps: [
        { screen: 'Home' },
        { screen: 'Player' },
        { screen: 'Home' },
      ],
    },
  ],
  media_opened: [
    {
      title: 'loaded media',
      expectedProps: [{ sourceType: 'url', mediaKind: 'audio', isLive: false }],
    },
  ],
  media_failed: [
    {
      title: 'a failure that the player reports twice',
      async runSteps({ videoView }) {
        const { onError } = videoView.getProps()
        await runAction(() => onError('network'))
        await runAction(() => onError('network'))
      },
      expectedProps: [{ sourceType: 'url', cause: 'network', hadLoaded: true }],
    },
  ],
  link_rejected: [
    {
      title: 'text that is not a link',
      async runSteps() {
        await pressButton('Back')
        await submitLink('jazz history')
      },
      expectedProps: [{ cause: 'notLink' }],
    },
  ],
  snap_saved: [
    {
      title: 'Save with a voice note',
      runSteps: (device) => recordSnap(device, 5),
      expectedProps: [
        { sourceType: 'url', hasVoiceNote: true, hasText: false },
      ],
    },
    {
      title: 'Close with a text note, after a failed Save',
      async runSteps({ storage }) {
        await openRecordingPanel()
        await enterText('Text note', 'idea')
        storage.database.failStatements(/UPDATE snaps/)
        await pressButton('Save')
        storage.database.clearFailure()
        await pressButton('Close')
      },
      expectedProps: [
        { sourceType: 'url', hasVoiceNote: false, hasText: true },
      ],
    },
  ],
  snap_discarded: [
    {
      title: 'Discard',
      runSteps: (device) => recordSnap(device, 5, 'Discard'),
      expectedProps: [{ sourceType: 'url' }],
    },
  ],
  snap_jumped_to: [
    {
      title: 'a timeline row',
      async runSteps() {
        await saveSnap()
        await pressButton('0:00, No note yet')
      },
      expectedProps: [{ sourceType: 'url', trigger: 'timeline' }],
    },
    {
      title: 'Jump to moment',
      async runSteps() {
        await saveSnap()
        await pressButton('Open note')
        await pressButton('Jump to moment')
      },
      expectedProps: [{ sourceType: 'url', trigger: 'note' }],
    },
  ],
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
}

describe.each(Object.keys(SCENARIOS) as EventName[])('%s', (name) => {
  it.each<Scenario<EventName>>(SCENARIOS[name])(
    'is recorded once for $title',
    async ({ runSteps, expectedProps }) => {
      const device = await createDeviceWithConsent()
      await renderPlayerScreen({ device })

      await runSteps?.(device)

      expect(readEventProps(device, name)).toEqual(expectedProps)
    }
  )
})
