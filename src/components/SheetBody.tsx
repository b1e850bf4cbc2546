import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { FormScrollView } from './FormScrollView'
import { spacing } from './theme'
import { ThemedText } from './ThemedText'

type SheetBodyProps = {
  title?: string
  children: ReactNode
  /** A row of buttons that stays visible while `children` scroll. */
  footer?: ReactNode
}

export function SheetBody({
  title,
  children,
  footer,
}: SheetBodyProps): ReactNode {
  return (
    <>
      <FormScrollView
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {title !== undefined && (
          <ThemedText role="heading" variant="title" numberOfLines={2}>
            {title}
          </ThemedText>
        )}
        {children}
      </FormScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.screen, gap: spacing.lg },
  footer: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    flexDirection: 'row',
    gap: spacing.md,
  },
})
