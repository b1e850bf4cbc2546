/** How long the page script looks for media after a `seek` command. Time during an ad does not count. */
export const RESTORE_TIMEOUT_MS = 10_000

/** The page script shortens `title` and `url` to this many characters. */
export const MAX_MESSAGE_FIELD_LENGTH = 8192

/** From the app to the page. A command holds only its type and numbers, so no text is interpolated into injected code. */
export type PageCommand =
  | { type: 'capture'; requestId: number; tapTimeMs: number }
  | { type: 'seek'; requestId: number; timeSec: number }
  | { type: 'readTitle'; requestId: number }
  | { type: 'cancelSeek' }
  /** Hides the page's keyboard, which `Keyboard.dismiss` does not reach and which would cover a sheet. */
  | { type: 'blur' }
  | { type: 'pause' }
  /** Resumes the element that `pause` paused, or else the one that `capture` selects. */
  | { type: 'play' }

/** From the page to the app. */
export type PageMessage =
  | {
      type: 'time'
      requestId: number
      /** The position at the time of the tap, or 0 without media. */
      currentTime: number
      /** 0 for a live stream, an unknown duration or no media. */
      duration: number
      title: string
      url: string
      /** `unknown` means that the page has no media element. */
      mediaKind: 'audio' | 'video' | 'unknown'
      isPlaying: boolean
    }
  | { type: 'seekResult'; requestId: number; isRestored: boolean }
  | { type: 'title'; requestId: number; title: string }
  /** The user pulled down at the top of the page. */
  | { type: 'refresh' }
