import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useStore } from 'zustand'
import { useSheet } from '@/components/SheetHost'
import { isRecordingActive } from '@/features/recording/Recording'
import type { SnapEditor } from '@/features/snaps/SnapEditor'
import { UnsavedNoteSheet } from '@/features/snaps/UnsavedNoteSheet'

/** During a recording or after a failed write, leaving the screen saves first, and asks before losing the changes. */
export function useUnsavedNoteGuard(editor: SnapEditor): void {
  const navigation = useNavigation()
  const { openSheet } = useSheet()
  const hasFailed = useStore(editor.store, (state) => state.failure !== null)
  // A note that is reopened before its recording is stored would overwrite the new audio path with the old one.
  const isRecording = useStore(editor.recording.store, isRecordingActive)

  usePreventRemove(hasFailed || isRecording, async ({ data }) => {
    function leaveScreen(): void {
      // A second back press during the save must not close the previous screen too.
      if (navigation.isFocused()) navigation.dispatch(data.action)
    }

    if (await editor.save()) return leaveScreen()
    openSheet(<UnsavedNoteSheet onConfirm={leaveScreen} />)
  })
}
