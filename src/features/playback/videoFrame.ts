import { create } from 'zustand'

type VideoFrameState = {
  /** Where `PlaybackHost` shows the video, relative to the app's root view. Null hides it. */
  frame: { left: number; top: number; width: number; height: number } | null
  /** The video cannot move with a screen, so it is hidden during Player's transitions. */
  isTransitioning: boolean
}

export const useVideoFrameStore = create<VideoFrameState>(() => ({
  frame: null,
  isTransitioning: false,
}))

export const playerTransitionListeners = {
  transitionStart: (): void =>
    useVideoFrameStore.setState({ isTransitioning: true }),
  transitionEnd: (): void =>
    useVideoFrameStore.setState({ isTransitioning: false }),
  // iOS emits no `transitionEnd` after a cancelled back swipe.
  gestureCancel: (): void =>
    useVideoFrameStore.setState({ isTransitioning: false }),
}
