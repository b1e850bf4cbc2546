import type { IconName } from '@/components/Icon'
import type { PlaybackFailure } from '@/features/playback/hooks'
import { useFileSizeBytes } from '@/features/runtime/useFileSizeBytes'
import { t } from '@/i18n'
import type { ProjectInput } from '@/types/models'

export type MediaFailureProps = {
  media: ProjectInput
  failure: PlaybackFailure
}

type FailureDescription = { icon: IconName; title: string; message: string }

export function useFailureDescription({
  media,
  failure,
}: MediaFailureProps): FailureDescription {
  const isFile = media.sourceType === 'file'
  const sizeBytes = useFileSizeBytes(isFile ? media.sourceKey : null)
  // iOS can report a missing file with a generic error code.
  const isFileMissing = isFile && (failure === 'notFound' || sizeBytes === null)
  if (failure === 'offline') {
    return {
      icon: 'wifi-off',
      title: t('common.noConnection'),
      message:
        media.mediaKind === 'unknown'
          ? t('playback.offlineLink')
          : t('playback.offlineProject'),
    }
  }
  return {
    icon: 'circle-alert',
    title: t('playback.cannotPlay'),
    message: isFileMissing
      ? t('playback.missingFile')
      : t(`playback.failures.${failure}`),
  }
}
