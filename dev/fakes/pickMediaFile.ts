import type { PickedFile } from '@/services/filePicker'
import type { FileStore } from './fileStore'

export async function pickMediaFile(
  fileStore: FileStore
): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'audio/mpeg,video/mp4',
  })
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve
    input.click()
  })

  const file = input.files?.[0]
  if (!file) return null
  return {
    name: file.name,
    sizeBytes: file.size,
    mimeType: file.type || null,
    copyTo: (path) => fileStore.writeFile(path, file),
    release: async () => {},
  }
}
