import { useIsFocused } from '@react-navigation/native'
import { useEffect, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { useStore } from 'zustand'
import type { SkipStepSec } from '@/features/prefs/prefs'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useIsOnline } from '@/features/runtime/useIsOnline'
import { t } from '@/i18n'
import type { MediaFailure } from '@/services/video'
import type { PlaybackState } from './playbackState'

/** Slightly longer than the progress interval, so the motion does not stall between events. */
const PROGRESS_TIMING = { duration: 300, easing: Easing.linear }
/** A larger change of position is a seek, which is not animated. */
const MAX_PROGRESS_STEP_SEC = 2

export function usePlaybackState<Value>(
  selector: (state: PlaybackState) => Value
): Value {
  return useStore(useRuntime().playback.store, selector)
}

export type PlaybackFailure = MediaFailure | 'offline'

/** Media that has loaded keeps playing from its buffer without a connection. */
export function usePlaybackFailure(): PlaybackFailure | null {
  const isOnline = useIsOnline()
  return usePlaybackState(({ media, loadStatus, failure }) =>
    !isOnline && media?.sourceType === 'url' && loadStatus !== 'ready'
      ? 'offline'
      : failure
  )
}

/** Returns the text of the temporary state to show over the media, if there is one. */
export function usePlaybackStatusText(): string | null {
  const isOnline = useIsOnline()
  return usePlaybackState(({ media, loadStatus, transport, isBuffering }) => {
    if (loadStatus === 'loading') return t('playback.status.loading')
    if (transport === 'ended') return t('playback.status.ended')
    if (!isBuffering || transport !== 'playing') return null
    // A player whose buffer is empty can wait for a long time before it reports an error.
    return !isOnline && media?.sourceType === 'url'
      ? t('common.noConnection')
      : t('playback.status.buffering')
  })
}

const skipSubscription = () => (): void => {}

/** Re-renders only when the value that `selector` derives from the position changes, and never on a covered screen. */
export function usePosition<Value>(
  selector: (positionSec: number) => Value
): Value {
  const { playhead } = useRuntime().playback
  const subscribe = useIsFocused() ? playhead.store.subscribe : skipSubscription
  return useSyncExternalStore(subscribe, () => selector(playhead.positionSec))
}

export function useSkipStepSec(): SkipStepSec {
  const defaultStepSec = useStore(
    useRuntime().prefs.store,
    (prefs) => prefs.skipStepSec
  )
  return usePlaybackState((state) => state.skipStepSec) ?? defaultStepSec
}

/** Follows the position on the UI thread without re-rendering. It animates only on a visible screen. */
export function useAnimatedPositionSec(): SharedValue<number> {
  const { playhead } = useRuntime().playback
  const isFocused = useIsFocused()
  const animatedSec = useSharedValue(playhead.positionSec)

  useEffect(() => {
    if (!isFocused) return
    animatedSec.set(playhead.positionSec)
    return playhead.store.subscribe(({ positionSec }, previous) => {
      const isSeek =
        Math.abs(positionSec - previous.positionSec) > MAX_PROGRESS_STEP_SEC
      const isAnimated = !isSeek && AppState.currentState === 'active'
      animatedSec.set(
        isAnimated ? withTiming(positionSec, PROGRESS_TIMING) : positionSec
      )
    })
  }, [animatedSec, isFocused, playhead])

  return animatedSec
}
