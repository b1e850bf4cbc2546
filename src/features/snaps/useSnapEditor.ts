import { useEffect, useState } from 'react'
import { showToast } from '@/components/Toast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { t } from '@/i18n'
import type { Project, Snap } from '@/types/models'
import { SnapEditor } from './SnapEditor'

async function saveAndReport(editor: SnapEditor): Promise<void> {
  await editor.save()
  const { failure } = editor.store.getState()
  if (failure) showToast(t(`storage.failures.${failure}`), 'danger')
  else if (editor.recording.status === 'unjoined')
    showToast(t('recording.keptForNextLaunch'))
}

/** Edits a stored snap. Unmounting stops a recording and saves pending changes. */
export function useSnapEditor(snap: Snap, project: Project): SnapEditor {
  const runtime = useRuntime()
  const [editor] = useState(
    () =>
      new SnapEditor(runtime, runtime.voiceRecorder, {
        snap,
        project,
        isStored: true,
      })
  )
  useEffect(() => () => void saveAndReport(editor), [editor])
  return editor
}
