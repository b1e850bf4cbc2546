import { open } from '@op-engineering/op-sqlite'
import RNFS from 'react-native-fs'
import { diagnosticsStorage } from './diagnosticsStorage'

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }))
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async () => true,
  mkdir: jest.fn(async () => undefined),
  unlink: jest.fn(async () => undefined),
}))

beforeEach(() => jest.clearAllMocks())

it('opens the queue in its own directory', async () => {
  await diagnosticsStorage.openDatabase()

  expect(open).toHaveBeenCalledWith({
    name: 'queue.sqlite',
    location: '/documents/diagnostics',
  })
})

it('excludes the directory from iOS backups', async () => {
  await diagnosticsStorage.openDatabase()

  expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/diagnostics', {
    NSURLIsExcludedFromBackupKey: true,
  })
})

it('creates no queue when the directory cannot be excluded', async () => {
  const error = new Error('The file couldn’t be saved')
  jest.mocked(RNFS.mkdir).mockRejectedValueOnce(error)

  await expect(diagnosticsStorage.openDatabase()).rejects.toBe(error)

  expect(open).not.toHaveBeenCalled()
})

it('deletes the whole directory', async () => {
  await diagnosticsStorage.deleteDatabase()

  expect(RNFS.unlink).toHaveBeenCalledWith('/documents/diagnostics')
})
