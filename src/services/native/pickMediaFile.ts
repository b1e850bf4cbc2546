import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker'
import { Platform } from 'react-native'
import RNFS from 'react-native-fs'
import type { PickedFile } from '../filePicker'
import { createParentDirectory, getAbsolutePath } from './fileSystem'

/** iOS filters by UTType and discards MIME types. */
const FILE_TYPES = Platform.select({
  ios: ['public.mp3', 'public.mpeg-4'],
  default: ['audio/mpeg', 'video/mp4'],
})

export async function pickMediaFile(): Promise<PickedFile | null> {
  try {
    // In the default `import` mode, iOS copies the file before its size can be checked.
    const [{ uri, name, size, type }] = await pick({
      mode: 'open',
      type: FILE_TYPES,
    })
    return {
      name,
      // Some Android providers report an unknown size as 0 or -1.
      sizeBytes: size !== null && size > 0 ? size : null,
      mimeType: type,
      // `keepLocalCopy` must not replace this: after `open`, iOS moves the user's original.
      async copyTo(path) {
        await createParentDirectory(path)
        // react-native-fs does not decode a file URI, and a content URI must stay encoded.
        const source = uri.startsWith('file:') ? decodeURIComponent(uri) : uri
        await RNFS.copyFile(source, getAbsolutePath(path))
      },
      async release() {
        await releaseSecureAccess([uri])
      },
    }
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return null
    throw error
  }
}
