import { enterText, openRecordingPanel, pressButton } from '../renderApp'
import { pressAndConfirm } from './pressAndConfirm'
import { recordSnap } from './recording'
import type { ScenariosByEvent } from './scenario'

export async function saveSnap() {
  await openRecordingPanel()
  await pressButton('Save')
}

export const SNAP_SCENARIOS = {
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
  snap_deleted: [
    {
      title: 'a confirmed deletion',
      async runSteps() {
        await saveSnap()
        await pressButton('Open note')
        await pressAndConfirm('Delete')
      },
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
} satisfies Partial<ScenariosByEvent>
