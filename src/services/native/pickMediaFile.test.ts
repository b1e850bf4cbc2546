import { pick, releaseSecureAccess } from '@react-native-documents/picker'
import { Platform } from 'react-native'
import RNFS from 'react-native-fs'
import { pickMediaFile } from './pickMediaFile'

// The mocks omit `keepLocalCopy`, which moves the original on iOS, and `readFile`, so a call to either fails.
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
}))
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  copyFile: jest.fn(),
}))

const FILE_URI = 'file:///shared/Caf%C3%A9%20%231%20%5B50%25%5D.MP3'
const CONTENT_URI = 'content://downloads/document/primary%3ACaf%C3%A9%20%231'

async function pickFile(response: object = {}) {
  const defaults = { uri: FILE_URI, name: null, size: null, type: null }
  jest.mocked(pick).mockResolvedValue([{ ...defaults, ...response }] as never)
  return (await pickMediaFile())!
}

beforeEach(() => jest.clearAllMocks())

it('opens the original, filtered by UTType on iOS and by MIME type on Android', async () => {
  await pickFile()

  expect(pick).toHaveBeenCalledWith({
    mode: 'open',
    type:
      Platform.OS === 'ios'
        ? ['public.mp3', 'public.mpeg-4']
        : ['audio/mpeg', 'video/mp4'],
  })
})

it('returns the metadata of the file', async () => {
  expect(
    await pickFile({ name: 'Café #1 [50%].MP3', size: 3e9, type: 'audio/mp3' })
  ).toMatchObject({
    name: 'Café #1 [50%].MP3',
    sizeBytes: 3e9,
    mimeType: 'audio/mp3',
  })
})

it.each([null, 0, -1])('reports a size of %s as unknown', async (size) => {
  expect((await pickFile({ size })).sizeBytes).toBeNull()
})

it('resolves with null when the picker is cancelled', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' })

  expect(await pickMediaFile()).toBeNull()
})

it('rejects with any other picker error', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' }
  jest.mocked(pick).mockRejectedValue(error)

  await expect(pickMediaFile()).rejects.toBe(error)
})

it.each([
  [
    'the decoded path of a file URI',
    FILE_URI,
    'file:///shared/Café #1 [50%].MP3',
  ],
  ['a content URI that stays encoded', CONTENT_URI, CONTENT_URI],
])('copies from %s', async (_, uri, expectedSource) => {
  const file = await pickFile({ uri })

  await file.copyTo('imports/a.mp3')

  expect(RNFS.copyFile).toHaveBeenCalledWith(
    expectedSource,
    '/documents/imports/a.mp3'
  )
})

it('creates the directory of the copy', async () => {
  const file = await pickFile()

  await file.copyTo('imports/a.mp3')

  expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/imports')
})

it('releases access with the URI that the picker returned', async () => {
  const file = await pickFile()

  await file.release()

  expect(releaseSecureAccess).toHaveBeenCalledWith([FILE_URI])
})
