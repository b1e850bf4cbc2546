import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react'
import type { VoiceNoteViewProps } from '@/services/audio'
import { setElementPlaying } from './mediaElement'

export function VoiceNoteView({
  ref,
  uri,
  startPositionSec,
  isPlaying,
  onProgress,
  onEnd,
  onError,
}: VoiceNoteViewProps): ReactElement {
  const audioRef = useRef<HTMLAudioElement>(null)

  function seek(positionSec: number): void {
    audioRef.current!.currentTime = positionSec
  }

  useImperativeHandle(ref, () => ({ seek }), [])

  const handleBlocked = useEffectEvent(onError)
  useEffect(() => {
    setElementPlaying(audioRef.current!, isPlaying, (error) =>
      handleBlocked(error)
    )
  }, [isPlaying])

  return (
    <audio
      ref={audioRef}
      src={uri}
      onLoadedMetadata={() => seek(startPositionSec)}
      onTimeUpdate={(event) => onProgress(event.currentTarget.currentTime)}
      onEnded={() => onEnd()}
      onError={(event) => onError(event.currentTarget.error)}
    />
  )
}
