import type { FileSystem } from '@/services/storage'
import type { FileStore } from './fileStore'

export function createFileSystem({ files, removeFile }: FileStore): FileSystem {
  function listDescendants(directory: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`))
  }

  return {
    // The server answers a missing file's URI with 404, so the players report it as not found.
    getUri: (path) => files.get(path)?.objectUrl ?? `/missing/${path}`,

    getSizeBytes: async (path) => files.get(path)?.blob.size ?? null,

    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate()
      return quota - usage
    },

    async listDirectory(directory) {
      const names = listDescendants(directory).map(
        (path) => path.slice(directory.length + 1).split('/')[0]!
      )
      return [...new Set(names)].map((name) => ({
        name,
        isDirectory: !files.has(`${directory}/${name}`),
      }))
    },

    async remove(path) {
      await Promise.all([path, ...listDescendants(path)].map(removeFile))
    },
  }
}
