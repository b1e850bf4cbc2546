import type { AppInfo } from '@/services/diagnostics'
import type { QueuedEvent } from './EventQueue'

const SCHEMA_VERSION = 1

type Batch = {
  /** Omitted from a report that the user shares. */
  installId?: string
  appInfo: AppInfo
  events: QueuedEvent[]
}

/** The one serializer for uploads, "Show exact data" and Share. */
export function serializeBatch(
  { installId, appInfo, events }: Batch,
  indentation = 0
): string {
  const body = {
    schemaVersion: SCHEMA_VERSION,
    installId,
    platform: appInfo.platform,
    osMajorVersion: appInfo.osMajorVersion,
    events: events.map(
      ({ sequence, name, hour, version, build, repeatCount, props }) => ({
        sequence,
        name,
        hour,
        version,
        build,
        repeatCount: name === 'error' ? repeatCount : undefined,
        props,
      })
    ),
  }
  return JSON.stringify(body, null, indentation)
}
