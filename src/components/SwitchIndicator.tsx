import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { colors, radii } from './theme'

type SwitchIndicatorProps = { isOn: boolean }

/** Draws a switch. The row around it is the control, because a native switch is a smaller touch target than 44 pt. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? 20 : 0, { duration: 160 }) }],
  }))
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    width: 51,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radii.round,
    backgroundColor: colors.foreground,
  },
})
