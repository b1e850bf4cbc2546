import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/Card'
import { ReadOnlyNotice } from '@/components/ReadOnlyNotice'
import { SectionHeader } from '@/components/SectionHeader'
import { spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { VoiceNotePlayer } from '@/features/voiceNotes/VoiceNotePlayer'
import { t } from '@/i18n'
import type { Note } from '@/types/models'

type ReadOnlyNoteProps = { note: Note }

export function ReadOnlyNote({
  note: { text, voiceNote },
}: ReadOnlyNoteProps): ReactNode {
  return (
    <>
      <ReadOnlyNotice style={styles.notice} />
      {voiceNote && (
        <>
          <SectionHeader title={t('note.voiceNote')} />
          <Card style={styles.card}>
            <VoiceNotePlayer voiceNote={voiceNote} />
          </Card>
        </>
      )}
      <SectionHeader title={t('note.textNote')} />
      <Card style={styles.card}>
        <ThemedText selectable color={text ? 'foreground' : 'foregroundSubtle'}>
          {text || t('note.noText')}
        </ThemedText>
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screen, marginTop: spacing.screen },
  card: { marginHorizontal: spacing.screen },
})
