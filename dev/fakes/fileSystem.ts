import type { FileSystem } from '@/services/storage'
import { listEntries, listTree } from './filePaths'
import type { FileStore } from './fileStore'

export function createFileSystem({ files, removeFile }: FileStore): FileSystem {
  return {
    // The server answers a missing file's URI with 404, so the players report it as not found.
    getUri: (path) => files.get(path)?.objectUrl ?? `/missing/${path}`,

    getSizeBytes: async (path) => files.get(path)?.blob.size ?? null,

    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate()
      return quota - usage
    },

    listDirectory: async (directory) => listEntries(files.keys(), directory),

    async remove(path) {
      await Promise.all(listTree(files.keys(), path).map(removeFile))
    },
  }
}
