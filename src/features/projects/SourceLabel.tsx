import type { ReactNode } from 'react'
import { ThemedText } from '@/components/ThemedText'
import { useFileSizeBytes } from '@/features/runtime/useFileSizeBytes'
import { t } from '@/i18n'
import type { ProjectSource } from '@/types/models'
import { formatSize } from '@/utils/formatSize'
import { getDisplayHost } from '@/utils/url'

type SourceLabelProps = { source: ProjectSource }

/** Shows the host of a link, or the size of an imported file. */
export function SourceLabel({
  source: { sourceUrl, sourceKey },
}: SourceLabelProps): ReactNode {
  const sizeBytes = useFileSizeBytes(sourceUrl === null ? sourceKey : null)
  const fileLabel = sizeBytes
    ? t('project.fileSource', { size: formatSize(sizeBytes) })
    : t('sourceTypes.file')
  return (
    <ThemedText
      variant="caption"
      color="foregroundSubtle"
      isCompact
      numberOfLines={1}
    >
      {sourceUrl === null ? fileLabel : getDisplayHost(sourceUrl)}
    </ThemedText>
  )
}
