import { useImperativeHandle, type ReactNode, type Ref } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { QueryFallback } from '@/components/QueryFallback'
import { ReadOnlyNotice } from '@/components/ReadOnlyNotice'
import { SheetBody } from '@/components/SheetBody'
import { sizes } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useIsLandscape } from '@/components/useIsLandscape'
import { NoteTextField } from '@/features/snaps/NoteTextField'
import { useSnapWithProject } from '@/features/snaps/queries'
import { SaveFailureNotice } from '@/features/snaps/SaveFailureNotice'
import type { SnapEditor } from '@/features/snaps/SnapEditor'
import { useIsNoteReadOnly } from '@/features/snaps/useIsNoteReadOnly'
import { useSnapEditor } from '@/features/snaps/useSnapEditor'
import { t } from '@/i18n'
import type { Project, Snap } from '@/types/models'
import { formatTime } from '@/utils/formatTime'

const PORTRAIT_FIELD_HEIGHT = 130

type DrawerNoteEditorProps = {
  editorRef: Ref<SnapEditor>
  snapId: string
  onDone: () => void
}

export function DrawerNoteEditor({
  editorRef,
  snapId,
  onDone,
}: DrawerNoteEditorProps): ReactNode {
  const query = useSnapWithProject(snapId)
  // A cached snap can predate the previous edit, and the editor would write its text back.
  if (!query.data || !query.isFetchedAfterMount)
    return <QueryFallback query={query} />
  return <NoteForm {...query.data} editorRef={editorRef} onDone={onDone} />
}

type NoteFormProps = {
  editorRef: Ref<SnapEditor>
  snap: Snap
  project: Project
  onDone: () => void
}

function NoteForm({
  editorRef,
  snap,
  project,
  onDone,
}: NoteFormProps): ReactNode {
  const editor = useSnapEditor(snap, project)
  const isLandscape = useIsLandscape()
  const isReadOnly = useIsNoteReadOnly(project.sourceType)
  useImperativeHandle(editorRef, () => editor, [editor])

  async function finishEditing(): Promise<void> {
    if (await editor.save()) onDone()
  }

  return (
    <SheetBody
      title={t('browser.noteAt', { time: formatTime(snap.timeSec) })}
      footer={
        <Button
          label={t('common.done')}
          onPress={finishEditing}
          style={styles.doneButton}
        />
      }
    >
      <SaveFailureNotice editor={editor} />
      {isReadOnly ? (
        <>
          <ReadOnlyNotice />
          <ThemedText selectable>{snap.text || t('note.noText')}</ThemedText>
        </>
      ) : (
        <NoteTextField
          editor={editor}
          height={
            isLandscape ? sizes.landscapeSheetField : PORTRAIT_FIELD_HEIGHT
          }
          background="surfaceRaised"
          showsSaveStatus={!isLandscape}
        />
      )}
    </SheetBody>
  )
}

const styles = StyleSheet.create({
  doneButton: { flex: 1 },
})
