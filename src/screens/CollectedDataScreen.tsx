import type { ReactNode } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { Notice } from '@/components/Notice'
import { QueryFallback } from '@/components/QueryFallback'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SectionHeader } from '@/components/SectionHeader'
import { spacing } from '@/components/theme'
import {
  describeEvent,
  describeRegistry,
} from '@/features/diagnostics/describeEvent'
import type { QueueSnapshot } from '@/features/diagnostics/DiagnosticsSession'
import { MAX_QUEUE_LENGTH } from '@/features/diagnostics/EventQueue'
import {
  useDiagnosticsConsent,
  useQueueSnapshot,
} from '@/features/diagnostics/hooks'
import { serializeBatch } from '@/features/diagnostics/serializeBatch'
import { t } from '@/i18n'
import type { AppInfo } from '@/services/diagnostics'
import { useServices } from '@/services/ServicesContext'
import { EventRow, type EventItem } from './collectedData/components/EventRow'
import { QueueActions } from './collectedData/components/QueueActions'

/** Lists the queued events, newest first, or else the kinds of event that would be collected. */
function getEventItems(
  snapshot: QueueSnapshot | null,
  appInfo: AppInfo
): EventItem[] {
  if (!snapshot?.events.length) {
    return describeRegistry().map((description) => ({
      key: description.title,
      description,
    }))
  }
  return snapshot.events
    .map((event) => ({
      key: `${snapshot.installId}-${event.sequence}`,
      description: describeEvent(event),
      hour: event.hour,
      exactData: serializeBatch({ ...snapshot, appInfo, events: [event] }, 2),
    }))
    .reverse()
}

export function CollectedDataScreen(): ReactNode {
  const { appInfo, diagnosticsEndpoint } = useServices()
  const { isEnabled } = useDiagnosticsConsent()
  const query = useQueueSnapshot()
  const events = query.data?.events ?? []
  const items =
    query.data === undefined ? [] : getEventItems(query.data, appInfo)
  const enabledStatus = diagnosticsEndpoint === null ? 'local' : 'uploading'
  const status = isEnabled ? enabledStatus : 'off'

  const header = (
    <>
      <Notice
        tone="neutral"
        icon={isEnabled ? 'shield-check' : 'shield-off'}
        title={t(`diagnostics.status.${status}.title`)}
        message={t(`diagnostics.status.${status}.message`, {
          limit: MAX_QUEUE_LENGTH,
        })}
        style={styles.status}
      />
      {events.length > 0 && (
        <SectionHeader
          title={t('diagnostics.queued')}
          detail={t('diagnostics.queueLength', {
            length: events.length,
            limit: MAX_QUEUE_LENGTH,
          })}
        />
      )}
      {events.length === 0 && items.length > 0 && (
        <SectionHeader
          title={t('diagnostics.wouldCollect')}
          detail={isEnabled ? t('diagnostics.noneYet') : undefined}
        />
      )}
    </>
  )

  return (
    <Screen>
      <ScreenHeader largeTitle={t('diagnostics.title')} />
      <FlatList
        data={items}
        initialNumToRender={14}
        renderItem={({ item, index }) => (
          <EventRow
            item={item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
          />
        )}
        ListHeaderComponent={query.isError ? null : header}
        ListEmptyComponent={<QueryFallback query={query} />}
        contentContainerStyle={styles.content}
      />
      {(events.length > 0 || query.isError) && <QueueActions events={events} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.md },
  status: { marginHorizontal: spacing.screen, marginTop: spacing.xs },
})
