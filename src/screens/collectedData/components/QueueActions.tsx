import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { ConfirmationSheet } from '@/components/ConfirmationSheet'
import { IconBadge } from '@/components/IconBadge'
import { useSheet } from '@/components/SheetHost'
import { spacing } from '@/components/theme'
import type { QueuedEvent } from '@/features/diagnostics/EventQueue'
import { serializeBatch } from '@/features/diagnostics/serializeBatch'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useShareText } from '@/features/runtime/useShareText'
import { useStorageErrorHandler } from '@/features/runtime/useStorageErrorHandler'
import { t } from '@/i18n'

type QueueActionsProps = { events: QueuedEvent[] }

export function QueueActions({ events }: QueueActionsProps): ReactNode {
  const { consent, services } = useRuntime()
  const { openSheet } = useSheet()
  const shareText = useShareText()
  const handleStorageError = useStorageErrorHandler()

  function shareEvents(): void {
    // The recipient knows the sender, so `installId` is omitted: it would identify the sender's uploaded events.
    void shareText(serializeBatch({ appInfo: services.appInfo, events }))
  }

  function confirmDeletion(): void {
    openSheet(
      <ConfirmationSheet
        illustration={<IconBadge icon="trash-2" isDanger />}
        title={t('diagnostics.delete.title')}
        message={t('diagnostics.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => consent.deleteEvents().catch(handleStorageError)}
      />
    )
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon="share"
        label={t('common.share')}
        disabled={events.length === 0}
        onPress={shareEvents}
        style={styles.button}
      />
      <Button
        variant="secondaryDanger"
        icon="trash-2"
        label={t('diagnostics.delete.button')}
        onPress={confirmDeletion}
        style={styles.button}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    gap: spacing.md,
  },
  button: { flex: 1, paddingHorizontal: spacing.sm },
})
