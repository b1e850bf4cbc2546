import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { t } from '@/i18n'
import { Button } from './Button'
import { SheetBody } from './SheetBody'
import { useSheet } from './SheetHost'
import { spacing } from './theme'
import { ThemedText } from './ThemedText'

type ConfirmationSheetProps = {
  illustration?: ReactNode
  title: string
  message: string
  confirmLabel: string
  onConfirm: () => void
}

/** Asks before a destructive action. Pass it to `openSheet`. */
export function ConfirmationSheet({
  illustration,
  title,
  message,
  confirmLabel,
  onConfirm,
}: ConfirmationSheetProps): ReactNode {
  const { closeSheet } = useSheet()

  function confirmAction(): void {
    closeSheet()
    onConfirm()
  }

  return (
    <SheetBody
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={closeSheet}
            style={styles.button}
          />
          <Button
            variant="danger"
            label={confirmLabel}
            onPress={confirmAction}
            style={styles.button}
          />
        </>
      }
    >
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      <View style={styles.question}>
        <ThemedText role="heading" variant="title" isCentered>
          {title}
        </ThemedText>
        <ThemedText color="foregroundMuted" isCentered>
          {message}
        </ThemedText>
      </View>
    </SheetBody>
  )
}

const styles = StyleSheet.create({
  illustration: { marginTop: spacing.lg, alignItems: 'center' },
  question: { paddingVertical: spacing.sm, gap: spacing.sm },
  button: { flex: 1 },
})
