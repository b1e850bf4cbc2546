import { PAGE_SCRIPT_BUNDLE } from './generated/pageScriptBundle'
import type { PageCommand } from './pageProtocol'

// Each script ends with `true`, because WKWebView reports an error for a result that it cannot serialize.

/** The bundle of ./pageScript. A second evaluation in the same document has no effect. */
export const PAGE_SCRIPT = `${PAGE_SCRIPT_BUNDLE}true;`

/** Includes the page script, because Android's early injection is unreliable. */
export function createCommandScript(command: PageCommand): string {
  return `${PAGE_SCRIPT}window.__hearmark.runCommand(${JSON.stringify(command)});true;`
}
