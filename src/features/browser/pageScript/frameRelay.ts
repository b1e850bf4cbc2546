// The main frame addresses each descendant frame directly, so a frame between them needs no script.
import { runMediaAction, type MediaAction } from './mediaActions'
import { selectMedia, type MediaQuery, type MediaState } from './mediaSelection'
import { scanDocument } from './scanDocument'

type FrameMessage =
  MediaAction | { type: 'read'; query: MediaQuery } | { type: 'announce' }

const MESSAGE_PREFIX = '{"hearmark":'

/** A frame without this script never replies. */
const UNKNOWN_FRAME_TIMEOUT_MS = 100
/** An announced frame has played media, and may be busy. The app waits 3 s. */
const ANNOUNCED_FRAME_TIMEOUT_MS = 2500

const announcedFrames = new WeakSet<MessageEventSource>()

/** Sends JSON text, because many pages pass every message to `JSON.parse`. */
export function postToFrame(
  frame: Window,
  message: FrameMessage,
  ports: MessagePort[] = []
): void {
  frame.postMessage(JSON.stringify({ hearmark: message }), '*', ports)
}

function listAncestors(frame: Window): Window[] {
  const { parent } = frame
  return !parent || parent === frame ? [] : [parent, ...listAncestors(parent)]
}

export function announceFrame(): void {
  for (const ancestor of listAncestors(window)) {
    postToFrame(ancestor, { type: 'announce' })
  }
}

/** Resolves with undefined when `frame` has no media or does not reply. The app validates the values that reach it. */
export function readFrameState(
  frame: Window,
  query: MediaQuery
): Promise<MediaState | undefined> {
  const timeoutMs = announcedFrames.has(frame)
    ? ANNOUNCED_FRAME_TIMEOUT_MS
    : UNKNOWN_FRAME_TIMEOUT_MS
  const { port1, port2 } = new MessageChannel()
  return new Promise<MediaState | undefined>((resolve) => {
    const timer = setTimeout(() => {
      announcedFrames.delete(frame)
      resolve(undefined)
    }, timeoutMs)
    port1.onmessage = ({ data }) => {
      clearTimeout(timer)
      resolve(data)
    }
    postToFrame(frame, { type: 'read', query }, [port2])
  }).finally(() => port1.close())
}

function handleMessage({ data, source, ports }: MessageEvent): void {
  if (!source || typeof data !== 'string' || !data.startsWith(MESSAGE_PREFIX))
    return
  const message: FrameMessage = JSON.parse(data).hearmark
  if (message.type === 'announce') {
    announcedFrames.add(source)
    return
  }

  // An embedded frame, such as an ad, must not read or control the page's media.
  if (!listAncestors(window).includes(source as Window)) return
  if (message.type === 'read') {
    const media = selectMedia(scanDocument().elements, message.query)
    ports[0]?.postMessage(media?.state)
  } else {
    runMediaAction(message)
  }
}

export function installFrameRelay(): void {
  window.addEventListener('message', handleMessage)
}
