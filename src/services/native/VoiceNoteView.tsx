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
  const pendingSeekSecRef = useRef<number | null>(null)
  const [context, setContext] = useState<AudioContext | null>(null)
  const [isLoaded, setIsLoaded] = useState(false)
  const reportError = useEffectEvent(onError)

  function flushPendingSeek(): void {
    if (pendingSeekSecRef.current === null) return
    audioRef.current?.seekToTime(pendingSeekSecRef.current)
    pendingSeekSecRef.current = null
  }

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
        if (isCancelled) return
        flushPendingSeek()
        audioRef.current?.play()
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

  useImperativeHandle(ref, () => ({
    // The decoder starts on `play`. Until then its queue of 16 seeks can overflow, which mutes it permanently.
    seek(positionSec) {
      pendingSeekSecRef.current = positionSec
      if (isLoaded && isPlaying) flushPendingSeek()
      else onProgress(positionSec)
    },
  }))

  function handleLoad(): void {
    // `Audio` loads the file again after each end.
    if (isLoaded) return
    pendingSeekSecRef.current ??= startPositionSec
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
