import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { SheetBackground } from '@/components/SheetBackground'
import { SheetBody } from '@/components/SheetBody'
import { sizes } from '@/components/theme'
import { useIsLandscape } from '@/components/useIsLandscape'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { VoiceNoteEditor } from '@/features/voiceNotes/VoiceNoteEditor'
import { t } from '@/i18n'
import { NoteTextField } from './NoteTextField'
import { RecordingPanelHeader } from './RecordingPanelHeader'
import { SaveFailureNotice } from './SaveFailureNotice'

/** Discard, Save and the backdrop appear where SNAP was, so a double tap would reach them. */
const TOUCH_GUARD_MS = 500

type RecordingPanelProps = {
  /** The content that the panel covers. */
  children: ReactNode
}

export function RecordingPanel({ children }: RecordingPanelProps): ReactNode {
  const { snapPanel } = useRuntime()
  const { editor, target } = useStore(snapPanel.store)
  const isLandscape = useIsLandscape()
  const [unguardedSnapId, setUnguardedSnapId] = useState<string>()
  const isGuarded = editor !== null && editor.snap.id !== unguardedSnapId

  useEffect(() => {
    if (!editor) return
    const timer = setTimeout(
      () => setUnguardedSnapId(editor.snap.id),
      TOUCH_GUARD_MS
    )
    return () => clearTimeout(timer)
  }, [editor])

  const footer = (
    <>
      <Button
        variant="secondaryDanger"
        label={t('panel.discard')}
        disabled={isGuarded}
        onPress={() => snapPanel.discard()}
        style={styles.discardButton}
      />
      <Button
        label={t('common.save')}
        disabled={isGuarded}
        onPress={() => snapPanel.save()}
        style={styles.saveButton}
      />
    </>
  )

  return (
    <>
      <SheetBackground isCovered={editor !== null}>{children}</SheetBackground>
      <BottomSheet
        isBackdropDisabled={isGuarded}
        onRequestClose={() => snapPanel.close()}
      >
        {editor && (
          <SheetBody key={editor.snap.id} footer={footer}>
            <RecordingPanelHeader editor={editor} target={target} />
            <SaveFailureNotice editor={editor} />
            <VoiceNoteEditor
              editor={editor}
              onRecord={() => snapPanel.startRecording()}
            />
            <NoteTextField
              editor={editor}
              height={isLandscape ? sizes.landscapeSheetField : 102}
              background="surfaceRaised"
            />
          </SheetBody>
        )}
      </BottomSheet>
    </>
  )
}

// Full opacity, because dimming the buttons during the touch guard would flicker.
const styles = StyleSheet.create({
  discardButton: { flex: 1, opacity: 1 },
  saveButton: { flex: 2, opacity: 1 },
})
