import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { IconButton } from '@/components/IconButton'
import { Notice } from '@/components/Notice'
import { spacing } from '@/components/theme'
import { RecorderControls } from '@/features/recording/RecorderControls'
import { useMicrophoneStatus } from '@/features/recording/useMicrophoneStatus'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { SnapEditor } from '@/features/snaps/SnapEditor'
import { t } from '@/i18n'
import { VoiceNotePlayer } from './VoiceNotePlayer'

type VoiceNoteEditorProps = { editor: SnapEditor; onRecord: () => void }

/** Records, plays and replaces the voice note of `editor`. */
export function VoiceNoteEditor({
  editor,
  onRecord,
}: VoiceNoteEditorProps): ReactNode {
  const { voiceRecorder } = useRuntime()
  const voiceNote = useStore(editor.store, (state) => state.note.voiceNote)
  const { status, notice } = useStore(editor.recording.store)
  const isDenied = useMicrophoneStatus() === 'denied'
  const isBusy = status === 'starting' || status === 'stopping'
  const showsPlayer = voiceNote !== null && status !== 'recording' && !isBusy

  // Changing a permission can terminate the process, so the draft is written first.
  async function openSystemSettings(): Promise<void> {
    await editor.writeNote()
    voiceRecorder.openSystemSettings()
  }

  if (status === 'unjoined') {
    return (
      <Notice
        tone="danger"
        icon="circle-alert"
        title={t('recording.unjoined')}
        message={t(
          notice === 'diskFull'
            ? 'storage.failures.diskFull'
            : 'storage.failures.writeFailed'
        )}
        action={{
          label: t('common.retry'),
          onPress: () => editor.recording.stop(),
        }}
      />
    )
  }

  return (
    <View style={styles.editor}>
      {showsPlayer && (
        <View style={styles.playerRow}>
          <View style={styles.player}>
            <VoiceNotePlayer key={voiceNote.audioPath} voiceNote={voiceNote} />
          </View>
          <IconButton
            icon="mic"
            iconSize={20}
            color="danger"
            background="surfaceRaised"
            label={t('recording.recordAgain')}
            disabled={isDenied}
            onPress={onRecord}
          />
        </View>
      )}
      {!showsPlayer && !isDenied && (
        <RecorderControls
          isRecording={status === 'recording'}
          isBusy={isBusy}
          onRecord={onRecord}
          onStop={() => editor.recording.stop()}
        />
      )}
      {isDenied && (
        <Notice
          tone="warning"
          icon="mic-off"
          title={t('recording.microphoneOff')}
          action={{
            label: t('recording.openSettings'),
            onPress: openSystemSettings,
          }}
        />
      )}
      {notice && (
        <Notice
          tone="warning"
          icon="info"
          title={t(`recording.notices.${notice}`)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md },
  playerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  player: { flex: 1 },
})
