import type { PickedFile } from '@/services/filePicker'
import type { FakeFile } from './fileSystem'

export type PickedFileOptions = Partial<
  Pick<PickedFile, 'name' | 'sizeBytes' | 'mimeType'>
> & {
  /** What `copyTo` writes. Defaults to a playable file of the declared size. */
  content?: FakeFile
}

const DEFAULT_SIZE_BYTES = 20 * 1024 ** 2

/** Creates a result for `pickMediaFile` that copies itself into the device's files. */
export function createPickedFile(
  device: { storage: { files: Map<string, FakeFile> } },
  {
    name = 'Café #1 [50%].MP3',
    sizeBytes = DEFAULT_SIZE_BYTES,
    mimeType = 'audio/mpeg',
    content = { sizeBytes: sizeBytes ?? DEFAULT_SIZE_BYTES, durationSec: 600 },
  }: PickedFileOptions = {}
) {
  return {
    name,
    sizeBytes,
    mimeType,
    copyTo: jest.fn(async (path: string) => {
      device.storage.files.set(path, content)
    }),
    release: jest.fn(async () => {}),
  } satisfies PickedFile
}
