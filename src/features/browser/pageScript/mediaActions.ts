import { selectMedia, type MediaQuery } from './mediaSelection'
import { scanDocument } from './scanDocument'

export type MediaAction =
  { type: 'seek'; timeSec: number } | { type: 'pause' } | { type: 'play' }

let pausedElement: HTMLMediaElement | undefined

function playElement(element: HTMLMediaElement): void {
  element.play().catch(() => {
    // Playback was refused, and a seek still needs the metadata.
    if (element.preload === 'none') element.preload = 'metadata'
  })
}

/** False before the metadata has loaded. The browser would move any other seek to the nearest seekable position. */
function canSeekTo({ seekable }: HTMLMediaElement, timeSec: number): boolean {
  return (
    seekable.length > 0 &&
    timeSec >= Math.floor(seekable.start(0)) &&
    timeSec <= seekable.end(seekable.length - 1)
  )
}

/** Applies `action` to the media of this frame. */
export function runMediaAction(action: MediaAction): void {
  const { elements } = scanDocument()
  const query: MediaQuery = {
    selection: action.type === 'seek' ? 'first' : 'playing',
    timeMs: Date.now(),
  }
  const selectedElement = selectMedia(elements, query)?.element
  if (!selectedElement) return

  switch (action.type) {
    case 'seek':
      if (canSeekTo(selectedElement, action.timeSec)) {
        selectedElement.currentTime = action.timeSec
      }
      playElement(selectedElement)
      break
    case 'pause':
      selectedElement.pause()
      pausedElement = selectedElement
      break
    case 'play':
      playElement(
        elements.find((element) => element === pausedElement) ?? selectedElement
      )
      pausedElement = undefined
      break
  }
}
