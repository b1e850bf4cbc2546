import { useEffect, type ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated'
import { useRuntime } from '@/features/runtime/RuntimeContext'

type SnapPulseProps = { children: ReactNode; style?: StyleProp<ViewStyle> }

/** Gives a SNAP button its press animation whenever a snap is created. */
export function SnapPulse({ children, style }: SnapPulseProps): ReactNode {
  const { snapPanel } = useRuntime()
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }))

  useEffect(
    () =>
      snapPanel.store.subscribe(({ editor }) => {
        if (!editor) return
        scale.set(
          withSequence(
            withTiming(0.93, { duration: 70 }),
            withTiming(1, { duration: 150 })
          )
        )
      }),
    [scale, snapPanel]
  )

  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>
}
