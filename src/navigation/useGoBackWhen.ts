import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

/** Closes the screen once `isObsolete` is true and the screen is focused. */
export function useGoBackWhen(isObsolete: boolean): void {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  useEffect(() => {
    if (isObsolete && isFocused) navigation.goBack()
  }, [isFocused, isObsolete, navigation])
}
