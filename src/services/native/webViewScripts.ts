export const COMMIT_MESSAGE = 'hearmark:commit'

/** Runs at document start. On iOS the library has no event between a request and the end of its load. */
export const COMMIT_SCRIPT = `if (window === window.top) window.ReactNativeWebView.postMessage('${COMMIT_MESSAGE}')`

/**
 * Runs at document end. The library's view is transparent, so a page with a dark `color-scheme` and
 * no background would show white text on the white canvas.
 */
export const DARK_CANVAS_SCRIPT = `if (window === window.top && document.body) {
  const root = document.documentElement;
  const metaScheme = document.querySelector('meta[name=color-scheme][content*=dark]');
  const hasDarkScheme = metaScheme !== null || /dark/.test(getComputedStyle(root).colorScheme);
  const isTransparent = [root, document.body]
    .map((element) => getComputedStyle(element))
    .every((style) => style.backgroundColor === 'rgba(0, 0, 0, 0)' && style.backgroundImage === 'none');
  if (hasDarkScheme && isTransparent) root.style.backgroundColor = 'Canvas';
}`

/** Ends with `true`, because iOS logs a warning for a result that it cannot serialize. */
export function joinScripts(...scripts: string[]): string {
  return [...scripts, 'true'].join('\n;')
}
