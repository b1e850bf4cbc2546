import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { PlayPauseButton } from '@/components/PlayPauseButton'
import { spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useFileSizeBytes } from '@/features/runtime/useFileSizeBytes'
import { t } from '@/i18n'
import type { VoiceNoteViewHandle } from '@/services/audio'
import { useServices } from '@/services/ServicesContext'
import type { VoiceNote } from '@/types/models'
import { formatTime } from '@/utils/formatTime'
import { formatVoiceNoteDuration } from './formatVoiceNoteDuration'
import { useVoiceNoteFocus } from './useVoiceNoteFocus'
import { VoiceNoteWaveform } from './VoiceNoteWaveform'

type VoiceNotePlayerProps = { voiceNote: VoiceNote }

/** Key this component by `voiceNote.audioPath`, so that a new recording starts from the beginning. */
export function VoiceNotePlayer({
  voiceNote,
}: VoiceNotePlayerProps): ReactNode {
  const { audioPath, audioDurationSec, audioLevels } = voiceNote
  const { VoiceNoteView, fileSystem } = useServices()
  const { diagnostics } = useRuntime()
  const viewRef = useRef<VoiceNoteViewHandle>(null)
  const [status, setStatus] = useState<'paused' | 'playing' | 'failed'>(
    'paused'
  )
  const [positionSec, setPositionSec] = useState(0)
  const isPlaying = status === 'playing'
  const hasAudioFocus = useVoiceNoteFocus(isPlaying, () => setStatus('paused'))
  const sizeBytes = useFileSizeBytes(audioPath)

  function seekToFraction(fraction: number): void {
    setPositionSec(fraction * audioDurationSec)
    viewRef.current?.seek(fraction * audioDurationSec)
  }

  function togglePlaying(): void {
    if (!isPlaying) diagnostics.track('voice_note_played', {})
    setStatus(isPlaying ? 'paused' : 'playing')
  }

  function handleError(error: unknown): void {
    diagnostics.recordError(error)
    setStatus('failed')
  }

  function handleEnd(): void {
    setStatus('paused')
    setPositionSec(0)
  }

  if (sizeBytes === null || status === 'failed') {
    return (
      <View style={styles.player}>
        <Icon name="file-x" size={22} color="danger" />
        <ThemedText variant="row" color="foregroundMuted" style={styles.body}>
          {sizeBytes === null
            ? t('voiceNote.missing')
            : t('voiceNote.unreadable')}
        </ThemedText>
      </View>
    )
  }

  return (
    <View style={styles.player}>
      <PlayPauseButton
        isPlaying={isPlaying}
        accessibilityHint={t('note.voiceNote')}
        testID="voice-note-button"
        size={48}
        iconSize={20}
        color="background"
        background="foreground"
        onPress={togglePlaying}
      />
      <View style={styles.body}>
        <VoiceNoteWaveform
          levels={audioLevels}
          playedFraction={positionSec / audioDurationSec}
          onSeek={seekToFraction}
        />
        <View style={styles.times}>
          {[formatTime(positionSec), formatVoiceNoteDuration(voiceNote)].map(
            (timeLabel, index) => (
              <ThemedText
                key={index}
                variant="caption"
                color="foregroundSubtle"
                isTabular
                isCompact
              >
                {timeLabel}
              </ThemedText>
            )
          )}
        </View>
        {hasAudioFocus && (
          <VoiceNoteView
            ref={viewRef}
            uri={fileSystem.getUri(audioPath)}
            startPositionSec={positionSec}
            onProgress={setPositionSec}
            onEnd={handleEnd}
            onError={handleError}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
})
