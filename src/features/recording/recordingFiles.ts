import type { Services } from '@/services/services'
import type { VoiceNote } from '@/types/models'
import { createId } from '@/utils/createId'

export const RECORDINGS_DIRECTORY = 'recordings'

export function getSegmentDirectory(snapId: string): string {
  return `${RECORDINGS_DIRECTORY}/${snapId}`
}

/** A segment that was open when the process or the recorder failed has no index and cannot be read. */
async function listPlayableSegments(
  { fileSystem, recorder }: Services,
  snapId: string
): Promise<string[]> {
  const directory = getSegmentDirectory(snapId)
  const entries = await fileSystem.listDirectory(directory)
  const paths = entries.map(({ name }) => `${directory}/${name}`).sort()

  const playablePaths: string[] = []
  for (const path of paths) {
    const durationSec = await recorder.getDurationSec(path).catch(() => 0)
    if (durationSec > 0) playablePaths.push(path)
  }
  return playablePaths
}

/**
 * Joins the playable segments of `snapId` into a new file, or resolves with null when there are none.
 * The segments stay, so the recording can be recovered until a row references the new file.
 */
export async function joinRecording(
  services: Services,
  snapId: string,
  audioLevels: number[]
): Promise<VoiceNote | null> {
  const segmentPaths = await listPlayableSegments(services, snapId)
  if (segmentPaths.length === 0) return null

  const audioPath = `${RECORDINGS_DIRECTORY}/${createId()}.m4a`
  try {
    await services.recorder.joinSegments(segmentPaths, audioPath)
    const audioDurationSec = await services.recorder.getDurationSec(audioPath)
    return { audioPath, audioDurationSec, audioLevels }
  } catch (error) {
    await services.fileSystem.remove(audioPath)
    throw error
  }
}
