import {
  Fragment,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { IconButton } from '@/components/IconButton'
import { Notice } from '@/components/Notice'
import { spacing } from '@/components/theme'
import { RecorderControls } from '@/features/recording/RecorderControls'
import { useMicrophoneStatus } from '@/features/recording/useMicrophoneStatus'
import { isInputSilenced } from '@/features/recording/VoiceRecorder'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { SnapEditor } from '@/features/snaps/SnapEditor'
import { t } from '@/i18n'
import { VoiceNotePlayer } from './VoiceNotePlayer'

type VoiceNoteEditorProps = {
  editor: SnapEditor
  onRecord: () => void
  /** Wraps the player and the recorder, but not the notices. */
  Container?: ComponentType<PropsWithChildren>
}

/** Records, plays and replaces the voice note of `editor`. */
export function VoiceNoteEditor({
  editor,
  onRecord,
  Container = Fragment,
}: VoiceNoteEditorProps): ReactNode {
  const { voiceRecorder } = useRuntime()
  const voiceNote = useStore(editor.store, (state) => state.note.voiceNote)
  const { status, notice } = useStore(editor.recording.store)
  const isDenied = useMicrophoneStatus() === 'denied'
  const isSilenced = useStore(voiceRecorder.store, isInputSilenced)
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
        <Container>
          <View style={styles.playerRow}>
            <View style={styles.player}>
              <VoiceNotePlayer
                key={voiceNote.audioPath}
                voiceNote={voiceNote}
              />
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
        </Container>
      )}
      {!showsPlayer && !isDenied && (
        <Container>
          <RecorderControls
            isRecording={status === 'recording'}
            isBusy={isBusy}
            onRecord={onRecord}
            onStop={() => editor.recording.stop()}
          />
        </Container>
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
      {status === 'recording' && isSilenced && (
        <Notice
          tone="warning"
          icon="mic-off"
          title={t('recording.silenced.title')}
          message={t('recording.silenced.message')}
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
