import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Card } from '@/components/Card'
import { ConfirmationSheet } from '@/components/ConfirmationSheet'
import { IconBadge } from '@/components/IconBadge'
import { SectionHeader } from '@/components/SectionHeader'
import { useSheet } from '@/components/SheetHost'
import { TextButton } from '@/components/TextButton'
import { spacing } from '@/components/theme'
import type { SnapEditor } from '@/features/snaps/SnapEditor'
import { VoiceNoteEditor } from '@/features/voiceNotes/VoiceNoteEditor'
import { t } from '@/i18n'

type VoiceNoteSectionProps = { editor: SnapEditor }

export function VoiceNoteSection({ editor }: VoiceNoteSectionProps): ReactNode {
  const { openSheet } = useSheet()
  const hasVoiceNote = useStore(
    editor.store,
    (state) => state.note.voiceNote !== null
  )
  const isRecorderIdle = useStore(
    editor.recording.store,
    ({ status }) => status === 'idle' || status === 'saved'
  )

  function confirmChange(
    change: 'replace' | 'remove',
    onConfirm: () => void
  ): void {
    openSheet(
      <ConfirmationSheet
        illustration={
          <IconBadge icon={change === 'replace' ? 'mic' : 'trash-2'} isDanger />
        }
        title={t(`voiceNote.${change}.title`)}
        message={t(`voiceNote.${change}.message`)}
        confirmLabel={t(`voiceNote.${change}.confirm`)}
        onConfirm={onConfirm}
      />
    )
  }

  function startRecording(): void {
    void editor.recording.start()
  }

  const removeButton = (
    <TextButton
      label={t('common.remove')}
      color="foregroundMuted"
      onPress={() => confirmChange('remove', () => editor.removeVoiceNote())}
    />
  )

  return (
    <>
      <SectionHeader
        title={t('note.voiceNote')}
        action={hasVoiceNote && isRecorderIdle && removeButton}
      />
      <View style={styles.editor}>
        <VoiceNoteEditor
          editor={editor}
          Container={Card}
          onRecord={
            hasVoiceNote
              ? () => confirmChange('replace', startRecording)
              : startRecording
          }
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  editor: { marginHorizontal: spacing.screen },
})
