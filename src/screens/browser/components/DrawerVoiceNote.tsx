import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/components/theme'
import { useSnapWithProject } from '@/features/snaps/queries'
import { VoiceNotePlayer } from '@/features/voiceNotes/VoiceNotePlayer'

type DrawerVoiceNoteProps = { snapId: string }

export function DrawerVoiceNote({ snapId }: DrawerVoiceNoteProps): ReactNode {
  const voiceNote = useSnapWithProject(snapId).data?.snap.voiceNote
  if (!voiceNote) return null
  return (
    <View style={styles.container}>
      <VoiceNotePlayer voiceNote={voiceNote} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
