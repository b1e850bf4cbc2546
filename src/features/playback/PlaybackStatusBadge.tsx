import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { colors, radii, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { usePlaybackState, usePlaybackStatusText } from './hooks'

/** Centres itself over the waveform or the video. */
export function PlaybackStatusBadge(): ReactNode {
  const statusText = usePlaybackStatusText()
  const hasEnded = usePlaybackState((state) => state.transport === 'ended')
  if (!statusText) return null
  return (
    <View style={styles.overlay}>
      <View aria-live="polite" style={styles.badge}>
        {hasEnded ? (
          <Icon name="check" size={18} color="accent" />
        ) : (
          <ActivityIndicator color={colors.accent} />
        )}
        <ThemedText variant="label" isCompact>
          {statusText}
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
