import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { Notice } from '@/components/Notice'
import { TextButton } from '@/components/TextButton'
import { spacing } from '@/components/theme'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { t } from '@/i18n'
import {
  useFailureDescription,
  type MediaFailureProps,
} from '../useFailureDescription'

type MediaFailureNoticeProps = MediaFailureProps & { isCompact: boolean }

/** Replaces the waveform or video, above the project's timeline. */
export function MediaFailureNotice({
  isCompact,
  ...props
}: MediaFailureNoticeProps): ReactNode {
  const { playback } = useRuntime()
  const description = useFailureDescription(props)
  // The media reloads automatically on reconnection.
  const action =
    props.failure === 'offline'
      ? undefined
      : { label: t('common.retry'), onPress: () => playback.reload() }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={isCompact ? styles.compactSlot : styles.slot}
    >
      {isCompact ? (
        <Notice
          tone="neutral"
          {...description}
          action={action}
          style={styles.notice}
        />
      ) : (
        <EmptyState {...description}>
          {action && (
            <TextButton {...action} variant="button" style={styles.action} />
          )}
        </EmptyState>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  slot: { maxHeight: 280, marginBottom: spacing.md },
  compactSlot: { maxHeight: 190 },
  notice: { marginHorizontal: spacing.screen },
  action: { alignSelf: 'center', marginTop: -spacing.screen },
})
