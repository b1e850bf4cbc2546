/** The time after a command during which the player's events are attributed to that command. */
export const COMMAND_SETTLE_MS = 500

type RemoteChangeDetector = {
  recordPlayingCommand(isPlaying: boolean): void
  /** iOS pauses the player for the duration of a seek. */
  recordSeekCommand(): void
  /** Returns true when `isPlaying` is a change that the app did not command. */
  detectChange(isPlaying: boolean): boolean
}

/**
 * react-native-video emits the same events for the app's commands and for lock-screen controls.
 * The detector compares timestamps because Android runs no timers in the background.
 */
export function createRemoteChangeDetector(): RemoteChangeDetector {
  let expectedIsPlaying = false
  let lastCommandTimeMs = -Infinity

  return {
    recordPlayingCommand(isPlaying) {
      // A command that mirrors a remote change causes no event, and must not hide the next remote change.
      if (isPlaying === expectedIsPlaying) return
      expectedIsPlaying = isPlaying
      lastCommandTimeMs = Date.now()
    },

    recordSeekCommand() {
      lastCommandTimeMs = Date.now()
    },

    detectChange(isPlaying) {
      const isSettling = Date.now() - lastCommandTimeMs < COMMAND_SETTLE_MS
      if (isSettling || isPlaying === expectedIsPlaying) return false
      expectedIsPlaying = isPlaying
      return true
    },
  }
}
