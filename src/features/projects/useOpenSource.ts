import { useNavigation } from '@react-navigation/native'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useStorageErrorHandler } from '@/features/runtime/useStorageErrorHandler'
import type { AppNavigation } from '@/navigation/routes'
import type { ProjectSource } from '@/types/models'

type OpenOptions = {
  startSec?: number
  /** Removes the current screen from the stack, and returns to the destination when it is open already. */
  closesScreen?: boolean
}

/** Returns a function that plays `source` and shows its screen. */
export function useOpenSource(): (
  source: ProjectSource,
  options?: OpenOptions
) => Promise<void> {
  const { playback } = useRuntime()
  const navigation = useNavigation<AppNavigation>()
  const handleStorageError = useStorageErrorHandler()

  return async (source, { startSec, closesScreen } = {}) => {
    if (source.sourceType === 'web') {
      const params = { url: source.sourceUrl ?? source.sourceKey, startSec }
      return closesScreen
        ? navigation.popTo('Browser', params)
        : navigation.navigate('Browser', params)
    }
    try {
      await playback.open(source, startSec)
      if (closesScreen) navigation.popTo('Player')
      else navigation.navigate('Player', undefined, { pop: true })
    } catch (error) {
      handleStorageError(error)
    }
  }
}
