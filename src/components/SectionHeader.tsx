import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from './theme'
import { ThemedText } from './ThemedText'

type SectionHeaderProps = {
  title: string
  detail?: string
  action?: ReactNode
}

export function SectionHeader({
  title,
  detail,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <ThemedText
        role="heading"
        variant="section"
        color="foregroundMuted"
        style={styles.title}
      >
        {title}
      </ThemedText>
      {detail !== undefined && (
        <ThemedText variant="caption" color="foregroundMuted" isTabular>
          {detail}
        </ThemedText>
      )}
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.screen,
    paddingBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.screen,
  },
  title: { flex: 1 },
})
