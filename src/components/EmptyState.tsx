import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import type { IconName } from './Icon'
import { IconBadge } from './IconBadge'
import { spacing } from './theme'
import { ThemedText } from './ThemedText'

type EmptyStateProps = {
  icon?: IconName
  illustration?: ReactNode
  title: string
  message: string
  detail?: string
  /** Buttons for the next step. */
  children?: ReactNode
}

/** Explains an empty or failed view. It scrolls when it does not fit. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  detail,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {illustration}
      {icon && <IconBadge icon={icon} style={styles.iconBadge} />}
      <ThemedText role="heading" variant="title" isCentered>
        {title}
      </ThemedText>
      <ThemedText color="foregroundMuted" isCentered style={styles.message}>
        {message}
      </ThemedText>
      {detail !== undefined && (
        <ThemedText
          variant="caption"
          color="foregroundSubtle"
          isCentered
          numberOfLines={2}
        >
          {detail}
        </ThemedText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  iconBadge: { marginBottom: spacing.md },
  message: { maxWidth: 310 },
  actions: { width: 240, marginTop: spacing.lg, gap: spacing.md },
})
