import type { FileSystem } from '@/services/storage'
import { listEntries, listTree } from '../../dev/fakes/filePaths'

/** A file without `durationSec` is not playable. */
export type FakeFile = {
  sizeBytes: number
  durationSec?: number
  hasVideo?: boolean
}

export function createFakeFileSystem(files: Map<string, FakeFile>) {
  return {
    getUri: jest.fn((path: string) => `file:///documents/${path}`),
    getSizeBytes: jest.fn(
      async (path: string) => files.get(path)?.sizeBytes ?? null
    ),
    getFreeBytes: jest.fn(async () => 64 * 1024 ** 3),
    listDirectory: jest.fn(async (directory: string) =>
      listEntries(files.keys(), directory)
    ),
    remove: jest.fn(async (path: string) => {
      for (const removedPath of listTree(files.keys(), path))
        files.delete(removedPath)
    }),
  } satisfies FileSystem
}
