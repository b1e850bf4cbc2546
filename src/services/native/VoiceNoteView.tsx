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

/** Orders `resume` and `close`, which are asynchronous and share one engine on iOS. */
const contextMutex = new Mutex()

export function VoiceNoteView({
  ref,
  uri,
  startPositionSec,
  onProgress,
  onEnd,
  onError,
}: VoiceNoteViewProps): ReactElement | null {
  const audioRef = useRef<AudioTagHandle>(null)
  const hasStartedRef = useRef(false)
  const [context, setContext] = useState<AudioContext | null>(null)
  const [isLoaded, setIsLoaded] = useState(false)
  const reportError = useEffectEvent(onError)

  const startPlayback = useEffectEvent(() => {
    audioRef.current?.seekToTime(startPositionSec)
    audioRef.current?.play()
    hasStartedRef.current = true
  })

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

    const resumeAndPlay = async (): Promise<void> => {
      // `play` does not restart a suspended context.
      await context.resume()
      if (!isCancelled) startPlayback()
    }

    contextMutex.runExclusive(resumeAndPlay).catch((error: unknown) => {
      if (!isCancelled) reportError(error)
    })
    return () => {
      isCancelled = true
    }
  }, [context, isLoaded])

  useImperativeHandle(ref, () => ({
    // The decoder starts on `play`. Until then its queue of 16 seeks can overflow, which mutes it permanently.
    seek(positionSec) {
      if (hasStartedRef.current) audioRef.current?.seekToTime(positionSec)
    },
  }))

  if (!context) return null
  return (
    <Audio
      ref={audioRef}
      context={context}
      source={uri}
      onLoad={() => setIsLoaded(true)}
      onPositionChange={onProgress}
      onEnded={onEnd}
      onError={onError}
    />
  )
}
