import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
  type SyntheticEvent,
} from 'react'
import type { MediaFailure, VideoViewProps } from '@/services/video'
import { EPISODE, PODCAST_ORIGIN } from '../samples'

type VideoEvent = SyntheticEvent<HTMLVideoElement>

/** A media element reports one error code for every failed load, so a second request finds the cause. */
async function classifyFailure(uri: string): Promise<MediaFailure> {
  try {
    const response = await fetch(uri, { mode: 'no-cors', cache: 'no-store' })
    await response.body?.cancel()
    // The browser hides the status of a cross-origin response.
    if (response.type === 'opaque') return 'unknown'
    if (response.status === 404) return 'notFound'
    return response.ok ? 'unsupported' : 'unknown'
  } catch {
    return 'network'
  }
}

export function VideoView({
  ref,
  uri,
  isPlaying,
  rate,
  volume,
  onLoad,
  onProgress,
  onBufferingChange,
  onRemotePlayingChange,
  onEnd,
  onError,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null)
  const mediaUrl = uri.startsWith(`${PODCAST_ORIGIN}/`) ? EPISODE.url : uri

  useImperativeHandle(ref, () => {
    const video = videoRef.current!
    return {
      seek(positionSec) {
        video.currentTime = positionSec
      },
      getPositionSec: async () => video.currentTime,
    }
  }, [])

  // `NotAllowedError` is the autoplay policy. `play` also rejects after a `pause` call, and after a load
  // failure, which the `error` event reports.
  const handlePlayError = useEffectEvent((error: DOMException) => {
    if (error.name === 'NotAllowedError') onRemotePlayingChange(false)
  })
  useEffect(() => {
    const video = videoRef.current!
    if (isPlaying) video.play().catch((error) => handlePlayError(error))
    else video.pause()
  }, [isPlaying])

  useEffect(() => {
    const video = videoRef.current!
    video.playbackRate = rate
    video.volume = volume
  }, [rate, volume])

  function handleLoadedMetadata({ currentTarget: video }: VideoEvent): void {
    onLoad({
      durationSec: Number.isFinite(video.duration) ? video.duration : null,
      hasVideo: video.videoWidth > 0,
    })
  }

  // A state that differs from `isPlaying` comes from a media key or the browser's media controls.
  function handlePlayingChange({ currentTarget: video }: VideoEvent): void {
    const isElementPlaying = !video.paused
    if (isElementPlaying !== isPlaying && !video.ended && !video.error) {
      onRemotePlayingChange(isElementPlaying)
    }
  }

  return (
    <video
      ref={videoRef}
      src={mediaUrl}
      preload="auto"
      playsInline
      style={videoStyle}
      onLoadedMetadata={handleLoadedMetadata}
      onTimeUpdate={(event) => onProgress(event.currentTarget.currentTime)}
      onWaiting={() => onBufferingChange(true)}
      onCanPlay={() => onBufferingChange(false)}
      onPlay={handlePlayingChange}
      onPause={handlePlayingChange}
      onEnded={() => onEnd()}
      onError={async () => {
        const failure = await classifyFailure(mediaUrl)
        // An unmounted view must not report its failure as the next source's.
        if (videoRef.current) onError(failure)
      }}
    />
  )
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
}
