import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { sizes, spacing, type ColorName, type TextVariant } from './theme'
import { ThemedText } from './ThemedText'
import { Touchable, type TouchableProps } from './Touchable'

type TextButtonProps = TouchableProps & {
  color?: ColorName
  variant?: TextVariant
}

export function TextButton({
  color = 'accent',
  variant = 'label',
  style,
  ...touchableProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <ThemedText variant={variant} color={color}>
        {touchableProps.label}
      </ThemedText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target the layout of one text line.
  button: {
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
})
