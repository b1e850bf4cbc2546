import { getGlobals } from './bridge'
import { listDetachedMedia, trackMedia } from './mediaTracking'

type ScanResult = {
  /** In document order, followed by detached elements. */
  elements: HTMLMediaElement[]
  /** The frames that can have their own instance of this script. */
  frames: Window[]
}

/** A cross-origin window exposes its child frames by index. */
function listFrameTree(frame: Window): Window[] {
  const children = Array.from(
    { length: frame.length },
    (_, index) => frame[index]!
  )
  return [frame, ...children.flatMap(listFrameTree)]
}

function scanIframe(
  { contentWindow, contentDocument }: HTMLIFrameElement,
  result: ScanResult
): void {
  if (!contentWindow) return
  if (!contentDocument) {
    result.frames.push(...listFrameTree(contentWindow))
    return
  }
  if (getGlobals(contentWindow).__hearmark) result.frames.push(contentWindow)
  scanRoot(contentDocument, result)
}

function scanRoot(root: Document | ShadowRoot, result: ScanResult): void {
  // No selector matches a shadow host, so this visits every element.
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_ELEMENT)
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    // `instanceof` is false for an element of another frame.
    const { localName, shadowRoot } = node as Element
    if (shadowRoot) scanRoot(shadowRoot, result)
    if (localName === 'iframe') scanIframe(node as HTMLIFrameElement, result)
    if (localName === 'video' || localName === 'audio') {
      result.elements.push(node as HTMLMediaElement)
    }
  }
}

function hasSource(element: HTMLMediaElement): boolean {
  return Boolean(
    element.src || element.srcObject || element.querySelector('source')
  )
}

/** Searches the document, its open shadow roots and its same-origin frames, and tracks the media that it finds. */
export function scanDocument(): ScanResult {
  const result: ScanResult = { elements: [], frames: [] }
  scanRoot(document, result)
  result.elements.forEach(trackMedia)
  return {
    elements: [...result.elements, ...listDetachedMedia()].filter(hasSource),
    frames: result.frames,
  }
}
