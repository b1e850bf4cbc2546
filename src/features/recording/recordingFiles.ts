import type { Recorder } from '@/services/audio'
import type { Services } from '@/services/services'
import type { VoiceNote } from '@/types/models'
import { createId } from '@/utils/createId'
import { getStorageFailure } from '@/utils/storageFailure'

export const RECORDINGS_DIRECTORY = 'recordings'

/** A segment up to this size holds no audio. */
const MAX_HEADER_BYTES = 4096
/** Joining the longest recording writes 9.6 MB. */
const LOW_DISK_BYTES = 10 * 1024 ** 2

/** Encoders report a full disk without naming it, so any `error` below `LOW_DISK_BYTES` of free space counts as one. */
export async function isDiskFull(
  { fileSystem }: Services,
  error: unknown
): Promise<boolean> {
  const freeBytes = await fileSystem.getFreeBytes().catch(() => Infinity)
  return getStorageFailure(error) === 'diskFull' || freeBytes < LOW_DISK_BYTES
}

export function getSegmentDirectory(snapId: string): string {
  return `${RECORDINGS_DIRECTORY}/${snapId}`
}

/** Reads twice, because the library reports a transient I/O error and a corrupt file with the same error. */
async function isSegmentPlayable(
  recorder: Recorder,
  path: string
): Promise<boolean> {
  const durationSec = await recorder
    .getDurationSec(path)
    .catch(() => recorder.getDurationSec(path))
    .catch(() => 0)
  return durationSec > 0
}

/**
 * The segment that was open when the process or the recorder failed has no index and cannot be read.
 * Only one is open at a time, so this rejects when several hold audio and none can be read.
 */
export async function listPlayableSegments(
  { fileSystem, recorder }: Services,
  snapId: string
): Promise<string[]> {
  const directory = getSegmentDirectory(snapId)
  const entries = await fileSystem.listDirectory(directory)
  const paths = entries.map(({ name }) => `${directory}/${name}`).sort()

  const playablePaths: string[] = []
  let unreadableCount = 0
  for (const path of paths) {
    if (await isSegmentPlayable(recorder, path)) playablePaths.push(path)
    else if (((await fileSystem.getSizeBytes(path)) ?? 0) > MAX_HEADER_BYTES)
      unreadableCount++
  }
  if (unreadableCount > 1 && playablePaths.length === 0) {
    throw new Error(`Cannot read any of ${paths.length} files in ${directory}`)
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
