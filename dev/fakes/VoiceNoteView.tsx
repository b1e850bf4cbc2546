import { useImperativeHandle, useRef, type ReactElement } from 'react'
import type { VoiceNoteViewProps } from '@/services/audio'

export function VoiceNoteView({
  ref,
  uri,
  startPositionSec,
  onProgress,
  onEnd,
  onError,
}: VoiceNoteViewProps): ReactElement {
  const audioRef = useRef<HTMLAudioElement>(null)

  function seek(positionSec: number): void {
    audioRef.current!.currentTime = positionSec
  }

  useImperativeHandle(ref, () => ({ seek }), [])

  return (
    <audio
      ref={audioRef}
      src={uri}
      autoPlay
      onLoadedMetadata={() => seek(startPositionSec)}
      onTimeUpdate={(event) => onProgress(event.currentTarget.currentTime)}
      onEnded={() => onEnd()}
      onError={(event) => onError(event.currentTarget.error)}
    />
  )
}
