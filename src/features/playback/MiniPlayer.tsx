import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { PlayPauseButton } from '@/components/PlayPauseButton'
import { ProgressBar } from '@/components/ProgressBar'
import { SwipeToDismiss } from '@/components/SwipeToDismiss'
import { colors, radii, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { ProjectArtwork } from '@/features/projects/ProjectArtwork'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { SnapPulse } from '@/features/snaps/SnapPulse'
import { t } from '@/i18n'
import type { AppNavigation } from '@/navigation/routes'
import { formatTime } from '@/utils/formatTime'
import {
  usePlaybackFailure,
  usePlaybackState,
  usePlaybackStatusText,
  usePosition,
} from './hooks'
import { isPlayRequested } from './playbackState'

export function MiniPlayer(): ReactNode {
  const { diagnostics, playback, snapPanel } = useRuntime()
  const navigation = useNavigation<AppNavigation>()
  const media = usePlaybackState((state) => state.media)
  const isPlaying = usePlaybackState(isPlayRequested)
  const isReady = usePlaybackState((state) => state.loadStatus === 'ready')

  function closePlayer(): void {
    diagnostics.track('mini_player_dismissed', {})
    playback.close()
  }

  if (!media) return null
  return (
    <SwipeToDismiss onDismiss={closePlayer} style={styles.player}>
      <Touchable
        label={t('miniPlayer.open', { title: media.title })}
        accessibilityActions={[{ name: 'close', label: t('miniPlayer.close') }]}
        onAccessibilityAction={closePlayer}
        onPress={() => navigation.navigate('Player')}
        style={styles.summary}
      >
        <ProjectArtwork project={media} size={44} />
        <View style={styles.titles}>
          <ThemedText
            variant="bodyStrong"
            isCompact
            numberOfLines={1}
            style={styles.title}
          >
            {media.title}
          </ThemedText>
          <StatusLine durationSec={media.durationSec} />
        </View>
      </Touchable>
      {!isPlaying && (
        <IconButton
          icon="x"
          iconSize={20}
          color="foregroundMuted"
          label={t('miniPlayer.close')}
          onPress={closePlayer}
        />
      )}
      <PlayPauseButton
        isPlaying={isPlaying}
        onPress={() => playback.togglePlaying()}
      />
      <SnapPulse style={styles.snapButton}>
        <IconButton
          icon="bookmark-plus"
          color={isReady ? 'onAccent' : 'foreground'}
          background={isReady ? 'accent' : 'track'}
          label={t('common.snap')}
          disabled={!isReady}
          onPress={() => snapPanel.createSnap(playback)}
        />
      </SnapPulse>
      {media.durationSec !== null && (
        <ProgressLine durationSec={media.durationSec} />
      )}
    </SwipeToDismiss>
  )
}

type StatusLineProps = { durationSec: number | null }

function StatusLine({ durationSec }: StatusLineProps): ReactNode {
  const elapsedTime = usePosition(formatTime)
  const statusText = usePlaybackStatusText()
  const failure = usePlaybackFailure()

  function getText(): string {
    if (failure)
      return failure === 'offline'
        ? t('common.noConnection')
        : t('playback.cannotPlay')
    if (statusText) return statusText
    return `${elapsedTime} / ${durationSec === null ? t('playback.live') : formatTime(durationSec)}`
  }

  return (
    <ThemedText
      variant="caption"
      color="foregroundMuted"
      isTabular
      isCompact
      numberOfLines={1}
    >
      {getText()}
    </ThemedText>
  )
}

type ProgressLineProps = { durationSec: number }

function ProgressLine({ durationSec }: ProgressLineProps): ReactNode {
  return (
    <ProgressBar
      fraction={usePosition(Math.floor) / durationSec}
      style={styles.progress}
    />
  )
}

const styles = StyleSheet.create({
  player: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    paddingRight: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    // Fades the list that scrolls behind the top edge.
    boxShadow: `0 -8px 12px ${colors.background}`,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
  },
  summary: {
    flex: 1,
    padding: 10,
    paddingRight: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  titles: { flex: 1 },
  title: { fontSize: 15 },
  snapButton: { marginLeft: spacing.xs },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    backgroundColor: 'transparent',
  },
})
