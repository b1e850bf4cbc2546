import type { ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import FlashMessage, {
  showMessage,
  type Message,
} from 'react-native-flash-message'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from './Icon'
import { colors, radii, sizes, spacing } from './theme'
import { ThemedText } from './ThemedText'

const MIN_DURATION_MS = 4000
const READING_MS_PER_CHARACTER = 80

export function showToast(
  message: string,
  type: 'info' | 'danger' = 'info'
): void {
  const duration = Math.max(
    MIN_DURATION_MS,
    message.length * READING_MS_PER_CHARACTER
  )
  showMessage({ message, type, duration })
  AccessibilityInfo.announceForAccessibility(message)
}

export function ToastHost(): ReactNode {
  return (
    <FlashMessage
      animated={false}

      MessageComponent={Toast}
    />
  )
}

type ToastProps = { message: Message }

function Toast({ message }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets()
  const isDanger = message.type === 'danger'
  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View entering={FadeInUp.duration(180)} style={styles.toast}>
        <Icon
          name={isDanger ? 'circle-alert' : 'info'}
          color={isDanger ? 'danger' : 'accent'}
        />
        <ThemedText variant="row" style={styles.message}>
          {message.message}
        </ThemedText>
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  message: { flexShrink: 1 },
})
