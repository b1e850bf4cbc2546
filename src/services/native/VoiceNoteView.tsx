import { Mutex } from 'async-mutex'
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react'
import {
  Audio,
  AudioContext,
  getAudioDuration,
  type AudioTagHandle,
} from 'react-native-audio-api'
import type { VoiceNoteViewProps } from '../audio'

/** Orders `resume`, `suspend` and `close`, which run on a thread pool and share one engine on iOS. */
const contextMutex = new Mutex()

export function VoiceNoteView({
  ref,
  uri,
  startPositionSec,
  isPlaying,
  onProgress,
  onEnd,
  onError,
}: VoiceNoteViewProps): ReactElement | null {
  const audioRef = useRef<AudioTagHandle>(null)
  const [context, setContext] = useState<AudioContext | null>(null)
  const [isLoaded, setIsLoaded] = useState(false)
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    let isCancelled = false
    let createdContext: AudioContext | undefined

    async function openContext(): Promise<void> {
      // `Audio` reports no error for a missing or corrupt file.
      await getAudioDuration(uri)
      if (isCancelled) return
      createdContext = new AudioContext()
      setContext(createdContext)
    }

    openContext().catch((error: unknown) => {
      if (!isCancelled) reportError(error)
    })
    return () => {
      isCancelled = true
      void contextMutex.runExclusive(() => createdContext?.close())
    }
  }, [uri])

  useEffect(() => {
    if (!context || !isLoaded) return
    let isCancelled = false

    const applyPlayingState = async (): Promise<void> => {
      if (isPlaying) {
        // `play` does not restart a suspended context.
        await context.resume()
        if (!isCancelled) audioRef.current?.play()
      } else {
        audioRef.current?.pause()
        // A running context renders silence and keeps the audio output open.
        await context.suspend()
      }
    }

    contextMutex.runExclusive(applyPlayingState).catch((error: unknown) => {
      if (!isCancelled) reportError(error)
    })
    return () => {
      isCancelled = true
    }
  }, [context, isLoaded, isPlaying])

  useImperativeHandle(
    ref,
    () => ({
      seek: (positionSec) => audioRef.current?.seekToTime(positionSec),
    }),
    []
  )

  function handleLoad(): void {
    // `Audio` loads the file again after each end.
    if (isLoaded) return
    if (startPositionSec > 0) audioRef.current?.seekToTime(startPositionSec)
    setIsLoaded(true)
  }

  if (!context) return null
  return (
    <Audio
      ref={audioRef}
      context={context}
      source={uri}
      onLoad={handleLoad}
      onPositionChange={onProgress}
      onEnded={onEnd}
      onError={onError}
    />
  )
}
