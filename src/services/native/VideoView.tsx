import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react'
import { Platform, StyleSheet } from 'react-native'
import Video, {
  type OnLoadData,
  type OnPlaybackRateChangeData,
  type OnVideoErrorData,
  type ReactVideoSource,
  type VideoRef,
} from 'react-native-video'
import type { VideoViewProps } from '../video'
import { getMediaFailure } from './mediaFailure'
import { createRemoteChangeDetector } from './remoteChangeDetector'

function createSource(uri: string, title: string | null): ReactVideoSource {
  return {
    // The library recognizes only lowercase schemes.
    uri: uri.replace(/^[a-z]+:/i, (scheme) => scheme.toLowerCase()),
    metadata: { title: title ?? undefined },
  }
}

/** An unknown time is about -9.2e15 on Android and can be NaN on iOS. */
function isValidTime(timeSec: number): boolean {
  return Number.isFinite(timeSec) && timeSec >= 0
}

export function VideoView({
  ref,
  uri,
  title,
  isPlaying,
  rate,
  volume,
  keepsScreenAwake,
  onLoad,
  onProgress,
  onBufferingChange,
  onRemotePlayingChange,
  onEnd,
  onError,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<VideoRef>(null)
  const reportedRateRef = useRef(0)
  // A changed `source` reloads the media on iOS.
  const [source] = useState(() => createSource(uri, title))
  const [detector] = useState(createRemoteChangeDetector)
  const [isLoaded, setIsLoaded] = useState(false)
  const shouldPlay = isLoaded && isPlaying

  // On iOS, changing a rate other than 1 runs a paused player for 100 ms.
  const [appliedRate, setAppliedRate] = useState(rate)
  if (shouldPlay && appliedRate !== rate) setAppliedRate(rate)

  const sendPlayingCommand = useCallback(
    (nextIsPlaying: boolean) => {
      detector.recordPlayingCommand(nextIsPlaying)
      if (nextIsPlaying) videoRef.current?.resume()
      else videoRef.current?.pause()
    },
    [detector]
  )

  // Volume and pause state use commands, because Android applies no props while the app is in the
  // background. They wait for the load, because a command is lost until the native view exists.
  // React runs the effects of a store update in a microtask, so Android's suspended timers do not delay them.
  useEffect(() => {
    if (isLoaded) videoRef.current?.setVolume(volume)
  }, [isLoaded, volume])

  useEffect(() => {
    if (isLoaded) sendPlayingCommand(isPlaying)
  }, [isLoaded, isPlaying, sendPlayingCommand])

  useImperativeHandle(
    ref,
    () => ({
      seek(positionSec) {
        detector.recordSeekCommand()
        videoRef.current?.seek(positionSec, 0)
      },
      async getPositionSec() {
        const positionSec = await videoRef.current?.getCurrentPosition()
        if (positionSec === undefined || !isValidTime(positionSec)) {
          throw new RangeError(
            `positionSec must be finite and non-negative, received ${positionSec}`
          )
        }
        return positionSec
      },
    }),
    [detector]
  )

  function handleLoad({ duration, naturalSize }: OnLoadData): void {
    setIsLoaded(true)
    onLoad({
      durationSec: isValidTime(duration) && duration > 0 ? duration : null,
      // The size of the video track. iOS reports no `videoTracks`.
      hasVideo: naturalSize.width > 0,
    })
  }

  function reportRemoteChange(): void {
    const isPlayerPlaying = reportedRateRef.current > 0
    if (detector.detectChange(isPlayerPlaying)) {
      onRemotePlayingChange(isPlayerPlaying)
    }
  }

  // iOS keeps its rate while buffering. Android reports 0 for buffering, errors and the end too,
  // but follows the rate with `onReadyForDisplay` only when the player is able to play.
  function handleRateChange({ playbackRate }: OnPlaybackRateChangeData): void {
    reportedRateRef.current = playbackRate
    if (Platform.OS === 'ios') reportRemoteChange()
  }

  // Android keeps playing when headphones are unplugged. iOS pauses, which changes the rate.
  // A paused player reports it too, so that playback does not resume on the speaker after a call.
  function handleAudioBecomingNoisy(): void {
    sendPlayingCommand(false)
    onRemotePlayingChange(false)
  }

  function handleEnd(): void {
    // Otherwise the next seek resumes playback.
    sendPlayingCommand(false)
    onEnd()
  }

  function handleError(event: OnVideoErrorData): void {
    sendPlayingCommand(false)
    onError(getMediaFailure(event))
  }

  return (
    <Video
      ref={videoRef}
      source={source}
      style={styles.video}
      resizeMode="contain"
      focusable={false}
      paused
      rate={appliedRate}
      preventsDisplaySleepDuringVideoPlayback={keepsScreenAwake}
      playInBackground
      playWhenInactive
      showNotificationControls={title !== null}
      // The AudioSession service owns the iOS session and Android's audio focus.
      disableAudioSessionManagement
      disableFocus
      onLoad={handleLoad}
      onProgress={({ currentTime }) => {
        if (isValidTime(currentTime)) onProgress(currentTime)
      }}
      onBuffer={({ isBuffering }) => onBufferingChange(isBuffering)}
      onPlaybackRateChange={handleRateChange}
      onReadyForDisplay={
        Platform.OS === 'android' ? reportRemoteChange : undefined
      }
      onAudioBecomingNoisy={handleAudioBecomingNoisy}
      onEnd={handleEnd}
      onError={handleError}
    />
  )
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%', pointerEvents: 'none' },
})
