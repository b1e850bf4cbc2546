import type { IconName } from '@/components/Icon'
import { t } from '@/i18n'
import { PROPERTIES_BY_EVENT, type RegisteredProperty } from './eventRegistry'
import type { QueuedEvent } from './EventQueue'

export type EventDescription = {
  icon: IconName
  title: string
  details: { label: string; value: string }[]
}

const ICONS: Record<QueuedEvent['name'], IconName> = {
  app_launched: 'smartphone',
  screen_viewed: 'eye',
  media_opened: 'circle-play',
  media_failed: 'triangle-alert',
  playback_interrupted: 'phone-incoming',
  playback_reconnected: 'wifi',
  speed_changed: 'gauge',
  mini_player_dismissed: 'circle-x',
  link_rejected: 'link-2-off',
  snap_saved: 'bookmark-plus',
  snap_discarded: 'bookmark-x',
  snap_jumped_to: 'corner-down-right',
  recording_ended: 'mic',
  recording_recovered: 'archive-restore',
  voice_note_played: 'audio-lines',
  voice_note_removed: 'mic-off',
  microphone_permission_answered: 'shield',
  snap_deleted: 'trash-2',
  import_ended: 'file-up',
  project_renamed: 'pencil',
  project_deleted: 'trash-2',
  library_searched: 'search',
  notes_shared: 'share',
  address_entered: 'globe',
  page_failed: 'triangle-alert',
  page_captured: 'timer',
  page_position_restored: 'timer-reset',
  recent_pages_removed: 'history',
  error: 'triangle-alert',
}

/** Maps each value that `spec` allows to the user's words for it. */
function getValueLabels(spec: RegisteredProperty[1]): Map<unknown, string> {
  switch (spec.kind) {
    case 'enum':
      return new Map(
        spec.values.map((value) => [value, t(`diagnostics.values.${value}`)])
      )
    case 'boolean':
      return new Map([
        [true, t('common.yes')],
        [false, t('common.no')],
      ])
    case 'bucket':
      return new Map(
        spec.lowerBounds.map((min, index) => {
          const max = spec.lowerBounds[index + 1]
          const unit = t(`diagnostics.units.${spec.unit}`)
          return [
            min,
            t(max ? 'diagnostics.range' : 'diagnostics.openRange', {
              min,
              max,
              unit,
            }),
          ]
        })
      )
  }
}

function createDescription(
  name: QueuedEvent['name'],
  details: EventDescription['details']
): EventDescription {
  return { icon: ICONS[name], title: t(`diagnostics.events.${name}`), details }
}

export function describeEvent(event: QueuedEvent): EventDescription {
  if (event.name === 'error') {
    return createDescription('error', [
      {
        label: t('diagnostics.error.origin'),
        value: t(`diagnostics.error.origins.${event.props.origin}`),
      },
      {
        label: t('diagnostics.error.repeatCount'),
        value: t('common.number', { value: event.repeatCount }),
      },
    ])
  }

  const details = (PROPERTIES_BY_EVENT.get(event.name) ?? []).flatMap(
    ([key, spec]) => {
      const value = getValueLabels(spec).get(event.props[key])
      return value === undefined
        ? []
        : { label: t(`diagnostics.properties.${key}`), value }
    }
  )
  return createDescription(event.name, details)
}

/** Describes every kind of event, with all the values that it can hold. */
export function describeRegistry(): EventDescription[] {
  const usageEvents = [...PROPERTIES_BY_EVENT].map(([name, properties]) =>
    createDescription(
      name,
      properties.map(([key, spec]) => ({
        label: t(`diagnostics.properties.${key}`),
        value: [...getValueLabels(spec).values()].join('\n'),
      }))
    )
  )
  const errorDetail = {
    label: t('diagnostics.error.contents'),
    value: t('diagnostics.error.summary'),
  }
  return [...usageEvents, createDescription('error', [errorDetail])]
}
