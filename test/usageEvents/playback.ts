import { screen, userEvent } from '@testing-library/react-native'
import { pressButton, runAction } from '../renderApp'
import type { ScenariosByEvent } from './scenario'

export async function selectSpeed(name: string) {
  await pressButton(/^Speed/)
  await userEvent.press(screen.getByRole('radio', { name }))
}

export const PLAYBACK_SCENARIOS = {
  media_opened: [
    {
      title: 'loaded media',
      expectedProps: [{ sourceType: 'url', mediaKind: 'audio', isLive: false }],
    },
  ],
  media_failed: [
    {
      title: 'a failure that the player reports twice',
      async runSteps({ videoView }) {
        const { onError } = videoView.getProps()
        await runAction(() => onError('network'))
        await runAction(() => onError('network'))
      },
      expectedProps: [{ sourceType: 'url', cause: 'network', hadLoaded: true }],
    },
  ],
  playback_interrupted: [
    {
      title: 'a call during playback',
      runSteps: ({ services }) =>
        runAction(() =>
          services.audioSession.emitInterruption({ phase: 'began' })
        ),
      expectedProps: [{}],
    },
  ],
  playback_reconnected: [
    {
      title: 'a reconnection after a failure',
      async runSteps({ connection, videoView }) {
        await runAction(() => connection.setIsOnline(false))
        await runAction(() => videoView.getProps().onError('network'))
        await runAction(() => connection.setIsOnline(true))
      },
      expectedProps: [{}],
    },
  ],
  speed_changed: [
    {
      title: 'each selected speed',
      async runSteps() {
        await selectSpeed('1.25×')
        await selectSpeed('0.75×')
      },
      expectedProps: [{}, {}],
    },
  ],
  mini_player_dismissed: [
    {
      title: 'Close player',
      async runSteps() {
        await pressButton('Back')
        await pressButton('Pause')
        await pressButton('Close player')
      },
      expectedProps: [{}],
    },
  ],
} satisfies Partial<ScenariosByEvent>
