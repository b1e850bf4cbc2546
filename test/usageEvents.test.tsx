import type { EventName } from '@/features/diagnostics/eventRegistry'
import { createDeviceWithConsent, readEventProps } from './factories'
import { renderPlayerScreen } from './renderApp'
import { APP_SCENARIOS } from './usageEvents/app'
import { BROWSER_SCENARIOS } from './usageEvents/browser'
import { LIBRARY_SCENARIOS } from './usageEvents/library'
import { PLAYBACK_SCENARIOS } from './usageEvents/playback'
import { RECORDING_SCENARIOS } from './usageEvents/recording'
import type { Scenario, ScenariosByEvent } from './usageEvents/scenario'
import { SNAP_SCENARIOS } from './usageEvents/snaps'

/** The type requires scenarios for each event of the registry. */
const SCENARIOS: ScenariosByEvent = {
  ...APP_SCENARIOS,
  ...BROWSER_SCENARIOS,
  ...LIBRARY_SCENARIOS,
  ...PLAYBACK_SCENARIOS,
  ...RECORDING_SCENARIOS,
  ...SNAP_SCENARIOS,
}

describe.each(Object.keys(SCENARIOS) as EventName[])('%s', (name) => {
  it.each<Scenario<EventName>>(SCENARIOS[name])(
    'is recorded once for $title',
    async ({ runSteps, expectedProps }) => {
      const device = await createDeviceWithConsent()
      await renderPlayerScreen({ device })

      await runSteps?.(device)

      expect(readEventProps(device, name)).toEqual(expectedProps)
    }
  )
})
