import { useNavigation } from '@react-navigation/native'

/** `goBack` pops the top screen, so the returned function does nothing once the calling screen has lost focus. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation()

  return () => {
    if (navigation.isFocused()) navigation.goBack()
  }
}
