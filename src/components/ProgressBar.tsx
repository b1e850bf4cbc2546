import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { clamp } from '@/utils/clamp'
import { colors, radii } from './theme'

type ProgressBarProps = ViewProps & { fraction: number }

export function ProgressBar({
  fraction,
  style,
  ...viewProps
}: ProgressBarProps): ReactNode {
  return (
    <View style={[styles.track, style]} {...viewProps}>
      <View
        style={[styles.fill, { width: `${clamp(fraction, 0, 1) * 100}%` }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  fill: { flex: 1, borderRadius: radii.round, backgroundColor: colors.accent },
})
