import { pressButton, submitLink } from '../renderApp'
import type { ScenariosByEvent } from './scenario'

export const APP_SCENARIOS = {
  app_launched: [{ title: 'a launch', expectedProps: [{ startupMs: 0 }] }],
  screen_viewed: [
    {
      title: 'each screen that gains focus',
      runSteps: () => pressButton('Back'),
      expectedProps: [
        { screen: 'Home' },
        { screen: 'Player' },
        { screen: 'Home' },
      ],
    },
  ],
  link_rejected: [
    {
      title: 'text that is not a link',
      async runSteps() {
        await pressButton('Back')
        await submitLink('jazz history')
      },
      expectedProps: [{ cause: 'notLink' }],
    },
  ],
} satisfies Partial<ScenariosByEvent>
