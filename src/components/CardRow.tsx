import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { colors, spacing, type ColorName } from './theme'
import { ThemedText } from './ThemedText'

type CardRowProps = {
  icon: IconName
  iconColor?: ColorName
  title: string
  titleColor?: ColorName
  hasTopDivider?: boolean
  /** Shown at the end of the row. */
  children?: ReactNode
}

export function CardRow({
  icon,
  iconColor = 'foregroundMuted',
  title,
  titleColor,
  hasTopDivider,
  children,
}: CardRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {hasTopDivider && <View style={styles.divider} />}
      <Icon name={icon} color={iconColor} />
      <ThemedText color={titleColor} style={styles.title}>
        {title}
      </ThemedText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  divider: {
    position: 'absolute',
    top: 0,
    left: 48,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  title: { flex: 1 },
})
