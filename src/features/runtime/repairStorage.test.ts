import { createTestRuntime } from '../../../test/createTestRuntime'
import { readSnaps, seedProject, seedVoiceNote } from '../../../test/factories'
import { repairStorage } from './repairStorage'

const SEGMENT_PATHS = ['recordings/snap/1.m4a', 'recordings/snap/2.m4a']

type TestRuntime = Awaited<ReturnType<typeof createTestRuntime>>

const listFilePaths = ({ device }: TestRuntime) => [
  ...device.storage.files.keys(),
]

/** Stores two finished segments of 30 s for the snap id "snap". */
async function createRuntimeWithSegments() {
  const runtime = await createTestRuntime()
  for (const path of SEGMENT_PATHS)
    runtime.device.storage.files.set(path, {
      sizeBytes: 480_000,
      durationSec: 30,
    })
  return runtime
}

describe('recovery', () => {
  it.each<[string, string, (device: TestRuntime['device']) => unknown]>([
    [
      'the join',
      'diskFull',
      ({ services }) =>
        services.recorder.joinSegments.mockRejectedValue(new Error('ENOSPC')),
    ],
    [
      'each duration read',
      'writeFailed',
      ({ services }) =>
        services.recorder.getDurationSec.mockRejectedValue(new Error('EIO')),
    ],
    [
      'the row update',
      'diskFull',
      ({ storage }) => storage.database.failStatements(/^UPDATE snaps/),
    ],
    [
      'the row read',
      'writeFailed',
      ({ storage }) =>
        storage.database.failStatements(/^SELECT/, new Error('I/O error')),
    ],
  ])(
    'keeps the segments when %s fails, and reports %s',
    async (_, failure, injectFault) => {
      const runtime = await createRuntimeWithSegments()
      await seedProject(runtime, { snaps: [{ id: 'snap' }] })
      injectFault(runtime.device)

      const { recoveries } = await repairStorage(runtime)

      expect(recoveries).toEqual([{ failure }])
      expect(listFilePaths(runtime)).toEqual(SEGMENT_PATHS)
    }
  )

  it('replaces the voice note that was being recorded again', async () => {
    const runtime = await createRuntimeWithSegments()
    const voiceNote = seedVoiceNote(runtime.device, 5)
    await seedProject(runtime, { snaps: [{ id: 'snap', voiceNote }] })

    await repairStorage(runtime)

    const [snap] = await readSnaps(runtime.device)
    expect(snap!.voiceNote!.audioDurationSec).toBe(60)
    expect(listFilePaths(runtime)).toEqual([snap!.voiceNote!.audioPath])
  })

  it('removes segments that are already joined, without reporting them', async () => {
    const runtime = await createRuntimeWithSegments()
    const voiceNote = seedVoiceNote(runtime.device, 60)
    await seedProject(runtime, { snaps: [{ id: 'snap', voiceNote }] })

    const { recoveries } = await repairStorage(runtime)

    expect(recoveries).toEqual([])
    expect(listFilePaths(runtime)).toEqual([voiceNote.audioPath])
  })

  it('removes several segments that hold only a header', async () => {
    const runtime = await createTestRuntime()
    await seedProject(runtime, { snaps: [{ id: 'snap' }] })
    for (const path of SEGMENT_PATHS)
      runtime.device.storage.files.set(path, { sizeBytes: 44 })

    await repairStorage(runtime)

    expect(listFilePaths(runtime)).toEqual([])
  })

  it('removes the segments of a deleted snap', async () => {
    const runtime = await createRuntimeWithSegments()

    await repairStorage(runtime)

    expect(listFilePaths(runtime)).toEqual([])
  })
})

describe('clean-up', () => {
  it('removes unreferenced files from recordings/ only', async () => {
    const runtime = await createTestRuntime()
    for (const path of ['recordings/a.m4a', 'other/a.m4a', 'notes.db'])
      runtime.device.storage.files.set(path, { sizeBytes: 1 })

    await repairStorage(runtime)

    expect(listFilePaths(runtime)).toEqual(['other/a.m4a', 'notes.db'])
  })

  it('removes nothing after a failed database read', async () => {
    const runtime = await createTestRuntime()
    const { audioPath } = seedVoiceNote(runtime.device)
    runtime.device.storage.database.failStatements(/^SELECT/)

    await repairStorage(runtime)

    expect(listFilePaths(runtime)).toEqual([audioPath])
  })
})
