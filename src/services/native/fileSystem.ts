import RNFS from 'react-native-fs'
import type { FileSystem } from '../storage'

export function getAbsolutePath(path: string): string {
  return `${RNFS.DocumentDirectoryPath}/${path}`
}

export function createParentDirectory(path: string): Promise<void> {
  const absolutePath = getAbsolutePath(path)
  return RNFS.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')))
}

// The error code for a missing path differs by call and by platform, so each method calls `exists` first.
export const fileSystem: FileSystem = {
  // Not percent-encoded, because the voice note player does not decode its source.
  getUri: (path) => `file://${getAbsolutePath(path)}`,

  async getSizeBytes(path) {
    const absolutePath = getAbsolutePath(path)
    if (!(await RNFS.exists(absolutePath))) return null
    const { size } = await RNFS.stat(absolutePath)
    return size
  },

  async getFreeBytes() {
    const { freeSpace } = await RNFS.getFSInfo()
    return freeSpace
  },

  async listDirectory(path) {
    const absolutePath = getAbsolutePath(path)
    if (!(await RNFS.exists(absolutePath))) return []
    const items = await RNFS.readDir(absolutePath)
    return items.map((item) => ({
      name: item.name,
      isDirectory: item.isDirectory(),
    }))
  },

  async remove(path) {
    const absolutePath = getAbsolutePath(path)
    if (await RNFS.exists(absolutePath)) await RNFS.unlink(absolutePath)
  },
}
