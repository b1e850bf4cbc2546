import { useEffect, useState } from 'react'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { BrowserController } from './BrowserController'

/** Creates the controller of a Browser screen. While the screen is mounted, page media replaces the app's own player. */
export function useBrowser(): BrowserController {
  const runtime = useRuntime()
  const [browser] = useState(() => new BrowserController(runtime))

  useEffect(() => {
    runtime.playback.pause()
    const detachPage = runtime.audioFocus.attachPage(() =>
      browser.media.setIsPlaying(false)
    )
    const unsubscribe = runtime.connectivity.subscribe(
      ({ isOnline }, previous) => {
        if (isOnline && !previous.isOnline && !browser.store.getState().page)
          browser.reload()
      }
    )
    return () => {
      detachPage()
      unsubscribe()
      browser.dispose()
    }
  }, [browser, runtime])

  return browser
}
