import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { Icon, type IconName } from './Icon'
import { colors, radii, sizes, spacing, type ColorName } from './theme'
import { ThemedText } from './ThemedText'
import { Touchable, type TouchableProps } from './Touchable'

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'foreground' },
  danger: { background: 'danger', foreground: 'onAccent' },
  secondaryDanger: { background: 'surfaceRaised', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>

type ButtonProps = TouchableProps & {
  variant?: keyof typeof VARIANTS
  icon?: IconName
  isBusy?: boolean
}

export function Button({
  variant = 'primary',
  icon,
  isBusy,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { background, foreground } = VARIANTS[variant]
  return (
    <Touchable
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={foreground} />}
      <ThemedText
        variant="button"
        color={foreground}
        isCentered
        isCompact
        style={styles.label}
      >
        {touchableProps.label}
      </ThemedText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.round,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
})
