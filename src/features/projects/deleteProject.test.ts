import { DiagnosticsController } from '@/features/diagnostics/DiagnosticsController'
import { createRuntime } from '@/features/runtime/runtime'
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/createTestDevice'
import { createTestRuntime } from '../../../test/createTestRuntime'
import { createPendingPromise, flushPromises } from '../../../test/diagnostics'
import { readSnaps, seedProject, seedVoiceNote } from '../../../test/factories'
import { DISK_FULL_ERROR } from '../../../test/fakes/database'
import { deleteProject } from './deleteProject'

const IMPORT_PATH = 'imports/lecture.mp4'
const LOADED_MEDIA = { durationSec: 600, hasVideo: true }
const STATEMENTS = [
  /^BEGIN/,
  /^SELECT audioPath/,
  /^DELETE FROM projects/,
  /^DELETE FROM importedFiles/,
  /^COMMIT/,
]
const FILE_INDEXES = [0, 1, 2]

/** Creates an imported project with two voice notes. */
async function createImportedProject() {
  const runtime = await createTestRuntime()
  const { device } = runtime
  const project = await seedProject(device, {
    sourceType: 'file',
    sourceKey: IMPORT_PATH,
    snaps: [
      { id: 'first', voiceNote: seedVoiceNote(device) },
      { id: 'second', voiceNote: seedVoiceNote(device) },
    ],
  })
  device.storage.files.set(IMPORT_PATH, { sizeBytes: 1000 })
  await device.repository.importedFiles.insert(
    {
      id: 'lecture',
      originalName: 'Lecture.mp4',
      localPath: IMPORT_PATH,
      mimeType: 'video/mp4',
      sizeBytes: 1000,
      importedAt: project.createdAt,
    },
    project
  )
  return { runtime, device, project }
}

async function readStorage(device: TestDevice) {
  return {
    projects: await device.repository.projects.listLibraryPage(0),
    snaps: await readSnaps(device),
    referencedPaths: [
      ...(await device.repository.snaps.listAudioPaths()),
      ...(await device.repository.importedFiles.listPaths()),
    ],
    filePaths: [...device.storage.files.keys()],
  }
}

const NO_ROWS = { projects: [], snaps: [], referencedPaths: [] }
const EMPTY_STORAGE = { ...NO_ROWS, filePaths: [] }

async function relaunchRuntime({ storage }: TestDevice) {
  const { services } = await createTestDevice(storage)
  await createRuntime(services, new DiagnosticsController(services))
}

/** Replaces the removal of the file at `fileIndex` with `removeFile`, and returns that file's path. */
function stubRemoval(
  { services, storage }: TestDevice,
  fileIndex: number,
  removeFile: () => Promise<void>
) {
  const stubbedPath = [...storage.files.keys()][fileIndex]
  services.fileSystem.remove.mockImplementation(async (path) => {
    if (path === stubbedPath) await removeFile()
    storage.files.delete(path)
  })
  return stubbedPath
}

it('removes the project, its snaps, its recordings and its imported file', async () => {
  const { runtime, device, project } = await createImportedProject()

  await deleteProject(runtime, project)

  expect(await readStorage(device)).toEqual(EMPTY_STORAGE)
})

it('keeps the rows and files of another project', async () => {
  const { runtime, device } = await createImportedProject()
  const expectedStorage = await readStorage(device)
  const project = await seedProject(device, {
    snaps: [{ voiceNote: seedVoiceNote(device) }],
  })

  await deleteProject(runtime, project)

  expect(await readStorage(device)).toEqual(expectedStorage)
})

describe('deletes nothing', () => {
  it.each(STATEMENTS)('when %s fails', async (statement) => {
    const { runtime, device, project } = await createImportedProject()
    const expectedStorage = await readStorage(device)
    device.storage.database.failStatements(statement)

    await expect(deleteProject(runtime, project)).rejects.toBe(DISK_FULL_ERROR)

    device.storage.database.clearFailure()
    expect(await readStorage(device)).toEqual(expectedStorage)
  })

  it.each(STATEMENTS)('when the process is killed at %s', async (statement) => {
    const { runtime, device, project } = await createImportedProject()
    const { database } = device.storage
    const expectedStorage = await readStorage(device)
    const execute = jest
      .spyOn(database, 'execute')
      .mockImplementation(async (sql, params) =>
        statement.test(sql)
          ? createPendingPromise()
          : database.executeSync(sql, params)
      )

    void deleteProject(runtime, project)
    await flushPromises()
    // SQLite discards the open transaction of a killed process. The savepoint opens one if none has begun.
    database.executeSync('SAVEPOINT killed')
    database.executeSync('ROLLBACK')
    execute.mockRestore()
    await relaunchRuntime(device)

    expect(await readStorage(device)).toEqual(expectedStorage)
  })
})

describe('leaves only unreferenced files, which the next launch removes,', () => {
  it.each(FILE_INDEXES)('when removing file %i fails', async (fileIndex) => {
    const { runtime, device, project } = await createImportedProject()
    const failedPath = stubRemoval(device, fileIndex, () =>
      Promise.reject(new Error('EIO'))
    )

    await deleteProject(runtime, project)
    expect(await readStorage(device)).toEqual({
      ...NO_ROWS,
      filePaths: [failedPath],
    })

    await relaunchRuntime(device)
    expect(await readStorage(device)).toEqual(EMPTY_STORAGE)
  })

  it.each(FILE_INDEXES)(
    'when the process is killed at file %i',
    async (fileIndex) => {
      const { runtime, device, project } = await createImportedProject()
      const pendingPath = stubRemoval(device, fileIndex, createPendingPromise)

      void deleteProject(runtime, project)
      await flushPromises()
      expect(await readStorage(device)).toEqual({
        ...NO_ROWS,
        filePaths: expect.arrayContaining([pendingPath]),
      })

      await relaunchRuntime(device)
      expect(await readStorage(device)).toEqual(EMPTY_STORAGE)
    }
  )

  it('when a snap has unjoined segments', async () => {
    const { runtime, device, project } = await createImportedProject()
    device.storage.files.set('recordings/first/0.m4a', {
      sizeBytes: 1000,
      durationSec: 30,
    })

    await deleteProject(runtime, project)
    await relaunchRuntime(device)

    expect(await readStorage(device)).toEqual(EMPTY_STORAGE)
  })
})

it('does not recreate a project whose media loads during the deletion', async () => {
  const { runtime, device, project } = await createImportedProject()
  await runtime.playback.open(project)

  const deletion = deleteProject(runtime, project)
  runtime.playback.viewEvents.onLoad(LOADED_MEDIA)
  await deletion
  await flushPromises()

  expect(await readStorage(device)).toEqual(EMPTY_STORAGE)
})

it('keeps playing the media of another project', async () => {
  const { runtime, device, project } = await createImportedProject()
  await runtime.playback.open(await seedProject(device))
  runtime.playback.viewEvents.onLoad(LOADED_MEDIA)
  await flushPromises()

  await deleteProject(runtime, project)

  expect(runtime.playback.store.getState().transport).toBe('playing')
})
