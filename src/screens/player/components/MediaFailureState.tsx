import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import type { IconName } from '@/components/Icon'
import { Notice } from '@/components/Notice'
import { TextButton } from '@/components/TextButton'
import { spacing } from '@/components/theme'
import type { PlaybackFailure } from '@/features/playback/hooks'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useFileSizeBytes } from '@/features/runtime/useFileSizeBytes'
import { t } from '@/i18n'
import type { AppNavigation } from '@/navigation/routes'
import type { ProjectInput } from '@/types/models'
import { getDisplayUrl } from '@/utils/url'

type MediaFailureProps = { media: ProjectInput; failure: PlaybackFailure }

function useFailureDescription({ media, failure }: MediaFailureProps): {
  icon: IconName
  title: string
  message: string
} {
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

/** Fills the screen, for a link that has no project. */
export function MediaFailureState(props: MediaFailureProps): ReactNode {
  const { playback } = useRuntime()
  const navigation = useNavigation<AppNavigation>()
  const { sourceUrl } = props.media
  return (
    <EmptyState
      {...useFailureDescription(props)}
      detail={sourceUrl ? getDisplayUrl(sourceUrl) : undefined}
    >
      {props.failure !== 'offline' && (
        <Button label={t('common.retry')} onPress={() => playback.reload()} />
      )}
      {props.failure !== 'offline' && sourceUrl !== null && (
        <Button
          variant="secondary"
          label={t('common.openInBrowser')}
          onPress={() => navigation.replace('Browser', { url: sourceUrl })}
        />
      )}
    </EmptyState>
  )
}

/** Replaces the waveform or video, above the project's timeline. */
export function MediaFailureNotice({
  isCompact,
  ...props
}: MediaFailureProps & { isCompact: boolean }): ReactNode {
  const { playback } = useRuntime()
  const description = useFailureDescription(props)
  // Reconnection retries by itself.
  const action =
    props.failure === 'offline'
      ? undefined
      : { label: t('common.retry'), onPress: () => playback.reload() }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={isCompact ? styles.compactSlot : styles.slot}
    >
      {isCompact ? (
        <Notice
          tone="neutral"
          {...description}
          action={action}
          style={styles.notice}
        />
      ) : (
        <EmptyState {...description}>
          {action && (
            <TextButton {...action} variant="button" style={styles.action} />
          )}
        </EmptyState>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  slot: { maxHeight: 280, marginBottom: spacing.md },
  compactSlot: { maxHeight: 190 },
  notice: { marginHorizontal: spacing.screen },
  action: { alignSelf: 'center', marginTop: -spacing.screen },
})
