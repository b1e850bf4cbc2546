import { useNavigation } from '@react-navigation/native'
import type { UseQueryResult } from '@tanstack/react-query'
import { useMemo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gradient } from '@/components/Gradient'
import { colors, spacing } from '@/components/theme'
import { useIsLandscape } from '@/components/useIsLandscape'
import { usePosition } from '@/features/playback/hooks'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { Timeline } from '@/features/snaps/Timeline'
import type { TimelineActions } from '@/features/snaps/TimelineRow'
import { t } from '@/i18n'
import type { AppNavigation } from '@/navigation/routes'
import type { SourceType, TimelineEntry } from '@/types/models'
import { useIsMediaReady } from '../useIsMediaReady'

type PlayerTimelineProps = {
  query: UseQueryResult<TimelineEntry[]>
  sourceType: SourceType
}

export function PlayerTimeline({
  query,
  sourceType,
}: PlayerTimelineProps): ReactNode {
  const { diagnostics, playback } = useRuntime()
  const navigation = useNavigation<AppNavigation>()
  const isLandscape = useIsLandscape()
  const canSeek = useIsMediaReady()
  const activeSnapId = usePosition(
    (positionSec) =>
      query.data?.filter(({ timeSec }) => timeSec <= positionSec).at(-1)?.id
  )

  const actions = useMemo((): TimelineActions => {
    function openNote({ id }: TimelineEntry): void {
      navigation.navigate('NoteDetail', { snapId: id })
    }
    function seekToSnap({ timeSec }: TimelineEntry): void {
      diagnostics.track('snap_jumped_to', { sourceType, trigger: 'timeline' })
      playback.seek(timeSec)
    }
    return {
      onPress: canSeek ? seekToSnap : openNote,
      secondary: {
        icon: 'chevron-right',
        label: t('timeline.openNote'),
        onPress: openNote,
      },
    }
  }, [canSeek, diagnostics, navigation, playback, sourceType])

  return (
    <View style={styles.timeline}>
      <Timeline
        query={query}
        actions={actions}
        activeSnapId={canSeek ? activeSnapId : undefined}
        emptyMessage={t('timeline.emptyInPlayer')}
      />
      {!isLandscape && (
        <Gradient
          start={{ color: colors.background, opacity: 0 }}
          end={{ color: colors.background }}
          style={styles.fade}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.xl,
  },
})
