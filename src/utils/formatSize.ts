import { t } from '@/i18n'

const MEGABYTE = 1024 ** 2
const GIGABYTE = 1024 ** 3

export function formatSize(sizeBytes: number): string {
  const unit = sizeBytes < GIGABYTE ? 'megabytes' : 'gigabytes'
  const value = sizeBytes / (unit === 'megabytes' ? MEGABYTE : GIGABYTE)
  return t(`units.${unit}`, {
    value: value < 10 ? Math.ceil(value * 10) / 10 : Math.round(value),
  })
}
