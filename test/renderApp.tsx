import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'
import type { LoadedMedia } from '@/services/video'
import { App } from '../App'
import { createTestDevice, type TestDevice } from './createTestDevice'
import { EPISODE_URL } from './factories'

/** Runs `action`, then the promises and renders that it causes. */
export async function runAction(action: () => unknown) {
  await act(async () => {
    void action()
    await jest.advanceTimersByTimeAsync(0)
  })
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

export async function renderApp(existingDevice?: TestDevice) {
  const device = existingDevice ?? (await createTestDevice())
  render(<App services={device.services} />)
  // One turn creates the runtime, and the next runs the first screen's queries.
  await advanceTime(0)
  await advanceTime(0)
  return device
}

/** Unmounts the app and launches a new process on the same storage. */
export async function relaunchApp(
  { storage }: TestDevice,
  diagnosticsEndpoint: string | null = null
) {
  screen.unmount()
  await advanceTime(0)
  const device = await createTestDevice(storage)
  device.services.diagnosticsEndpoint = diagnosticsEndpoint
  return renderApp(device)
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name })
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(getButton(name))
  await advanceTime(0)
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime(0)
}

export async function submitLink(link: string) {
  await enterText('Paste an audio or video link', link)
  await pressButton('Open link')
}

export function emitMediaLoad(
  device: TestDevice,
  media: Partial<LoadedMedia> = {}
) {
  return runAction(() =>
    device.videoView
      .getProps()
      .onLoad({ durationSec: 600, hasVideo: false, ...media })
  )
}

/** Moves the fake player to `positionSec` and emits its progress event. */
export function emitProgress(device: TestDevice, positionSec: number) {
  device.videoView.getPositionSec.mockResolvedValue(positionSec)
  return runAction(() => device.videoView.getProps().onProgress(positionSec))
}

export function emitAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock
  const activeCalls = calls.filter(
    (_, index) => results[index]!.value.remove.mock.calls.length === 0
  )
  AppState.currentState = state
  return runAction(() => activeCalls.forEach(([, listener]) => listener(state)))
}

type PlayerOptions = Partial<LoadedMedia> & {
  device?: TestDevice
  positionSec?: number
}

/** Launches the app and plays `EPISODE_URL` in Player. */
export async function renderPlayerScreen({
  device: existingDevice,
  positionSec,
  ...media
}: PlayerOptions = {}) {
  const device = await renderApp(existingDevice)
  await submitLink(EPISODE_URL)
  await emitMediaLoad(device, media)
  if (positionSec !== undefined) await emitProgress(device, positionSec)
  return device
}

/** The Recording panel ignores Save, Discard and its backdrop just after it opens. */
export function waitForTouchGuard() {
  return advanceTime(500)
}

export async function openRecordingPanel() {
  await pressButton('SNAP')
  await waitForTouchGuard()
}

/** Records `durationSec` of audio and leaves the recording active. */
export async function startRecording(device: TestDevice, durationSec: number) {
  await pressButton('Record')
  await runAction(() => device.services.recorder.emitAudio(durationSec))
}

/** Makes the mounted video view throw `error` while it renders. */
export async function throwRenderError(device: TestDevice, error: Error) {
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation()
  await runAction(() => device.videoView.failRender(error))
  logError.mockRestore()
}
