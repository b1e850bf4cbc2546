import {
  emitPageFailure,
  emitPageLoad,
  finishRestore,
  openPage,
  OTHER_PAGE_URL,
  runAccessibilityAction,
  snapPage,
  submitAddress,
  tapSnapButton,
} from '../browser'
import type { TestDevice } from '../createTestDevice'
import { advanceTime, pressButton } from '../renderApp'
import { pressAndConfirm } from './pressAndConfirm'
import type { ScenariosByEvent } from './scenario'

async function openPageFromPlayer(device: TestDevice) {
  await pressButton('Back')
  await openPage(device)
}

export const BROWSER_SCENARIOS = {
  address_entered: [
    {
      title: 'each of an address and a search',
      async runSteps(device) {
        await openPageFromPlayer(device)
        await submitAddress('jazz history')
      },
      expectedProps: [{ isSearch: false }, { isSearch: true }],
    },
  ],
  page_failed: [
    {
      title: 'a terminated renderer',
      async runSteps(device) {
        await openPageFromPlayer(device)
        await emitPageFailure(device, 'rendererTerminated')
      },
      expectedProps: [{ cause: 'rendererTerminated' }],
    },
  ],
  page_captured: [
    {
      title: 'each of an answer and a timeout',
      async runSteps(device) {
        await openPageFromPlayer(device)
        await snapPage(device)
        await pressButton('Save')
        await tapSnapButton()
        await advanceTime(3000)
      },
      expectedProps: [
        { mediaKind: 'video', hasAnswered: true },
        { mediaKind: 'unknown', hasAnswered: false },
      ],
    },
  ],
  page_position_restored: [
    {
      title: 'each of a success and a failure',
      async runSteps(device) {
        await openPageFromPlayer(device)
        await snapPage(device)
        await pressButton('Save')
        await pressButton('Notes')
        await pressButton(/^2:10/)
        await finishRestore(device, true)
        await pressButton(/^2:10/)
        await finishRestore(device, false)
      },
      expectedProps: [{ isSuccessful: true }, { isSuccessful: false }],
    },
  ],
  recent_pages_removed: [
    {
      title: 'each of one page and the whole list',
      async runSteps(device) {
        await openPageFromPlayer(device)
        await emitPageLoad(device, { url: OTHER_PAGE_URL, title: 'Blues' })
        await pressButton('Recent pages')
        await runAccessibilityAction(/^Blues/, 'swipeAction')
        await pressAndConfirm('Clear all')
      },
      expectedProps: [{ isWholeList: false }, { isWholeList: true }],
    },
  ],
} satisfies Partial<ScenariosByEvent>
