import type { ReactNode } from 'react'
import { ConfirmationSheet } from '@/components/ConfirmationSheet'
import { IconBadge } from '@/components/IconBadge'
import { t } from '@/i18n'

type UnsavedNoteSheetProps = { onConfirm: () => void }

/** Asks before the user leaves a note whose changes could not be written. */
export function UnsavedNoteSheet({
  onConfirm,
}: UnsavedNoteSheetProps): ReactNode {
  return (
    <ConfirmationSheet
      illustration={<IconBadge icon="triangle-alert" isDanger />}
      title={t('note.leave.title')}
      message={t('note.leave.message')}
      confirmLabel={t('note.leave.confirm')}
      onConfirm={onConfirm}
    />
  )
}
