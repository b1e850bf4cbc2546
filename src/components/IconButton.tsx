import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { Icon, type IconName } from './Icon'
import { colors, radii, sizes, type ColorName } from './theme'
import { Touchable, type TouchableProps } from './Touchable'

export type IconButtonProps = TouchableProps & {
  icon: IconName
  size?: number
  iconSize?: number
  color?: ColorName
  background?: ColorName
  isBusy?: boolean
}

export function IconButton({
  icon,
  size = sizes.touchTarget,
  iconSize = 22,
  color = 'foreground',
  background,
  isBusy,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-busy={isBusy}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={iconSize} color={color} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
