/** Plays or pauses `element`. Calls `onBlocked` when the browser's autoplay policy refuses playback. */
export function setElementPlaying(
  element: HTMLMediaElement,
  isPlaying: boolean,
  onBlocked: (error: DOMException) => void
): void {
  if (!isPlaying) {
    element.pause()
    return
  }
  element.play().catch((error: DOMException) => {
    // `play` also rejects after a `pause` call, and after a load failure, which the `error` event reports.
    if (error.name === 'NotAllowedError') onBlocked(error)
  })
}
