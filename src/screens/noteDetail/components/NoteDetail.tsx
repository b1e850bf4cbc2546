import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { ConfirmationSheet } from '@/components/ConfirmationSheet'
import { FormScrollView } from '@/components/FormScrollView'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SectionHeader } from '@/components/SectionHeader'
import { useSheet } from '@/components/SheetHost'
import { sizes, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { getArtworkColors } from '@/features/projects/getArtworkColors'
import { ProjectArtwork } from '@/features/projects/ProjectArtwork'
import { useOpenSource } from '@/features/projects/useOpenSource'
import { NoteTextField } from '@/features/snaps/NoteTextField'
import { SaveFailureNotice } from '@/features/snaps/SaveFailureNotice'
import { useSnapEditor } from '@/features/snaps/useSnapEditor'
import { t } from '@/i18n'
import type { Project, Snap } from '@/types/models'
import { formatDayAndTime } from '@/utils/formatDate'
import { formatTime } from '@/utils/formatTime'
import { useUnsavedNoteGuard } from '../useUnsavedNoteGuard'
import { VoiceNoteSection } from './VoiceNoteSection'

type NoteDetailProps = { snap: Snap; project: Project }

export function NoteDetail({ snap, project }: NoteDetailProps): ReactNode {
  const navigation = useNavigation()
  const { openSheet } = useSheet()
  const openSource = useOpenSource()
  const editor = useSnapEditor(snap)
  const time = formatTime(snap.timeSec)
  useUnsavedNoteGuard(editor)

  async function deleteSnap(): Promise<void> {
    const isDeleted = await editor.deleteSnap()
    if (isDeleted && navigation.isFocused()) navigation.goBack()
  }

  function confirmDeletion(): void {
    openSheet(
      <ConfirmationSheet
        title={t('note.delete.title', { time })}
        message={t('note.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteSnap}
      />
    )
  }

  return (
    <Screen tintColor={getArtworkColors(project.sourceKey).dark}>
      <ScreenHeader
        title={t('note.title')}
        actions={
          <IconButton
            icon="trash-2"
            label={t('common.delete')}
            onPress={confirmDeletion}
          />
        }
      />
      <FormScrollView>
        <ThemedText
          role="heading"
          variant="hero"
          color="accent"
          isTabular
          style={styles.time}
        >
          {time}
        </ThemedText>
        <View style={styles.source}>
          <ProjectArtwork project={project} size={40} />
          <View style={styles.sourceText}>
            <ThemedText variant="bodyStrong" numberOfLines={2}>
              {project.title}
            </ThemedText>
            <ThemedText variant="caption" color="foregroundMuted">
              {formatDayAndTime(snap.createdAt)}
            </ThemedText>
          </View>
        </View>
        <VoiceNoteSection editor={editor} />
        <SectionHeader title={t('note.textNote')} />
        <View style={styles.textNote}>
          <NoteTextField
            editor={editor}
            height={170}
            background="surface"
            showsSaveStatus
          />
          <SaveFailureNotice editor={editor} />
        </View>
      </FormScrollView>
      <Button
        icon="play"
        label={t('note.jump')}
        onPress={() =>
          openSource(project, { startSec: snap.timeSec, closesScreen: true })
        }
        style={styles.jumpButton}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  time: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  source: {
    paddingHorizontal: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  sourceText: { flex: 1 },
  textNote: { marginHorizontal: spacing.screen, gap: spacing.md },
  jumpButton: {
    minHeight: sizes.snapButton,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.md,
  },
})
