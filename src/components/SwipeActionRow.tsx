import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon } from './Icon'
import { colors, spacing } from './theme'
import { ThemedText } from './ThemedText'
import { Touchable, type TouchableProps } from './Touchable'

type SwipeActionRowProps = {
  actionLabel: string
  onAction: () => void
  onPress: () => void
  /** Receives the props for the row's `Touchable`, which also offer the action to screen readers. */
  children: (rowProps: Omit<TouchableProps, 'label'>) => ReactNode
}

/** A swipe to the left reveals one destructive action. */
export function SwipeActionRow({
  actionLabel,
  onAction,
  onPress,
  children,
}: SwipeActionRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [isRevealed, setIsRevealed] = useState(false)

  function runAction(): void {
    swipeableRef.current?.close()
    onAction()
  }

  function renderAction(): ReactNode {
    return (
      <View style={styles.actionSlot}>
        {isRevealed && (
          <Touchable
            label={actionLabel}
            onPress={runAction}
            style={styles.action}
          >
            <Icon name="trash-2" color="onAccent" />
            <ThemedText variant="label" color="onAccent" isCompact>
              {actionLabel}
            </ThemedText>
          </Touchable>
        )}
      </View>
    )
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillOpen={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={isRevealed && styles.revealedRow}
    >
      {children({
        // A tap on a revealed row only closes it.
        onPress: isRevealed ? undefined : onPress,
        accessibilityActions: [{ name: 'swipeAction', label: actionLabel }],
        onAccessibilityAction: () => onAction(),
      })}
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  revealedRow: { backgroundColor: colors.surface },
  actionSlot: { width: 88 },
  action: {
    flex: 1,
    backgroundColor: colors.danger,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
})
