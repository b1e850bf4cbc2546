import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, type IconName } from './Icon'
import { colors, radii } from './theme'

type IconBadgeProps = {
  icon: IconName
  isDanger?: boolean
  style?: StyleProp<ViewStyle>
}

/** The illustration above the title of an empty state or a sheet. */
export function IconBadge({
  icon,
  isDanger,
  style,
}: IconBadgeProps): ReactNode {
  return (
    <View style={[styles.badge, isDanger && styles.dangerBadge, style]}>
      <Icon
        name={icon}
        size={26}
        color={isDanger ? 'danger' : 'foregroundMuted'}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    width: 60,
    height: 60,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dangerBadge: { backgroundColor: colors.dangerSurface },
})
