import type { ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Gradient } from './Gradient'
import { colors, screenTint, sizes } from './theme'

type ScreenProps = {
  /** A colour that fades from the top edge. */
  tintColor?: string
  /** By default a wide screen centres its content at a readable width. */
  isFullWidth?: boolean
  children: ReactNode
}

/** Keeps its content inside the safe area and above the keyboard. */
export function Screen({
  tintColor,
  isFullWidth,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets()
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  }
  const maxWidth = isFullWidth
    ? undefined
    : sizes.maxContentWidth + insets.left + insets.right

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {tintColor && (
        <Gradient
          start={{ color: tintColor, opacity: screenTint.opacity }}
          end={{ color: tintColor, opacity: 0 }}
          style={styles.tint}
        />
      )}
      <View style={[styles.content, safeAreaPadding, { maxWidth }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  tint: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: screenTint.height,
  },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
})
