import { createStore } from 'zustand'
import { showToast } from '@/components/Toast'
import type { VoiceRecorder } from '@/features/recording/VoiceRecorder'
import type { CoreDependencies } from '@/features/runtime/runtime'
import { t } from '@/i18n'
import type { ProjectInput } from '@/types/models'
import { createId } from '@/utils/createId'
import { SnapEditor } from './SnapEditor'

export type CapturedMoment = { project: ProjectInput; positionSec: number }

/** What SNAP captures and the panel's play button controls: the app's player, or a page's media. */
export interface SnapTarget {
  /** Notifies its subscribers when `isPlaying` changes. */
  readonly store: { subscribe(listener: () => void): () => void }
  readonly isPlaying: boolean
  togglePlaying(): void
  /** Resolves with null when the capture is cancelled. */
  captureMoment(): Promise<CapturedMoment | null>
}

type SnapPanelState =
  { editor: null; target: null } | { editor: SnapEditor; target: SnapTarget }

/** Creates snaps and holds the one that the Recording panel shows. */
export class SnapPanelController {
  readonly store = createStore<SnapPanelState>(() => ({
    editor: null,
    target: null,
  }))
  /** True while the panel opens or closes. A second tap in that time does nothing. */
  private isBusy = false

  constructor(
    private readonly core: CoreDependencies,
    private readonly voiceRecorder: VoiceRecorder
  ) {}

  /** Opens the panel at the captured second, without waiting for the write. */
  async createSnap(target: SnapTarget): Promise<void> {
    if (this.isBusy || this.store.getState().editor) return
    this.isBusy = true
    this.core.services.triggerHaptic()
    const moment = await target.captureMoment().finally(() => {
      this.isBusy = false
    })
    if (!moment) return

    const { project, positionSec } = moment
    const isPage = project.sourceType === 'web'
    const snap = {
      id: createId(),
      timeSec: Math.floor(positionSec),
      text: '',
      voiceNote: null,
      pageUrl: isPage ? project.sourceUrl : null,
      pageTitle: isPage ? project.title : null,
      createdAt: new Date().toISOString(),
    }
    const editor = new SnapEditor(this.core, this.voiceRecorder, {
      snap,
      project,
      isStored: false,
    })
    this.store.setState({ editor, target })
    await editor.writeNote()
  }

  async startRecording(): Promise<void> {
    if (!this.isBusy) await this.store.getState().editor?.recording.start()
  }

  save(): Promise<void> {
    return this.closeAfter(
      async (editor) =>
        (await editor.save()) && editor.recording.status !== 'unjoined'
    )
  }

  /** Saves too. Once the panel has shown that the segments cannot be joined, it leaves them for the next launch. */
  close(): Promise<void> {
    if (this.store.getState().editor?.recording.status !== 'unjoined')
      return this.save()
    return this.closeAfter(async (editor) => {
      const isStored = await editor.writeNote()
      if (isStored) showToast(t('recording.keptForNextLaunch'))
      return isStored
    })
  }

  discard(): Promise<void> {
    const { repository, diagnostics } = this.core
    return this.closeAfter(async (editor) => {
      const isDeleted = await editor.deleteSnap()
      // Only a snap creates a web project, so discarding the first one must not leave the project behind.
      if (isDeleted && editor.project.sourceType === 'web') {
        await repository.projects
          .deleteIfEmpty(editor.project)
          .catch(diagnostics.recordError)
      }
      return isDeleted
    })
  }

  /** Closes the panel when `operation` resolves with true. */
  private async closeAfter(
    operation: (editor: SnapEditor) => Promise<boolean>
  ): Promise<void> {
    const { editor } = this.store.getState()
    if (this.isBusy || !editor) return
    this.isBusy = true
    const canClose = await operation(editor)
    this.isBusy = false
    if (!canClose) return
    this.store.setState({ editor: null, target: null })
    this.recordOutcome(editor)
  }

  private recordOutcome({
    isDeleted,
    project: { sourceType },
    store,
  }: SnapEditor): void {
    const { diagnostics, prefs } = this.core
    if (isDeleted) return diagnostics.track('snap_discarded', { sourceType })

    const { text, voiceNote } = store.getState().note
    diagnostics.track('snap_saved', {
      sourceType,
      hasVoiceNote: voiceNote !== null,
      hasText: text !== '',
    })
    if (!prefs.store.getState().hasSavedSnap) {
      prefs.update({ hasSavedSnap: true }).catch(diagnostics.recordError)
    }
  }
}
