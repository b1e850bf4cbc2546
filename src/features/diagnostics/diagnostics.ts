import type { EventName, EventProps } from './eventRegistry'

/** Both functions return at once, never throw, and do nothing without the user's consent. */
export interface Diagnostics {
  track: <Name extends EventName>(name: Name, props: EventProps<Name>) => void
  /** Accepts any thrown value. */
  recordError: (error: unknown) => void
}
