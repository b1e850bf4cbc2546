import type { UseQueryResult } from '@tanstack/react-query'
import { useState, type ReactNode, type Ref } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { QueryFallback } from '@/components/QueryFallback'
import { spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import type { BrowserController } from '@/features/browser/BrowserController'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { SnapEditor } from '@/features/snaps/SnapEditor'
import { TimelineRow, type TimelineActions } from '@/features/snaps/TimelineRow'
import { t } from '@/i18n'
import type { TimelineEntry } from '@/types/models'
import { DrawerNoteEditor } from './DrawerNoteEditor'
import { DrawerVoiceNote } from './DrawerVoiceNote'

const MIN_HEIGHT = 280

type NotesDrawerProps = {
  browser: BrowserController
  query: UseQueryResult<TimelineEntry[]>
  editorRef: Ref<SnapEditor>
  onClose: () => void
}

export function NotesDrawer({
  browser,
  query,
  editorRef,
  onClose,
}: NotesDrawerProps): ReactNode {
  const { diagnostics } = useRuntime()
  const height = Math.max(MIN_HEIGHT, useSafeAreaFrame().height / 2)
  const [selectedSnapId, setSelectedSnapId] = useState<string>()
  const [editedSnapId, setEditedSnapId] = useState<string>()
  const entries = query.data ?? []

  const actions: TimelineActions = {
    onPress({ id, pageUrl, timeSec }) {
      setSelectedSnapId(id)
      diagnostics.track('snap_jumped_to', {
        sourceType: 'web',
        trigger: 'timeline',
      })
      if (pageUrl !== null) browser.seekToMoment(pageUrl, timeSec)
    },
    onPressVoiceNote: ({ id }) => setSelectedSnapId(id),
    secondary: {
      icon: 'pencil',
      label: t('browser.editNote'),
      onPress: ({ id }) => setEditedSnapId(id),
    },
  }

  if (editedSnapId !== undefined) {
    return (
      <DrawerNoteEditor
        editorRef={editorRef}
        snapId={editedSnapId}
        onDone={() => setEditedSnapId(undefined)}
      />
    )
  }
  return (
    <View style={[styles.drawer, { height }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <ThemedText role="heading" variant="title">
            {t('browser.notes')}
          </ThemedText>
          <ThemedText variant="caption" color="foregroundSubtle">
            {t('browser.snapCount', { count: entries.length })}
          </ThemedText>
        </View>
        <IconButton
          icon="x"
          background="surfaceRaised"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon="bookmark-plus"
          title={t('browser.noNotes.title')}
          message={t('browser.noNotes.message')}
        />
      )}
      {entries.length > 0 && (
        <FlatList
          data={entries}
          windowSize={5}
          renderItem={({ item }) => (
            <TimelineRow
              entry={item}
              maxTimeSec={entries.at(-1)?.timeSec ?? 0}
              isActive={item.id === selectedSnapId}
              actions={actions}
            >
              {item.id === selectedSnapId && (
                <DrawerVoiceNote snapId={item.id} />
              )}
            </TimelineRow>
          )}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  drawer: { flexShrink: 1 },
  header: {
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titles: { flex: 1 },
})
