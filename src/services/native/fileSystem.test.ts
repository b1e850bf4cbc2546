import RNFS from 'react-native-fs'
import { createParentDirectory, fileSystem } from './fileSystem'

jest.mock('react-native-fs', () => {
  const existingPaths = ['/documents/recordings', '/documents/recordings/a.m4a']
  const rejectIfMissing = (result?: unknown) =>
    jest.fn(async (path: string) => {
      if (!existingPaths.includes(path)) throw new Error('File does not exist')
      return result
    })
  return {
    DocumentDirectoryPath: '/documents',
    exists: async (path: string) => existingPaths.includes(path),
    getFSInfo: async () => ({ totalSpace: 64e9, freeSpace: 5e9 }),
    mkdir: jest.fn(async () => undefined),
    stat: rejectIfMissing({ size: 3e9 }),
    readDir: rejectIfMissing([
      { name: 'a.m4a', isDirectory: () => false },
      { name: 'b', isDirectory: () => true },
    ]),
    unlink: rejectIfMissing(),
  }
})

beforeEach(() => jest.clearAllMocks())

it('returns a file URI inside the document directory', () => {
  expect(fileSystem.getUri('recordings/a.m4a')).toBe(
    'file:///documents/recordings/a.m4a'
  )
})

it('reads the size of a file', async () => {
  expect(await fileSystem.getSizeBytes('recordings/a.m4a')).toBe(3e9)
})

it('reports a null size for a missing file', async () => {
  expect(await fileSystem.getSizeBytes('missing.m4a')).toBeNull()
})

it('reads the free space', async () => {
  expect(await fileSystem.getFreeBytes()).toBe(5e9)
})

it('lists files and directories', async () => {
  expect(await fileSystem.listDirectory('recordings')).toEqual([
    { name: 'a.m4a', isDirectory: false },
    { name: 'b', isDirectory: true },
  ])
})

it('lists a missing directory as empty', async () => {
  expect(await fileSystem.listDirectory('missing')).toEqual([])
})

it('removes an existing path', async () => {
  await fileSystem.remove('recordings')

  expect(RNFS.unlink).toHaveBeenCalledWith('/documents/recordings')
})

it('resolves when the path to remove is missing', async () => {
  await expect(fileSystem.remove('missing')).resolves.toBeUndefined()
})

it('creates the parent directory of a path', async () => {
  await createParentDirectory('imports/a.mp3')

  expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/imports')
})
