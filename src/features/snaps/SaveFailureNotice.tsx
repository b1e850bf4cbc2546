import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { Notice } from '@/components/Notice'
import { t } from '@/i18n'
import type { SnapEditor } from './SnapEditor'

type SaveFailureNoticeProps = { editor: SnapEditor }

export function SaveFailureNotice({
  editor,
}: SaveFailureNoticeProps): ReactNode {
  const failure = useStore(editor.store, (state) => state.failure)
  const status = useStore(editor.recording.store, (state) => state.status)
  // The notice of an unjoined recording names the cause, and its retry also writes the note.
  if (!failure || status === 'unjoined') return null
  return (
    <Notice
      tone="danger"
      icon="circle-alert"
      title={t('note.saveFailed')}
      message={t(`storage.failures.${failure}`)}
      action={{ label: t('common.retry'), onPress: () => editor.writeNote() }}
    />
  )
}
