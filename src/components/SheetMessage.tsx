import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from './theme'
import { ThemedText } from './ThemedText'

export type SheetMessageProps = {
  illustration: ReactNode
  title: string
  message: string
}

export function SheetMessage({
  illustration,
  title,
  message,
}: SheetMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <ThemedText role="heading" variant="title" isCentered>
        {title}
      </ThemedText>
      <ThemedText color="foregroundMuted" isCentered>
        {message}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md, gap: spacing.sm },
  illustration: { marginVertical: spacing.md, alignItems: 'center' },
})
