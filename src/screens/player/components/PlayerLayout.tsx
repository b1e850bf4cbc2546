import { useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useIsLandscape } from '@/components/useIsLandscape'
import { usePlaybackFailure } from '@/features/playback/hooks'
import { PlaybackStatusBadge } from '@/features/playback/PlaybackStatusBadge'
import { getArtworkColors } from '@/features/projects/getArtworkColors'
import { SourceLabel } from '@/features/projects/SourceLabel'
import { useTimeline } from '@/features/snaps/queries'
import type { ProjectInput } from '@/types/models'
import { clamp } from '@/utils/clamp'
import { MediaFailureNotice } from './MediaFailureNotice'
import { PlayerTimeline } from './PlayerTimeline'
import { PlayerWaveform } from './PlayerWaveform'
import { Scrubber } from './Scrubber'
import { SnapButton } from './SnapButton'
import { TransportControls } from './TransportControls'
import { VideoSlot } from './VideoSlot'

/** The portrait height of everything except the media, with two timeline rows. */
const RESERVED_HEIGHT = 460
const MIN_VIDEO_HEIGHT = 130
const MIN_WAVEFORM_HEIGHT = 72
const MAX_WAVEFORM_HEIGHT = 148
const MIN_FAILURE_HEIGHT = 250

type PlayerLayoutProps = { media: ProjectInput; actions: ReactNode }

export function PlayerLayout({ media, actions }: PlayerLayoutProps): ReactNode {
  const rootRef = useRef<View>(null)
  const frame = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  const failure = usePlaybackFailure()
  const timelineQuery = useTimeline(media)
  const entries = timelineQuery.data ?? []

  const isLandscape = useIsLandscape()
  const isVideo = media.mediaKind === 'video'
  const availableHeight =
    frame.height - insets.top - insets.bottom - RESERVED_HEIGHT
  const mediaHeight = isVideo
    ? clamp(availableHeight, MIN_VIDEO_HEIGHT, (frame.width * 9) / 16)
    : clamp(availableHeight, MIN_WAVEFORM_HEIGHT, MAX_WAVEFORM_HEIGHT)
  const tintColor =
    isVideo || failure ? undefined : getArtworkColors(media.sourceKey).dark

  return (
    <View ref={rootRef} style={styles.fill}>
      <Screen tintColor={tintColor} isFullWidth>
        <View style={[styles.fill, isLandscape && styles.columns]}>
          <View style={isLandscape && styles.mediaColumn}>
            <ScreenHeader
              title={isLandscape ? media.title : undefined}
              actions={actions}
            />
            {failure ? (
              <MediaFailureNotice
                media={media}
                failure={failure}
                isCompact={availableHeight < MIN_FAILURE_HEIGHT}
              />
            ) : (
              <View style={isLandscape ? styles.fill : { height: mediaHeight }}>
                {isVideo && <VideoSlot rootRef={rootRef} />}
                {media.mediaKind === 'audio' && (
                  <PlayerWaveform media={media} entries={entries} />
                )}
                {media.mediaKind === 'unknown' && <PlaybackStatusBadge />}
              </View>
            )}
            {!isLandscape && (
              <View style={styles.titles}>
                <ThemedText
                  role="heading"
                  variant="title"
                  isCompact
                  numberOfLines={1}
                >
                  {media.title}
                </ThemedText>
                <SourceLabel source={media} />
              </View>
            )}
            <Scrubber durationSec={media.durationSec} entries={entries} />
            <TransportControls />
          </View>
          <View style={styles.fill}>
            <PlayerTimeline
              query={timelineQuery}
              sourceType={media.sourceType}
            />
            <SnapButton />
          </View>
        </View>
      </Screen>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  mediaColumn: { flex: 1.2, paddingBottom: spacing.md },
  titles: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
})
