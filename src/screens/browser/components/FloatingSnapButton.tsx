import type { ReactNode } from 'react'
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
} from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useStore } from 'zustand'
import { Icon } from '@/components/Icon'
import { colors, radii, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useLayoutSize } from '@/components/useLayoutSize'
import type { PageMedia } from '@/features/browser/PageMedia'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { SnapPulse } from '@/features/snaps/SnapPulse'
import { t } from '@/i18n'
import { clamp } from '@/utils/clamp'

const BUTTON_SIZE = 72
const MAX_TAP_DURATION_MS = 2000

/** Fractions of `rangeX` and `rangeY`, so the button is fully visible at any screen size. */
type Position = { snapButtonX: number; snapButtonY: number }

type FloatingSnapButtonProps = { media: PageMedia }

export function FloatingSnapButton({
  media,
}: FloatingSnapButtonProps): ReactNode {
  const { prefs, snapPanel, diagnostics } = useRuntime()
  const isCapturing = useStore(media.store, (state) => state.isCapturing)
  const { width, height, onLayout } = useLayoutSize()
  const rangeX = Math.max(1, width - BUTTON_SIZE)
  const rangeY = Math.max(1, height - BUTTON_SIZE)
  const { snapButtonX, snapButtonY } = prefs.store.getState()
  const position = useSharedValue<Position>({ snapButtonX, snapButtonY })
  const dragStart = useSharedValue<Position>({ snapButtonX, snapButtonY })
  const isPressed = useSharedValue(false)

  function createSnap(): void {
    void snapPanel.createSnap(media)
  }

  function savePosition(nextPosition: Position): void {
    position.set(nextPosition)
    prefs.update(nextPosition).catch(diagnostics.recordError)
  }

  /** Cycles through the four corners clockwise. */
  function moveToNextCorner(): void {
    const current = position.get()
    savePosition({
      snapButtonX: 1 - Math.round(current.snapButtonY),
      snapButtonY: Math.round(current.snapButtonX),
    })
  }

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'activate') createSnap()
    else if (actionName === 'move') moveToNextCorner()
  }

  const dragGesture = usePanGesture({
    testID: 'snap-drag',
    onBegin: () => {
      dragStart.set(position.get())
      isPressed.set(true)
    },
    onUpdate: ({ translationX, translationY }) => {
      position.set({
        snapButtonX: clamp(
          dragStart.get().snapButtonX + translationX / rangeX,
          0,
          1
        ),
        snapButtonY: clamp(
          dragStart.get().snapButtonY + translationY / rangeY,
          0,
          1
        ),
      })
    },
    onDeactivate: () => {
      scheduleOnRN(savePosition, position.get())
    },
    onFinalize: () => {
      isPressed.set(false)
    },
  })
  // A nested `Pressable` would also fire after a drag.
  const tapGesture = useTapGesture({
    testID: 'snap-tap',
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: () => {
      scheduleOnRN(createSnap)
    },
  })
  const gesture = useCompetingGestures(dragGesture, tapGesture)

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get().snapButtonX * rangeX },
      { translateY: position.get().snapButtonY * rangeY },
      { scale: isPressed.get() ? 0.94 : 1 },
    ],
  }))

  return (
    <View
      style={[styles.area, width === 0 && styles.unmeasuredArea]}
      onLayout={onLayout}
    >
      {/* The detector's native frame does not follow a transformed child, so the transform is outside it. */}
      <Animated.View
        testID="snap-position"
        style={[styles.frame, positionStyle]}
      >
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="button"
            aria-label={t('common.snap')}
            aria-busy={isCapturing}
            accessibilityActions={[
              { name: 'activate' },
              { name: 'move', label: t('browser.moveButton') },
            ]}
            onAccessibilityAction={handleAccessibilityAction}
            // iOS sends no `activate` for a double tap. Without this handler it simulates a touch, which begins the drag.
            onAccessibilityTap={createSnap}
            style={styles.frame}
          >
            <SnapPulse style={styles.button}>
              {isCapturing ? (
                <ActivityIndicator
                  color={colors.onAccent}
                  style={styles.indicator}
                />
              ) : (
                <Icon name="bookmark-plus" size={22} color="onAccent" />
              )}
              <ThemedText
                variant="section"
                color="onAccent"
                allowFontScaling={false}
              >
                {t('common.snap')}
              </ThemedText>
            </SnapPulse>
          </View>
        </GestureDetector>
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  area: {
    ...StyleSheet.absoluteFill,
    margin: spacing.lg,
    pointerEvents: 'box-none',
  },
  unmeasuredArea: { opacity: 0 },
  frame: { width: BUTTON_SIZE, height: BUTTON_SIZE, borderRadius: radii.round },
  button: {
    flex: 1,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.35)',
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: { height: 22 },
})
