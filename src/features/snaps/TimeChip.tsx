import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
} from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { formatTime } from '@/utils/formatTime'

const MIN_WIDTH = 58
const WIDTH_PER_CHARACTER = 9.8

type TimeChipProps = {
  timeSec: number
  /** The latest time in the list, which sets one width for all of its chips. */
  maxTimeSec: number
  isActive?: boolean
}

export function TimeChip({
  timeSec,
  maxTimeSec,
  isActive,
}: TimeChipProps): ReactNode {
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_COMPACT_FONT_SCALE
  )
  const minWidth =
    Math.max(MIN_WIDTH, formatTime(maxTimeSec).length * WIDTH_PER_CHARACTER) *
    fontScale
  return (
    <View style={[styles.chip, { minWidth }, isActive && styles.activeChip]}>
      <ThemedText
        variant="label"
        color={isActive ? 'onAccent' : 'accent'}
        isTabular
        isCompact
      >
        {formatTime(timeSec)}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: {
    padding: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.accentSurface,
    alignItems: 'center',
  },
  activeChip: { backgroundColor: colors.accent },
})
