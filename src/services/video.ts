import type { Ref } from 'react'

export const MEDIA_FAILURES = [
  'notFound',
  'network',
  'unsupported',
  'unknown',
] as const
export type MediaFailure = (typeof MEDIA_FAILURES)[number]

export type LoadedMedia = {
  /** Null for a live stream or an unknown duration. */
  durationSec: number | null
  hasVideo: boolean
}

export type VideoViewHandle = {
  /** Valid after `onLoad`. */
  seek(positionSec: number): void
  /** Rejects when the player reports no valid position. May never settle, so callers set a timeout. */
  getPositionSec(): Promise<number>
}

export type VideoViewEvents = {
  onLoad: (media: LoadedMedia) => void
  /** Media time, finite and non-negative, about four times a second. */
  onProgress: (positionSec: number) => void
  onBufferingChange: (isBuffering: boolean) => void
  /** The system started or paused playback: lock-screen controls or unplugged headphones. */
  onRemotePlayingChange: (isPlaying: boolean) => void
  onEnd: () => void
  onError: (failure: MediaFailure) => void
}

/** Props of the media player, which fills its parent. To load a source again, remount it. */
export type VideoViewProps = VideoViewEvents & {
  ref?: Ref<VideoViewHandle>
  uri: string
  /** Shown on the lock screen, and read once, on mount. With null the player has no lock-screen controls. */
  title: string | null
  isPlaying: boolean
  rate: number
  volume: number
  keepsScreenAwake: boolean
}
