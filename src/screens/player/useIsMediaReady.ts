import { usePlaybackState } from '@/features/playback/hooks'

export function useIsMediaReady(): boolean {
  return usePlaybackState((state) => state.loadStatus === 'ready')
}
