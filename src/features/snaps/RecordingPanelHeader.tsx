import { useSyncExternalStore, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { PlayPauseButton } from '@/components/PlayPauseButton'
import { spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { t } from '@/i18n'
import { formatTime } from '@/utils/formatTime'
import type { SnapEditor } from './SnapEditor'
import type { SnapTarget } from './SnapPanelController'

type RecordingPanelHeaderProps = { editor: SnapEditor; target: SnapTarget }

export function RecordingPanelHeader({
  editor,
  target,
}: RecordingPanelHeaderProps): ReactNode {
  const { snapPanel } = useRuntime()
  const isPlaying = useSyncExternalStore(
    target.store.subscribe,
    () => target.isPlaying
  )
  const saveStatus = useStore(editor.store, ({ storedNote, failure }) => {
    if (failure) return 'notSaved'
    return storedNote ? 'saved' : 'saving'
  })
  const savedMessage = isPlaying ? t('panel.savedAndPlaying') : t('panel.saved')

  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        <ThemedText role="heading" variant="display" color="accent" isTabular>
          {formatTime(editor.snap.timeSec)}
        </ThemedText>
        <View aria-live="polite" style={styles.status}>
          {saveStatus === 'saved' && (
            <Icon name="check" size={14} color="foregroundSubtle" />
          )}
          <ThemedText
            isCompact
            variant="caption"
            color="foregroundSubtle"
            style={styles.statusText}
          >
            {saveStatus === 'saved' ? savedMessage : t(`note.${saveStatus}`)}
          </ThemedText>
        </View>
      </View>
      {editor.project.mediaKind !== 'unknown' && (
        <PlayPauseButton
          isPlaying={isPlaying}
          iconSize={18}
          background="surfaceRaised"
          onPress={() => target.togglePlaying()}
        />
      )}
      <IconButton
        icon="x"
        background="surfaceRaised"
        label={t('common.close')}
        onPress={() => snapPanel.close()}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, marginRight: -spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flex: 1 },
})
