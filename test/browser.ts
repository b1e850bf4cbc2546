import { fireEvent, screen } from '@testing-library/react-native'
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils'
import { getWebSourceKey } from '@/features/browser/getWebSourceKey'
import type { PageCommand, PageMessage } from '@/features/browser/pageProtocol'
import type { PageFailure, PageState } from '@/services/webView'
import type { SnapInput } from '@/types/models'
import type { TestDevice } from './createTestDevice'
import { seedProject } from './factories'
import {
  enterText,
  getButton,
  pressButton,
  renderApp,
  runAction,
  waitForTouchGuard,
} from './renderApp'

export const PAGE_URL = 'https://video.example.com/watch?v=A'
export const OTHER_PAGE_URL = 'https://video.example.com/watch?v=B'
export const PAGE_TITLE = 'A short history of jazz'

type TimeReply = Omit<Extract<PageMessage, { type: 'time' }>, 'requestId'>

export function buildTimeReply(overrides: Partial<TimeReply> = {}): TimeReply {
  return {
    type: 'time',
    currentTime: 130.7,
    duration: 600,
    title: PAGE_TITLE,
    url: PAGE_URL,
    mediaKind: 'video',
    isPlaying: true,
    ...overrides,
  }
}

export function seedPageProject(
  device: TestDevice,
  snaps: Partial<SnapInput>[],
  pageUrl = PAGE_URL
) {
  return seedProject(device, {
    sourceType: 'web',
    sourceKey: getWebSourceKey(pageUrl),
    sourceUrl: pageUrl,
    title: PAGE_TITLE,
    snaps: snaps.map((snap) => ({ pageUrl, pageTitle: PAGE_TITLE, ...snap })),
  })
}

/** Returns the commands of `type` that the app has injected, oldest first. */
export function getCommands<Type extends PageCommand['type']>(
  { webView }: TestDevice,
  type: Type
) {
  return webView.evaluateScript.mock.calls
    .map(([script]) =>
      JSON.parse(/runCommand\(({[^{}]*})\);true;$/.exec(script)![1]!)
    )
    .filter(
      (command): command is Extract<PageCommand, { type: Type }> =>
        command.type === type
    )
}

export function emitMessage({ webView }: TestDevice, message: object) {
  return runAction(() => webView.getProps().onMessage(JSON.stringify(message)))
}

/** Answers the latest request of `type`. */
export function replyToRequest(
  device: TestDevice,
  type: 'capture' | 'seek' | 'readTitle',
  reply: object
) {
  const { requestId } = getCommands(device, type).at(-1)!
  return emitMessage(device, { ...reply, requestId })
}

/** Answers both requests of a restore. */
export async function finishRestore(device: TestDevice, isRestored: boolean) {
  await replyToRequest(device, 'readTitle', {
    type: 'title',
    title: PAGE_TITLE,
  })
  await replyToRequest(device, 'seek', { type: 'seekResult', isRestored })
}

/** Emits a commit or a `pushState`. */
export function emitPageChange(
  { webView }: TestDevice,
  page: Partial<PageState> = {}
) {
  return runAction(() =>
    webView.getProps().onPageChange({
      url: PAGE_URL,
      title: PAGE_TITLE,
      canGoBack: false,
      canGoForward: false,
      ...page,
    })
  )
}

export async function emitPageLoad(
  device: TestDevice,
  page?: Partial<PageState>
) {
  await emitPageChange(device, page)
  await runAction(() => {
    device.webView.getProps().onLoadProgress(1)
    device.webView.getProps().onLoad()
  })
}

export function emitPageFailure(
  { webView }: TestDevice,
  failure: PageFailure,
  url = PAGE_URL
) {
  return runAction(() => {
    webView.getProps().onLoadProgress(1)
    webView.getProps().onFailure(failure, url)
  })
}

export async function submitAddress(text: string) {
  await enterText('Address', text)
  await runAction(() =>
    fireEvent(screen.getByLabelText('Address'), 'submitEditing')
  )
}

/** Starts on Home, and loads `PAGE_URL` in Browser. */
export async function openPage(device: TestDevice) {
  await pressButton('Open browser')
  await submitAddress(PAGE_URL)
  await emitPageLoad(device)
}

export async function renderBrowserScreen(existingDevice?: TestDevice) {
  const device = await renderApp(existingDevice)
  await openPage(device)
  return device
}

export function tapSnapButton() {
  return runAction(() => fireGestureHandler(getByGestureTestId('snap-tap')))
}

/** Opens the Recording panel by tapping SNAP and answering for the page. */
export async function snapPage(device: TestDevice, reply?: Partial<TimeReply>) {
  await tapSnapButton()
  await replyToRequest(device, 'capture', buildTimeReply(reply))
  await waitForTouchGuard()
}

export function runAccessibilityAction(
  buttonName: string | RegExp,
  actionName: string
) {
  return runAction(() =>
    fireEvent(getButton(buttonName), 'accessibilityAction', {
      nativeEvent: { actionName },
    })
  )
}
