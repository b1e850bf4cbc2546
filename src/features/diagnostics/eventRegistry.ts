import { IMPORT_FAILURES } from '@/features/imports/importRules'
import { MEDIA_FAILURES } from '@/services/video'
import { PAGE_FAILURES } from '@/services/webView'
import { MEDIA_KINDS, SOURCE_TYPES } from '@/types/models'

/** There is no free-text kind, so an event cannot carry user content. */
export type PropertySpec =
  | { kind: 'enum'; values: readonly string[] }
  | { kind: 'boolean' }
  /** A number is stored as the greatest member of `lowerBounds` that does not exceed it. */
  | { kind: 'bucket'; unit: string; lowerBounds: readonly [0, ...number[]] }

const BOOLEAN = { kind: 'boolean' } as const
const SOURCE_TYPE = { kind: 'enum', values: SOURCE_TYPES } as const
const MEDIA_KIND = { kind: 'enum', values: MEDIA_KINDS } as const

/** Every usage event. It determines the types of `track`, its validation and the list that users see. */
export const EVENT_REGISTRY = {
  app_launched: {
    startupMs: {
      kind: 'bucket',
      unit: 'ms',
      lowerBounds: [0, 500, 1000, 2000, 4000, 8000],
    },
  },
  screen_viewed: {
    screen: {
      kind: 'enum',
      values: [
        'Home',
        'Player',
        'NoteDetail',
        'Library',
        'Project',
        'Browser',
        'RecentPages',
        'Settings',
        'CollectedData',
      ],
    },
  },
  media_opened: {
    sourceType: SOURCE_TYPE,
    mediaKind: MEDIA_KIND,
    isLive: BOOLEAN,
  },
  media_failed: {
    sourceType: SOURCE_TYPE,
    cause: { kind: 'enum', values: MEDIA_FAILURES },
    hadLoaded: BOOLEAN,
  },
  playback_interrupted: {},
  playback_reconnected: {},
  speed_changed: {},
  mini_player_dismissed: {},
  link_rejected: {
    cause: {
      kind: 'enum',
      values: [
        'empty',
        'tooLong',
        'unsupportedScheme',
        'notLink',
        'webPage',
        'notMedia',
        'timeout',
      ],
    },
  },
  snap_saved: {
    sourceType: SOURCE_TYPE,
    hasVoiceNote: BOOLEAN,
    hasText: BOOLEAN,
  },
  snap_discarded: { sourceType: SOURCE_TYPE },
  snap_deleted: { sourceType: SOURCE_TYPE },
  snap_jumped_to: {
    sourceType: SOURCE_TYPE,
    trigger: { kind: 'enum', values: ['timeline', 'note'] },
  },
  recording_ended: {
    outcome: {
      kind: 'enum',
      values: ['saved', 'discarded', 'tooShort', 'failed'],
    },
    stopReason: {
      kind: 'enum',
      values: [
        'user',
        'timeLimit',
        'interrupted',
        'diskFull',
        'recorderFailed',
      ],
    },
    durationSec: {
      kind: 'bucket',
      unit: 'sec',
      lowerBounds: [0, 5, 15, 60, 180, 600],
    },
  },
  recording_recovered: { hasVoiceNote: BOOLEAN },
  voice_note_played: {},
  voice_note_removed: {},
  microphone_permission_answered: { isGranted: BOOLEAN },
  import_ended: {
    outcome: { kind: 'enum', values: ['saved', ...IMPORT_FAILURES] },
    sizeMb: {
      kind: 'bucket',
      unit: 'megabytes',
      lowerBounds: [0, 10, 100, 500, 1000],
    },
  },
  project_renamed: { sourceType: SOURCE_TYPE },
  project_deleted: { sourceType: SOURCE_TYPE },
  library_searched: {},
  notes_shared: { sourceType: SOURCE_TYPE, isWholeProject: BOOLEAN },
  address_entered: { isSearch: BOOLEAN },
  page_failed: { cause: { kind: 'enum', values: PAGE_FAILURES } },
  page_captured: { mediaKind: MEDIA_KIND, hasAnswered: BOOLEAN },
  page_position_restored: { isSuccessful: BOOLEAN },
  recent_pages_removed: { isWholeList: BOOLEAN },
} as const satisfies Record<string, Record<string, PropertySpec>>

type Registry = typeof EVENT_REGISTRY
export type EventName = keyof Registry

type PropertyValue<Spec> = Spec extends { values: readonly (infer Value)[] }
  ? Value
  : Spec extends { kind: 'boolean' }
    ? boolean
    : number

export type EventProps<Name extends EventName> = {
  [Key in keyof Registry[Name]]: PropertyValue<Registry[Name][Key]>
}

/** The literal types let the type checker require a label for every key, enum value and unit. */
export type RegisteredProperty = {
  [Name in EventName]: [
    key: keyof Registry[Name],
    spec: Registry[Name][keyof Registry[Name]],
  ]
}[EventName]

export const PROPERTIES_BY_EVENT = new Map(
  Object.entries(EVENT_REGISTRY).map(([name, specs]) => [
    name as EventName,
    Object.entries(specs) as RegisteredProperty[],
  ])
)
