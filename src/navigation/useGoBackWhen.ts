import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

/** Closes the screen once it is focused and its subject no longer exists. */
export function useGoBackWhen(isObsolete: boolean): void {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  useEffect(() => {
    if (isObsolete && isFocused) navigation.goBack()
  }, [isFocused, isObsolete, navigation])
}
