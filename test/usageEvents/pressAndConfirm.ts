import { screen, userEvent } from '@testing-library/react-native'
import { advanceTime, pressButton } from '../renderApp'

/** Presses the button `name`, then the button of the same name in its confirmation sheet. */
export async function pressAndConfirm(name: string) {
  await pressButton(name)
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1)!)
  await advanceTime(0)
}
