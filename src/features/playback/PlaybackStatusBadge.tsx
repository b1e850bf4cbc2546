import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { colors, radii, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { t } from '@/i18n'
import { usePlaybackState } from './hooks'
import { getPlaybackStatus } from './playbackState'

/** Centres itself over the waveform or the video. */
export function PlaybackStatusBadge(): ReactNode {
  const status = usePlaybackState(getPlaybackStatus)
  if (!status) return null
  return (
    <View style={styles.overlay}>
      <View aria-live="polite" style={styles.badge}>
        {status === 'ended' ? (
          <Icon name="check" size={18} color="accent" />
        ) : (
          <ActivityIndicator color={colors.accent} />
        )}
        <ThemedText variant="label" isCompact>
          {t(`playback.status.${status}`)}
        </ThemedText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  badge: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
})
