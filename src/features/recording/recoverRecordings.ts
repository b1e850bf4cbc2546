import type { CoreDependencies } from '@/features/runtime/runtime'
import type { Snap } from '@/types/models'
import type { StorageFailure } from '@/utils/storageFailure'
import {
  getSegmentDirectory,
  isDiskFull,
  joinRecording,
  RECORDINGS_DIRECTORY,
} from './recordingFiles'

export type RecoveredNote = { timeSec: number; hasVoiceNote: boolean }
export type Recovery = RecoveredNote | { failure: StorageFailure }

/** Resolves with null when the segments are already part of the snap's voice note. */
async function attachSegments(
  { services, repository }: CoreDependencies,
  snap: Snap
): Promise<RecoveredNote | null> {
  const voiceNote = await joinRecording(services, snap.id, [])
  if (!voiceNote) return { timeSec: snap.timeSec, hasVoiceNote: false }
  // The process ended after it stored the joined file and before it removed the segments.
  if (voiceNote.audioDurationSec === snap.voiceNote?.audioDurationSec)
    return null

  await repository.snaps.updateNote(snap.id, { text: snap.text, voiceNote })
  return { timeSec: snap.timeSec, hasVoiceNote: true }
}

/**
 * Attaches the finished segments of each interrupted recording to its snap.
 * After a failure the segments stay for the next launch. `repairStorage` removes a replaced file.
 */
export async function recoverRecordings(
  core: CoreDependencies
): Promise<Recovery[]> {
  const { services, repository, diagnostics } = core
  const entries = await services.fileSystem.listDirectory(RECORDINGS_DIRECTORY)
  const snapIds = entries
    .filter((entry) => entry.isDirectory)
    .map((entry) => entry.name)

  const recoveries: Recovery[] = []
  for (const snapId of snapIds) {
    try {
      const snap = await repository.snaps.findById(snapId)
      const recovery = snap && (await attachSegments(core, snap))
      if (recovery) {
        recoveries.push(recovery)
        diagnostics.track('recording_recovered', {
          hasVoiceNote: recovery.hasVoiceNote,
        })
      }
      await services.fileSystem
        .remove(getSegmentDirectory(snapId))
        .catch(diagnostics.recordError)
    } catch (error) {
      diagnostics.recordError(error)
      const isFull = await isDiskFull(services, error)
      recoveries.push({ failure: isFull ? 'diskFull' : 'writeFailed' })
    }
  }
  return recoveries
}
