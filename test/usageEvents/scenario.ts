import type {
  EventName,
  EventProps,
} from '@/features/diagnostics/eventRegistry'
import type { TestDevice } from '../createTestDevice'

export type Scenario<Name extends EventName> = {
  title: string
  /** Starts in Player, with the media loaded. */
  runSteps?: (device: TestDevice) => Promise<void>
  expectedProps: EventProps<Name>[]
}

export type ScenariosByEvent = { [Name in EventName]: Scenario<Name>[] }
