import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useStore } from 'zustand'
import { ConfirmationSheet } from '@/components/ConfirmationSheet'
import { useSheet } from '@/components/SheetHost'
import type { SnapEditor } from '@/features/snaps/SnapEditor'
import { t } from '@/i18n'

/** After a failed write, leaving the screen retries it, and asks before losing the changes. */
export function useUnsavedNoteGuard(editor: SnapEditor): void {
  const navigation = useNavigation()
  const { openSheet } = useSheet()
  const hasFailed = useStore(editor.store, (state) => state.failure !== null)

  usePreventRemove(hasFailed, async ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action)
    if (await editor.save()) return leaveScreen()
    openSheet(
      <ConfirmationSheet
        title={t('note.leave.title')}
        message={t('note.leave.message')}
        confirmLabel={t('note.leave.confirm')}
        onConfirm={leaveScreen}
      />
    )
  })
}
