import { useEffect, useState, type ReactNode } from 'react'
import { AppState, StyleSheet, View } from 'react-native'
import { useServices } from '@/services/ServicesContext'
import type { LoadedMedia } from '@/services/video'
import { useAppStateChange } from '@/utils/useAppStateChange'

const LOAD_TIMEOUT_MS = 30_000

function ignoreEvent(): void {}

type MediaProbeProps = {
  path: string
  /** Receives null when the file cannot be played. */
  onResult: (media: LoadedMedia | null) => void
}

/** Loads a file in a second, paused player, so that checking it does not interrupt the media that is playing. */
export function MediaProbe({ path, onResult }: MediaProbeProps): ReactNode {
  const { VideoView, fileSystem } = useServices()
  const [isAppActive, setIsAppActive] = useState(
    AppState.currentState !== 'background'
  )
  useAppStateChange(setIsAppActive)

  // Android mounts no views in the background, so only time in the foreground counts.
  useEffect(() => {
    if (!isAppActive) return
    const timer = setTimeout(() => onResult(null), LOAD_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [isAppActive, onResult])

  return (
    <View aria-hidden style={styles.offscreen}>
      <VideoView
        uri={fileSystem.getUri(path)}
        title={null}
        isPlaying={false}
        rate={1}
        volume={0}
        keepsScreenAwake={false}
        onLoad={onResult}
        onError={() => onResult(null)}
        onProgress={ignoreEvent}
        onBufferingChange={ignoreEvent}
        onRemotePlayingChange={ignoreEvent}
        // Android ends a file that has no samples without reporting a load.
        onEnd={() => onResult(null)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', left: -100, width: 16, height: 16 },
})
