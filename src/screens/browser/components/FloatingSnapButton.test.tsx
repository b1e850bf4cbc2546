import { fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils'
import {
  getCommands,
  openPage,
  renderBrowserScreen,
  runAccessibilityAction,
} from '../../../../test/browser'
import {
  advanceTime,
  getButton,
  relaunchApp,
  runAction,
} from '../../../../test/renderApp'

const BUTTON_SIZE = 72
const FRAME_DURATION_MS = 17

/** Lays out an area in which the button can travel `rangeX` by `rangeY`. */
async function emitLayout(rangeX: number, rangeY: number) {
  const layout = { width: rangeX + BUTTON_SIZE, height: rangeY + BUTTON_SIZE }
  await runAction(() =>
    fireEvent(screen.getByLabelText('SNAP'), 'layout', {
      nativeEvent: { layout },
    })
  )
  await advanceTime(FRAME_DURATION_MS)
}

/** The button starts at the bottom right: x 300, y 600. */
async function renderButton() {
  const device = await renderBrowserScreen()
  await emitLayout(300, 600)
  return device
}

function dragButton(translationX: number, translationY: number) {
  return runAction(() =>
    fireGestureHandler(getByGestureTestId('snap-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX, translationY },
      { state: State.END },
    ])
  )
}

async function expectButtonOffset({ x, y }: { x: number; y: number }) {
  await advanceTime(FRAME_DURATION_MS)
  expect(
    screen.getByTestId('snap-position').props.jestAnimatedStyle.value
  ).toEqual({
    transform: [{ translateX: x }, { translateY: y }, { scale: 1 }],
  })
}

it('stays inside its area when dragged beyond it', async () => {
  await renderButton()

  await dragButton(-1000, 1000)

  await expectButtonOffset({ x: 0, y: 600 })
})

it('keeps its position after a relaunch', async () => {
  const device = await renderButton()
  await dragButton(-150, -450)

  await openPage(await relaunchApp(device))
  await emitLayout(300, 600)

  await expectButtonOffset({ x: 150, y: 150 })
})

it('keeps its relative position after a rotation', async () => {
  await renderButton()
  await dragButton(-150, 0)

  await emitLayout(700, 200)

  await expectButtonOffset({ x: 350, y: 200 })
})

it('does not capture after a drag', async () => {
  const device = await renderButton()

  await dragButton(-150, 0)

  expect(getCommands(device, 'capture')).toEqual([])
})

it.each([
  ['TalkBack', () => runAccessibilityAction('SNAP', 'activate')],
  [
    'VoiceOver',
    () => runAction(() => fireEvent(getButton('SNAP'), 'accessibilityTap')),
  ],
])(
  'captures without moving when %s activates it',
  async (_, activateButton) => {
    const device = await renderButton()

    await activateButton()

    expect(getCommands(device, 'capture')).toHaveLength(1)
    await expectButtonOffset({ x: 300, y: 600 })
  }
)

it('moves to the next corner by an accessibility action', async () => {
  await renderButton()

  await runAccessibilityAction('SNAP', 'move')

  await expectButtonOffset({ x: 0, y: 600 })
})
