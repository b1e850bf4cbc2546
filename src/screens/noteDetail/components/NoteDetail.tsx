import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { Button } from '@/components/Button'
import { FormScrollView } from '@/components/FormScrollView'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SectionHeader } from '@/components/SectionHeader'
import { useSheet } from '@/components/SheetHost'
import { sizes, spacing } from '@/components/theme'
import { useCloseScreen } from '@/components/useCloseScreen'
import { useIsLandscape } from '@/components/useIsLandscape'
import { usePlaybackState } from '@/features/playback/hooks'
import { getArtworkColors } from '@/features/projects/getArtworkColors'
import { useOpenSource } from '@/features/projects/useOpenSource'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useShareText } from '@/features/runtime/useShareText'
import { formatMarkdown } from '@/features/sharing/formatMarkdown'
import { DeleteSnapSheet } from '@/features/snaps/DeleteSnapSheet'
import { NoteTextField } from '@/features/snaps/NoteTextField'
import { SaveFailureNotice } from '@/features/snaps/SaveFailureNotice'
import { useIsNoteReadOnly } from '@/features/snaps/useIsNoteReadOnly'
import { useSnapEditor } from '@/features/snaps/useSnapEditor'
import { t } from '@/i18n'
import { isSameSource, type Project, type Snap } from '@/types/models'
import { useUnsavedNoteGuard } from '../useUnsavedNoteGuard'
import { NoteSummary } from './NoteSummary'
import { ReadOnlyNote } from './ReadOnlyNote'
import { VoiceNoteSection } from './VoiceNoteSection'

type NoteDetailProps = { snap: Snap; project: Project }

export function NoteDetail({ snap, project }: NoteDetailProps): ReactNode {
  const { diagnostics } = useRuntime()
  const closeScreen = useCloseScreen()
  const { openSheet } = useSheet()
  const openSource = useOpenSource()
  const shareText = useShareText()
  const editor = useSnapEditor(snap, project)
  const isLandscape = useIsLandscape()
  // A fifth of the screen fits above the keyboard in both orientations.
  const fieldHeight = Math.round(useSafeAreaFrame().height / 5)
  const isReadOnly = useIsNoteReadOnly(project.sourceType)
  const isMediaLoaded = usePlaybackState(
    ({ media, loadStatus }) =>
      isSameSource(media, project) && loadStatus === 'ready'
  )
  useUnsavedNoteGuard(editor)

  async function deleteSnap(): Promise<void> {
    const isDeleted = await editor.deleteSnap()
    if (isDeleted) closeScreen()
  }

  function confirmDeletion(): void {
    openSheet(
      <DeleteSnapSheet
        project={project}
        timeSec={snap.timeSec}
        onConfirm={deleteSnap}
      />
    )
  }

  function shareNote(): void {
    diagnostics.track('notes_shared', {
      sourceType: project.sourceType,
      isWholeProject: false,
    })
    void shareText(
      formatMarkdown(project, [{ ...snap, ...editor.store.getState().note }])
    )
  }

  function jumpToMoment(): void {
    diagnostics.track('snap_jumped_to', {
      sourceType: project.sourceType,
      trigger: 'note',
    })
    // The routes of a single-page site share one project, so only the snap knows its page.
    const sourceUrl = snap.pageUrl ?? project.sourceUrl
    void openSource(
      { ...project, sourceUrl },
      { startSec: snap.timeSec, closesScreen: true }
    )
  }

  const canJump = !isReadOnly || isMediaLoaded
  const summary = <NoteSummary snap={snap} project={project} />
  const jumpButton = (
    <Button
      variant={canJump ? 'primary' : 'secondary'}
      icon="play"
      label={t('note.jump')}
      disabled={!canJump}
      onPress={jumpToMoment}
      style={styles.jumpButton}
    />
  )

  return (
    <Screen
      tintColor={getArtworkColors(project.sourceKey).dark}
      isFullWidth={isLandscape}
    >
      <ScreenHeader
        title={t('note.title')}
        actions={
          <>
            <IconButton
              icon="share"
              label={t('common.share')}
              onPress={shareNote}
            />
            <IconButton
              icon="trash-2"
              label={t('common.delete')}
              disabled={isReadOnly}
              onPress={confirmDeletion}
            />
          </>
        }
      />
      <View style={[styles.fill, isLandscape && styles.columns]}>
        {isLandscape && (
          <View style={styles.summaryColumn}>
            <ScrollView alwaysBounceVertical={false}>{summary}</ScrollView>
            {jumpButton}
          </View>
        )}
        <FormScrollView style={styles.fill}>
          {!isLandscape && summary}
          {isReadOnly ? (
            <ReadOnlyNote note={snap} />
          ) : (
            <>
              <VoiceNoteSection editor={editor} />
              <SectionHeader title={t('note.textNote')} />
              <View style={styles.textNote}>
                <SaveFailureNotice editor={editor} />
                <NoteTextField
                  editor={editor}
                  height={fieldHeight}
                  background="surface"
                  showsSaveStatus
                />
              </View>
            </>
          )}
        </FormScrollView>
        {!isLandscape && jumpButton}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  summaryColumn: { width: '40%' },
  textNote: {
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    gap: spacing.md,
  },
  jumpButton: {
    minHeight: sizes.snapButton,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.md,
  },
})
