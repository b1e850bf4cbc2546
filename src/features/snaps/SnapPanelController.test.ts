import fc from 'fast-check'
import { repairStorage } from '@/features/runtime/repairStorage'
import { createTestRuntime } from '../../../test/createTestRuntime'
import {
  buildProject,
  buildSnapTarget,
  readSnaps,
} from '../../../test/factories'
import type { SnapEditor } from './SnapEditor'

type TestRuntime = Awaited<ReturnType<typeof createTestRuntime>>

const getEditor = ({ snapPanel }: TestRuntime) =>
  snapPanel.store.getState().editor

const ACTIONS = {
  record: ({ snapPanel }) => snapPanel.startRecording(),
  stop: (runtime) => getEditor(runtime)?.recording.stop(),
  save: ({ snapPanel }) => snapPanel.save(),
  discard: ({ snapPanel }) => snapPanel.discard(),
  close: ({ snapPanel }) => snapPanel.close(),
  interrupt: ({ device }) =>
    device.services.audioSession.emitInterruption({ phase: 'began' }),
} satisfies Record<string, (runtime: TestRuntime) => unknown>

type ActionName = keyof typeof ACTIONS
type Step = { actionName: ActionName; waitMs: number; audioSec: number }
type CallOutcome = { delayMs: number; isFailure: boolean }

const stepsArbitrary = fc.array<Step>(
  fc.record({
    actionName: fc.constantFrom<ActionName>(
      'record',
      'record',
      ...(Object.keys(ACTIONS) as ActionName[])
    ),
    waitMs: fc.constantFrom(0, 10, 100, 2000),
    audioSec: fc.constantFrom(0, 5, 70),
  }),
  { maxLength: 20, size: 'max' }
)

const outcomesArbitrary = fc.array<CallOutcome>(
  fc.record({
    delayMs: fc.constantFrom(0, 5, 50),
    isFailure: fc.oneof(
      { arbitrary: fc.constant(false), weight: 11 },
      { arbitrary: fc.constant(true), weight: 1 }
    ),
  }),
  { maxLength: 150, size: 'max' }
)

/** Each native or database call consumes one of `outcomes`. Later calls succeed at once. */
function injectFaults({ device }: TestRuntime, outcomes: CallOutcome[]) {
  const { audioSession, fileSystem, microphonePermission, recorder } =
    device.services
  const { database } = device.storage
  const error = new Error('Injected failure')

  async function consumeOutcome() {
    const outcome = outcomes.shift()
    if (outcome)
      await new Promise<void>((resolve) => setTimeout(resolve, outcome.delayMs))
    return { isFailure: outcome?.isFailure ?? false }
  }

  const nativeCalls: jest.Mock[] = [
    audioSession.activate,
    audioSession.deactivate,
    fileSystem.listDirectory,
    fileSystem.remove,
    microphonePermission.request,
    recorder.start,
    recorder.stop,
    recorder.joinSegments,
    recorder.getDurationSec,
  ]
  for (const nativeCall of nativeCalls) {
    const runCall = nativeCall.getMockImplementation()!
    nativeCall.mockImplementation(async (...args) => {
      const { isFailure } = await consumeOutcome()
      if (!isFailure) return runCall(...args)
      // A rejected `stop` still releases the microphone.
      if (nativeCall === recorder.stop) await runCall()
      throw error
    })
  }

  database.execute = async (sql, params) => {
    const { isFailure } = await consumeOutcome()
    // SQLite rejects ROLLBACK only when the transaction has already ended.
    if (isFailure && sql !== 'ROLLBACK') throw error
    return database.executeSync(sql, params)
  }
}

/** Runs `steps` without awaiting them, opening a snap whenever the panel is closed. Then it saves without faults. */
async function runScenario(steps: Step[], outcomes: CallOutcome[]) {
  const runtime = await createTestRuntime()
  const pendingOutcomes = [...outcomes]
  const editors: SnapEditor[] = []
  injectFaults(runtime, pendingOutcomes)
  runtime.snapPanel.store.subscribe(
    ({ editor }) => editor && editors.push(editor)
  )

  for (const { actionName, waitMs, audioSec } of steps) {
    void runtime.snapPanel.createSnap(
      buildSnapTarget({
        project: buildProject(),
        positionSec: 83,
      })
    )
    await jest.advanceTimersByTimeAsync(0)
    void ACTIONS[actionName](runtime)
    await jest.advanceTimersByTimeAsync(waitMs)
    runtime.device.services.recorder.emitAudio(audioSec)
  }
  await jest.runAllTimersAsync()
  pendingOutcomes.length = 0
  await runtime.snapPanel.save()
  await runtime.snapPanel.close()
  return { runtime, editors }
}

function assertProperty(
  checkResult: (
    result: Awaited<ReturnType<typeof runScenario>>
  ) => Promise<void>
) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, outcomesArbitrary, (steps, outcomes) =>
      runScenario(steps, outcomes).then(checkResult)
    ),
    { seed: 20_260_101, numRuns: 100 }
  )
}

describe('after any order of actions with slow and failing calls', () => {
  it('the panel closes and the microphone is released', () =>
    assertProperty(async ({ runtime }) => {
      expect(getEditor(runtime)).toBeNull()
      expect(runtime.device.services.recorder.isRecording()).toBe(false)
      expect(runtime.audioFocus.isHeldBy('recording')).toBe(false)
      expect(runtime.voiceRecorder.store.getState().isMicrophoneOpen).toBe(
        false
      )
    }))

  it('each snap that was not discarded is stored, with a voice note if it received audio', () =>
    assertProperty(async ({ runtime, editors }) => {
      const { recorder } = runtime.device.services
      // A panel that closed with unjoined segments leaves them to the next launch.
      await repairStorage(runtime)

      const snaps = await readSnaps(runtime.device)
      expect(
        snaps.map(({ id, voiceNote }) => [id, voiceNote !== null])
      ).toEqual(
        editors
          .filter((editor) => !editor.isDeleted)
          .map(({ snap }) => [
            snap.id,
            recorder.hasRecordedInto(`recordings/${snap.id}`),
          ])
      )
    }))

  it('saved audio is referenced exactly once, and all other audio is gone', () =>
    assertProperty(async ({ runtime, editors }) => {
      const { services, storage } = runtime.device
      const removals = await Promise.allSettled(
        services.fileSystem.remove.mock.results.map(({ value }) => value)
      )
      const needsRepair =
        removals.some(({ status }) => status === 'rejected') ||
        editors.some(({ recording }) => recording.status === 'unjoined')
      if (needsRepair) await repairStorage(runtime)

      const snaps = await readSnaps(runtime.device)
      const referencedPaths = snaps.flatMap(
        ({ voiceNote }) => voiceNote?.audioPath ?? []
      )
      expect([...storage.files.keys()].sort()).toEqual(referencedPaths.sort())
    }))
})
