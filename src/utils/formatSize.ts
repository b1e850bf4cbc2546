import { t } from '@/i18n'

const MEGABYTE = 1024 ** 2
const GIGABYTE = 1024 ** 3

/** Converts `sizeBytes` to the unit in which `totalBytes` is shown, with one decimal below 10. */
function convertSize(sizeBytes: number, totalBytes = sizeBytes): number {
  const value = sizeBytes / (totalBytes < GIGABYTE ? MEGABYTE : GIGABYTE)
  return value < 10 ? Math.ceil(value * 10) / 10 : Math.round(value)
}

export function formatSize(sizeBytes: number): string {
  const unit = sizeBytes < GIGABYTE ? 'megabytes' : 'gigabytes'
  return t(`units.${unit}`, { value: convertSize(sizeBytes) })
}

/** Names the unit once, as in "131 of 212 MB". */
export function formatSizeProgress(
  copiedBytes: number,
  totalBytes: number
): string {
  return t('imports.progress', {
    copied: convertSize(copiedBytes, totalBytes),
    total: formatSize(totalBytes),
  })
}
