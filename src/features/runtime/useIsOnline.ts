import { useStore } from 'zustand'
import { useRuntime } from './RuntimeContext'

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity, (state) => state.isOnline)
}
