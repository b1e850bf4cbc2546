import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { t } from '@/i18n'
import { Button } from './Button'
import { SheetBody } from './SheetBody'
import { useSheet } from './SheetHost'
import { SheetMessage, type SheetMessageProps } from './SheetMessage'

type ConfirmationSheetProps = SheetMessageProps & {
  confirmLabel: string
  onConfirm: () => void
}

/** Asks before a destructive action. Pass it to `openSheet`. */
export function ConfirmationSheet({
  confirmLabel,
  onConfirm,
  ...messageProps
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
      <SheetMessage {...messageProps} />
    </SheetBody>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1 },
})
