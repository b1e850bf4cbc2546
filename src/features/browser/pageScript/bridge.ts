import type { PageCommand, PageMessage } from '../pageProtocol'

type PageGlobals = {
  __hearmark?: { runCommand(command: PageCommand): void }
  ReactNativeWebView?: { postMessage(data: string): void }
  webkit?: { messageHandlers?: unknown }
}

export function getGlobals(frame: Window = window): PageGlobals {
  return frame as Window & PageGlobals
}

export function postToApp(message: PageMessage): void {
  getGlobals().ReactNativeWebView?.postMessage(JSON.stringify(message))
}

/** Android gives every frame the bridge, so the main frame is the outermost frame that has it. */
export function isMainFrame(): boolean {
  if (window.parent === window) return true
  const hasSameOriginParent = window.frameElement !== null
  return hasSameOriginParent && !getGlobals(window.parent).ReactNativeWebView
}

export function isIosWebView(): boolean {
  return getGlobals().webkit?.messageHandlers !== undefined
}
