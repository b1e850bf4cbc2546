import type { PickedFile } from '@/services/filePicker'

export const IMPORTS_DIRECTORY = 'imports'
const MAX_SIZE_BYTES = 2 * 1024 ** 3
/** Android counts reserved blocks as free, and notes still need space after an import. */
export const FREE_SPACE_MARGIN_BYTES = 200 * 1024 ** 2

const FORMATS = [
  {
    extension: 'mp3',
    mimeType: 'audio/mpeg',
    mimePattern: /^audio\/(x-)?(mpeg-?3?|mp3)\b/i,
    mediaKind: 'audio',
  },
  {
    extension: 'mp4',
    mimeType: 'video/mp4',
    mimePattern: /^video\/mp4\b/i,
    mediaKind: 'video',
  },
] as const
type ImportFormat = (typeof FORMATS)[number]

export const IMPORT_FAILURES = [
  'wrongType',
  'empty',
  'tooLarge',
  'diskFull',
  'copyFailed',
  'unplayable',
  'writeFailed',
] as const
export type ImportFailure = (typeof IMPORT_FAILURES)[number]

/** The extension takes precedence, because providers often report a generic type. */
export function findFormat({
  name,
  mimeType,
}: PickedFile): ImportFormat | undefined {
  const lowercaseName = (name ?? '').trim().toLowerCase()
  return (
    FORMATS.find(({ extension }) => lowercaseName.endsWith(`.${extension}`)) ??
    FORMATS.find(({ mimePattern }) => mimePattern.test(mimeType ?? ''))
  )
}

export function getSizeFailure(sizeBytes: number | null): ImportFailure | null {
  if (sizeBytes === 0) return 'empty'
  return sizeBytes !== null && sizeBytes > MAX_SIZE_BYTES ? 'tooLarge' : null
}
