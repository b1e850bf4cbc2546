import { useRef, useState, type Ref } from 'react'
import { useSheet } from '@/components/SheetHost'
import type { SnapEditor } from '@/features/snaps/SnapEditor'
import { UnsavedNoteSheet } from '@/features/snaps/UnsavedNoteSheet'

type NotesDrawerState = {
  isDrawerOpen: boolean
  /** Receives the editor of the note that is open in the drawer. */
  editorRef: Ref<SnapEditor>
  openDrawer: () => void
  /** Saves the open note first, and asks before losing its changes. */
  closeDrawer: () => Promise<void>
}

export function useNotesDrawer(): NotesDrawerState {
  const { openSheet } = useSheet()
  const [isDrawerOpen, setIsDrawerOpen] = useState(false)
  const editorRef = useRef<SnapEditor>(null)

  async function closeDrawer(): Promise<void> {
    const editor = editorRef.current
    if (!editor || (await editor.save())) return setIsDrawerOpen(false)
    openSheet(<UnsavedNoteSheet onConfirm={() => setIsDrawerOpen(false)} />)
  }

  return {
    isDrawerOpen,
    editorRef,
    openDrawer: () => setIsDrawerOpen(true),
    closeDrawer,
  }
}
