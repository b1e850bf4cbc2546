import { repairStorage } from '@/features/runtime/repairStorage'
import { createTestRuntime } from '../../../test/createTestRuntime'
import {
  createPickedFile,
  type PickedFileOptions,
} from '../../../test/fakes/pickedFile'
import { FREE_SPACE_MARGIN_BYTES, type ImportFailure } from './importRules'

const SIZE_BYTES = 20 * 1024 ** 2
const LIMIT_BYTES = 2 * 1024 ** 3
const EMPTY_STORAGE = { paths: [], projects: [], importedFiles: [] }

async function prepareImport(options?: PickedFileOptions) {
  const runtime = await createTestRuntime()
  const { device, imports } = runtime
  const { database, files } = device.storage
  const file = createPickedFile(device, options)
  device.services.pickMediaFile.mockResolvedValue(file)
  // Answers in place of `MediaProbe`.
  imports.store.subscribe(({ job, onProbeResult }) => {
    if (!job || !onProbeResult) return
    const { durationSec, hasVideo = false } = files.get(job.project.sourceKey)!
    onProbeResult(durationSec ? { durationSec, hasVideo } : null)
  })

  return {
    ...runtime,
    file,
    getFailure: () => imports.store.getState().failure,
    readStorage: () => ({
      paths: [...files.keys()],
      projects: database.executeSync('SELECT * FROM projects'),
      importedFiles: database.executeSync('SELECT * FROM importedFiles'),
    }),
  }
}

describe('an accepted file', () => {
  it('is stored as <uuid>.<extension>, with its original name in the rows', async () => {
    const { imports, readStorage } = await prepareImport({
      name: 'Café #1 [50%].MP3',
    })

    await imports.importFile()

    const { paths, projects, importedFiles } = readStorage()
    expect(paths).toEqual([
      expect.stringMatching(/^imports\/[\da-f-]{36}\.mp3$/),
    ])
    expect(projects).toMatchObject([
      { sourceType: 'file', sourceKey: paths[0], title: 'Café #1 [50%]' },
    ])
    expect(importedFiles).toMatchObject([
      { localPath: paths[0], originalName: 'Café #1 [50%].MP3' },
    ])
  })

  it.each([
    [null, 'audio/mpeg', '.mp3', 'Imported file'],
    [null, 'video/mp4', '.mp4', 'Imported file'],
    ['talk.mp4', null, '.mp4', 'talk'],
    ['talk', 'audio/mp3', '.mp3', 'talk'],
    ['talk.mp3', 'application/octet-stream', '.mp3', 'talk'],
  ])(
    'with name %s and type %s is stored as %s and titled "%s"',
    async (name, mimeType, extension, title) => {
      const { imports } = await prepareImport({ name, mimeType })

      expect(await imports.importFile()).toMatchObject({
        sourceKey: expect.stringContaining(extension),
        title,
      })
    }
  )

  it.each<[string, PickedFileOptions, number]>([
    ['a null size', { sizeBytes: null }, SIZE_BYTES],
    ['exactly 2 GB', { sizeBytes: LIMIT_BYTES }, LIMIT_BYTES],
  ])(
    'of %s is stored with the size of its copy',
    async (_, options, sizeBytes) => {
      const { imports, readStorage } = await prepareImport(options)

      await imports.importFile()

      expect(readStorage().importedFiles).toMatchObject([{ sizeBytes }])
    }
  )

  it('has the duration and media kind that the player reports', async () => {
    const { imports } = await prepareImport({
      name: 'talk.mp4',
      content: { sizeBytes: SIZE_BYTES, durationSec: 90, hasVideo: false },
    })

    expect(await imports.importFile()).toMatchObject({
      durationSec: 90,
      mediaKind: 'audio',
    })
  })
})

describe('a refusal before the copy', () => {
  it.each<[ImportFailure, PickedFileOptions]>([
    ['wrongType', { name: 'report.pdf', mimeType: 'application/pdf' }],
    ['wrongType', { name: 'list.m3u', mimeType: 'audio/mpegurl' }],
    ['empty', { sizeBytes: 0 }],
    ['tooLarge', { sizeBytes: LIMIT_BYTES + 1 }],
    ['copyFailed', { name: null, sizeBytes: null, mimeType: null }],
  ])('reports %s for %j', async (failure, options) => {
    const { imports, file, getFailure, readStorage } =
      await prepareImport(options)

    await imports.importFile()

    expect(getFailure()).toBe(failure)
    expect(file.copyTo).not.toHaveBeenCalled()
    expect(readStorage()).toEqual(EMPTY_STORAGE)
  })

  it('reports diskFull when the file and the margin exceed the free space', async () => {
    const { imports, device, file, getFailure, readStorage } =
      await prepareImport()
    device.services.fileSystem.getFreeBytes.mockResolvedValue(
      SIZE_BYTES + FREE_SPACE_MARGIN_BYTES - 1
    )

    await imports.importFile()

    expect(getFailure()).toBe('diskFull')
    expect(file.copyTo).not.toHaveBeenCalled()
    expect(readStorage()).toEqual(EMPTY_STORAGE)
  })
})

describe('a refusal after the copy has started leaves no file and no row', () => {
  it.each<[ImportFailure, PickedFileOptions]>([
    ['empty', { sizeBytes: null, content: { sizeBytes: 0 } }],
    ['tooLarge', { sizeBytes: null, content: { sizeBytes: LIMIT_BYTES + 1 } }],
    [
      'copyFailed',
      { sizeBytes: 100, content: { sizeBytes: 50, durationSec: 5 } },
    ],
    ['unplayable', { content: { sizeBytes: SIZE_BYTES } }],
  ])('reports %s for %j', async (failure, options) => {
    const { imports, getFailure, readStorage } = await prepareImport(options)

    await imports.importFile()

    expect(getFailure()).toBe(failure)
    expect(readStorage()).toEqual(EMPTY_STORAGE)
  })

  it.each([
    ['copyFailed', 'read failed: EIO (I/O error)'],
    ['diskFull', 'write failed: ENOSPC (No space left on device)'],
  ])(
    'reports %s when the copy fails halfway with "%s"',
    async (failure, message) => {
      const { imports, device, file, getFailure, readStorage } =
        await prepareImport()
      file.copyTo.mockImplementation(async (path) => {
        device.storage.files.set(path, { sizeBytes: SIZE_BYTES / 2 })
        throw new Error(message)
      })

      await imports.importFile()

      expect(getFailure()).toBe(failure)
      expect(readStorage()).toEqual(EMPTY_STORAGE)
    }
  )

  it('reports writeFailed when the project cannot be inserted', async () => {
    const { imports, device, getFailure, readStorage } = await prepareImport()
    device.storage.database.failStatements(
      /INSERT INTO projects/,
      new Error('disk I/O error')
    )

    await imports.importFile()

    expect(getFailure()).toBe('writeFailed')
    expect(readStorage()).toEqual(EMPTY_STORAGE)
  })
})

it.each<[string, PickedFileOptions]>([
  ['an accepted', {}],
  ['a refused', { sizeBytes: 0 }],
])('releases access to %s original', async (_, options) => {
  const { imports, file } = await prepareImport(options)

  await imports.importFile()

  expect(file.release).toHaveBeenCalledTimes(1)
})

it('imports again after the picker has failed', async () => {
  const { imports, device } = await prepareImport()
  device.services.pickMediaFile.mockRejectedValueOnce(
    new Error('NULL_PRESENTER')
  )
  await imports.importFile()

  expect(await imports.importFile()).toMatchObject({ sourceType: 'file' })
})

it('removes only the partial copy of a terminated process at launch', async () => {
  const runtime = await prepareImport()
  const project = await runtime.imports.importFile()
  runtime.device.storage.files.set('imports/partial.mp4', { sizeBytes: 1024 })

  await repairStorage(runtime)

  expect(runtime.readStorage().paths).toEqual([project!.sourceKey])
})
