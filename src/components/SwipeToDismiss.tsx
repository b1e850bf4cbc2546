import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const DISMISS_DISTANCE = 110
const FADE_DISTANCE = 320

type SwipeToDismissProps = {
  onDismiss: () => void
  style: StyleProp<ViewStyle>
  children: ReactNode
}

export function SwipeToDismiss({
  onDismiss,
  style,
  children,
}: SwipeToDismissProps): ReactNode {
  const offset = useSharedValue(0)
  const swipeGesture = usePanGesture({
    testID: 'dismiss-swipe',
    activeOffsetX: [-16, 16],
    onUpdate: ({ translationX }) => {
      offset.set(translationX)
    },
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) > DISMISS_DISTANCE)
        scheduleOnRN(onDismiss)
      else offset.set(withTiming(0))
    },
  })
  const swipeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }))

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View style={[style, swipeStyle]}>{children}</Animated.View>
    </GestureDetector>
  )
}
