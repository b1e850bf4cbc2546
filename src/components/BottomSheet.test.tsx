import { render } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform, Text } from 'react-native'
import { GestureHandlerRootView, State } from 'react-native-gesture-handler'
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils'
import { runAction } from '../../test/renderApp'
import { BottomSheet } from './BottomSheet'

function renderSheet() {
  const onRequestClose = jest.fn()
  render(
    <BottomSheet onRequestClose={onRequestClose}>
      <Text>Content</Text>
    </BottomSheet>,
    { wrapper: GestureHandlerRootView }
  )
  return onRequestClose
}

it.each([
  ['closes after a long drag', { translationY: 81 }, 1],
  ['closes after a fast drag', { translationY: 20, velocityY: 801 }, 1],
  ['stays open after a short drag', { translationY: 80 }, 0],
  [
    'stays open when the system cancels a drag',
    { translationY: 200, state: State.CANCELLED },
    0,
  ],
])('%s', async (_, endEvent, expectedCloseCount) => {
  const onRequestClose = renderSheet()

  await runAction(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, ...endEvent },
    ])
  )

  expect(onRequestClose).toHaveBeenCalledTimes(expectedCloseCount)
})

if (Platform.OS === 'android') {
  it('closes on the back button', async () => {
    const onRequestClose = renderSheet()

    await runAction(() => DeviceEventEmitter.emit('hardwareBackPress'))

    expect(onRequestClose).toHaveBeenCalledTimes(1)
  })
}
