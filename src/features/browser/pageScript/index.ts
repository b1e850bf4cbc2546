// The entry point of the script that runs in every frame of a web page. See ../injectedScripts.ts.
import { getGlobals, isIosWebView } from './bridge'
import { runCommand } from './commands'
import { announceFrame, installFrameRelay } from './frameRelay'
import { installMediaTracking } from './mediaTracking'
import { installPullToRefresh } from './pullToRefresh'
import { scanDocument } from './scanDocument'

if (!getGlobals().__hearmark) {
  getGlobals().__hearmark = { runCommand }
  installMediaTracking(announceFrame)
  installFrameRelay()
  // iOS has a native refresh control.
  if (!isIosWebView()) installPullToRefresh()
  // A scan starts tracking the elements that precede the injection or are in a shadow root.
  scanDocument()
  window.addEventListener('load', scanDocument)
}
