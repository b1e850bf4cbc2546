import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react'
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { colors, radii, sizes, spacing } from './theme'
import { useBackHandler } from './useBackHandler'

const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) }
const CLOSE_DISTANCE = 80
const CLOSE_VELOCITY = 800

type BottomSheetProps = {
  /** The sheet is open while it has children. */
  children: ReactNode
  /** Called after a drag, a backdrop press or Android's back button. */
  onRequestClose: () => void
  isBackdropDisabled?: boolean
  /** Leaves the content behind the sheet undimmed. */
  hasClearBackdrop?: boolean
}

/** An in-tree sheet. A native `Modal` would cover the toasts. */
export function BottomSheet({
  children,
  ...sheetProps
}: BottomSheetProps): ReactNode {
  const isOpen = Boolean(children)
  // The last children stay mounted during the closing animation.
  const [visibleChildren, setVisibleChildren] = useState(children)
  if (isOpen && children !== visibleChildren) setVisibleChildren(children)

  useEffect(() => {
    if (isOpen || !visibleChildren) return
    const timer = setTimeout(
      () => setVisibleChildren(null),
      SLIDE_TIMING.duration
    )
    return () => clearTimeout(timer)
  }, [isOpen, visibleChildren])

  if (!visibleChildren) return null
  return (
    <AnimatedSheet isOpen={isOpen} {...sheetProps}>
      {visibleChildren}
    </AnimatedSheet>
  )
}

function AnimatedSheet({
  isOpen,
  children,
  onRequestClose,
  isBackdropDisabled,
  hasClearBackdrop,
}: BottomSheetProps & { isOpen: boolean }): ReactNode {
  const insets = useSafeAreaInsets()
  const frame = useSafeAreaFrame()
  const openFraction = useSharedValue(0)
  const dragOffset = useSharedValue(0)
  const sheetHeight = useSharedValue(frame.height)

  useEffect(() => {
    if (!isOpen) Keyboard.dismiss()
    openFraction.set(withTiming(isOpen ? 1 : 0, SLIDE_TIMING))
  }, [isOpen, openFraction])

  useBackHandler(isOpen, onRequestClose)

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    // Larger than a scroll view's threshold, so scrollable content takes precedence.
    activeOffsetY: 16,
    failOffsetX: [-16, 16],
    onUpdate: (event) => {
      dragOffset.set(Math.max(0, event.translationY))
    },
    onDeactivate: (event) => {
      dragOffset.set(withTiming(0, SLIDE_TIMING))
      if (event.canceled) return
      if (
        event.translationY > CLOSE_DISTANCE ||
        event.velocityY > CLOSE_VELOCITY
      ) {
        scheduleOnRN(onRequestClose)
      }
    },
  })

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: openFraction.get(),
  }))
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          (1 - openFraction.get()) * sheetHeight.get() + dragOffset.get(),
      },
    ],
  }))
  const safeAreaStyle = {
    marginTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.md - safeAreaStyle.paddingBottom}
      aria-hidden={!isOpen}
      style={[styles.container, !isOpen && styles.closing]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          !hasClearBackdrop && styles.backdrop,
          backdropStyle,
        ]}
      >
        <Pressable
          testID="sheet-backdrop"
          accessible={false}
          disabled={isBackdropDisabled}
          onPress={onRequestClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <GestureDetector gesture={dragGesture}>
        <Animated.View
          role="dialog"
          onAccessibilityEscape={onRequestClose}
          onLayout={(event) => sheetHeight.set(event.nativeEvent.layout.height)}
          style={[styles.sheet, safeAreaStyle, slideStyle]}
        >
          <KeyboardDismissal />
          <View style={styles.handle} />
          {children}
        </Animated.View>
      </GestureDetector>
    </KeyboardAvoidingView>
  )
}

/** Hides the keyboard of the covered screen. It precedes the content, so its effect runs before a field's `autoFocus`. */
function KeyboardDismissal(): null {
  useLayoutEffect(() => Keyboard.dismiss(), [])
  return null
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 5,
    marginTop: 10,
    marginBottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
})
