import type { DirectoryEntry } from '@/services/storage'

/** Returns the members of `filePaths` that are `path` or inside it. */
export function listTree(filePaths: Iterable<string>, path: string): string[] {
  return [...filePaths].filter((filePath) =>
    `${filePath}/`.startsWith(`${path}/`)
  )
}

/** Lists `directory` in a file system where a directory exists only as a prefix of `filePaths`. */
export function listEntries(
  filePaths: Iterable<string>,
  directory: string
): DirectoryEntry[] {
  const descendants = listTree(filePaths, directory)
  const names = descendants.map(
    (path) => path.slice(directory.length + 1).split('/')[0]!
  )
  return [...new Set(names)].map((name) => ({
    name,
    isDirectory: !descendants.includes(`${directory}/${name}`),
  }))
}
