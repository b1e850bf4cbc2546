const CACHE_NAME = 'documents'

type StoredFile = { blob: Blob; objectUrl: string }

/** The preview's document directory. A directory exists only as a prefix of file paths. */
export type FileStore = {
  files: ReadonlyMap<string, StoredFile>
  writeFile(path: string, blob: Blob): Promise<void>
  removeFile(path: string): Promise<void>
}

export function createMemoryFileStore(): FileStore {
  const files = new Map<string, StoredFile>()

  function revokeObjectUrl(path: string): void {
    const file = files.get(path)
    if (file) URL.revokeObjectURL(file.objectUrl)
  }

  return {
    files,
    async writeFile(path, blob) {
      revokeObjectUrl(path)
      files.set(path, { blob, objectUrl: URL.createObjectURL(blob) })
    },
    async removeFile(path) {
      revokeObjectUrl(path)
      files.delete(path)
    },
  }
}

function getCacheKey(path: string): string {
  return `/?${new URLSearchParams({ path })}`
}

/** Persists files in Cache Storage and mirrors them in memory, because `FileSystem.getUri` is synchronous. */
export async function openCacheFileStore(): Promise<FileStore> {
  const cache = await caches.open(CACHE_NAME)
  const memoryStore = createMemoryFileStore()

  for (const request of await cache.keys()) {
    const path = new URL(request.url).searchParams.get('path')
    const response = await cache.match(request)
    if (path && response)
      await memoryStore.writeFile(path, await response.blob())
  }

  return {
    files: memoryStore.files,
    async writeFile(path, blob) {
      await cache.put(getCacheKey(path), new Response(blob))
      await memoryStore.writeFile(path, blob)
    },
    async removeFile(path) {
      await cache.delete(getCacheKey(path))
      await memoryStore.removeFile(path)
    },
  }
}
