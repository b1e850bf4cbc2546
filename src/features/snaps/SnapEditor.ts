import { Mutex } from 'async-mutex'
import { createStore, type StoreApi } from 'zustand'
import { showToast } from '@/components/Toast'
import { isRecordingActive, Recording } from '@/features/recording/Recording'
import type { VoiceRecorder } from '@/features/recording/VoiceRecorder'
import type { CoreDependencies } from '@/features/runtime/runtime'
import { t } from '@/i18n'
import type { Note, ProjectInput, SnapInput, VoiceNote } from '@/types/models'
import { getStorageFailure, type StorageFailure } from '@/utils/storageFailure'

const AUTOSAVE_INTERVAL_MS = 500

type SnapEditorState = {
  note: Note
  /** The note that the database holds. Null until a new snap is inserted. */
  storedNote: Note | null
  /** Why the last write of `note` failed. */
  failure: StorageFailure | null
}

/** Edits one snap and saves each change. After a failed write it keeps the note, and the next write retries. */
export class SnapEditor {
  readonly store: StoreApi<SnapEditorState>
  readonly recording: Recording
  readonly snap: SnapInput
  readonly project: ProjectInput
  isDeleted = false
  private readonly mutex = new Mutex()
  /** The audio files that this snap owns. A replaced file stays until its replacement is stored. */
  private readonly audioPaths = new Set<string>()
  private autosaveTimer: ReturnType<typeof setTimeout> | undefined

  /** Unless `isStored`, the first write inserts `snap` into `project`. */
  constructor(
    private readonly core: CoreDependencies,
    voiceRecorder: VoiceRecorder,
    {
      snap,
      project,
      isStored,
    }: { snap: SnapInput; project: ProjectInput; isStored: boolean }
  ) {
    this.snap = snap
    this.project = project
    const note = { text: snap.text, voiceNote: snap.voiceNote }
    this.store = createStore<SnapEditorState>(() => ({
      note,
      storedNote: isStored ? note : null,
      failure: null,
    }))
    this.recording = new Recording(core, voiceRecorder, snap.id, (voiceNote) =>
      this.attachVoiceNote(voiceNote)
    )
    if (snap.voiceNote) this.audioPaths.add(snap.voiceNote.audioPath)
  }

  setText(text: string): void {
    this.updateNote({ text })
    this.autosaveTimer ??= setTimeout(
      () => this.writeNote(),
      AUTOSAVE_INTERVAL_MS
    )
  }

  removeVoiceNote(): Promise<boolean> {
    this.core.diagnostics.track('voice_note_removed', {})
    this.updateNote({ voiceNote: null })
    return this.save()
  }

  /** Writes pending changes while a recording continues. Resolves with false when the write fails. */
  async writeNote(): Promise<boolean> {
    clearTimeout(this.autosaveTimer)
    this.autosaveTimer = undefined

    const failure = await this.runWrite(async () => {
      const { snaps } = this.core.repository
      const { note, storedNote } = this.store.getState()
      if (this.isDeleted || note === storedNote) return
      if (storedNote) await snaps.updateNote(this.snap.id, note)
      else await snaps.insert(this.project, { ...this.snap, ...note })
      this.store.setState({ storedNote: note })
      await this.removeAudioExcept([note, this.store.getState().note])
    })
    this.store.setState({ failure })
    return failure === null
  }

  /** Stops an active recording and writes the note. Resolves with false when either fails. */
  async save(): Promise<boolean> {
    const wasRecording = isRecordingActive(this.recording.store.getState())
    await this.recording.stop()
    if (!(await this.recording.commitNote(() => this.writeNote()))) return false
    return !(wasRecording && this.recording.hasFailed)
  }

  /** Deletes the row, then its audio. When the write fails, it deletes nothing, shows the cause and resolves with false. */
  async deleteSnap(): Promise<boolean> {
    const failure = await this.runWrite(async () => {
      if (this.store.getState().storedNote) {
        await this.core.repository.snaps.deleteById(this.snap.id)
      }
      this.isDeleted = true
    })
    if (failure) {
      showToast(t(`storage.failures.${failure}`), 'danger')
      return false
    }

    clearTimeout(this.autosaveTimer)
    await this.recording.discard()
    await this.removeAudioExcept([])
    return true
  }

  private attachVoiceNote(voiceNote: VoiceNote): Promise<boolean> {
    this.audioPaths.add(voiceNote.audioPath)
    this.updateNote({ voiceNote })
    return this.writeNote()
  }

  private updateNote(changes: Partial<Note>): void {
    this.store.setState(({ note }) => ({ note: { ...note, ...changes } }))
  }

  /** Resolves with the cause when `operation` rejects, and otherwise with null. */
  private async runWrite(
    operation: () => Promise<void>
  ): Promise<StorageFailure | null> {
    try {
      await this.mutex.runExclusive(operation)
      return null
    } catch (error) {
      this.core.diagnostics.recordError(error)
      return getStorageFailure(error)
    }
  }

  private async removeAudioExcept(notes: Note[]): Promise<void> {
    const unusedPaths = [...this.audioPaths].filter((path) =>
      notes.every(({ voiceNote }) => voiceNote?.audioPath !== path)
    )
    for (const path of unusedPaths) {
      this.audioPaths.delete(path)
      await this.core.services.fileSystem
        .remove(path)
        .catch(this.core.diagnostics.recordError)
    }
  }
}
