import { createStore } from 'zustand'
import { showToast } from '@/components/Toast'
import type { VoiceRecorder } from '@/features/recording/VoiceRecorder'
import type { CoreDependencies } from '@/features/runtime/runtime'
import { t } from '@/i18n'
import type { ProjectInput } from '@/types/models'
import { createId } from '@/utils/createId'
import { SnapEditor } from './SnapEditor'

export type CapturedMoment = { project: ProjectInput; positionSec: number }

/** Creates snaps and holds the one that the Recording panel shows. */
export class SnapPanelController {
  readonly store = createStore<{ editor: SnapEditor | null }>(() => ({
    editor: null,
  }))
  /** True while the panel opens or closes. A second tap in that time does nothing. */
  private isBusy = false

  constructor(
    private readonly core: CoreDependencies,
    private readonly voiceRecorder: VoiceRecorder
  ) {}

  /** Opens the panel at the captured second, without waiting for the write. */
  async createSnap(
    captureMoment: () => Promise<CapturedMoment>
  ): Promise<void> {
    if (this.isBusy || this.store.getState().editor) return
    this.isBusy = true
    this.core.services.triggerHaptic()
    const { project, positionSec } = await captureMoment().finally(() => {
      this.isBusy = false
    })

    const snap = {
      id: createId(),
      timeSec: Math.floor(positionSec),
      text: '',
      voiceNote: null,
      pageUrl: null,
      pageTitle: null,
      createdAt: new Date().toISOString(),
    }
    const editor = new SnapEditor(this.core, this.voiceRecorder, {
      snap,
      project,
      isStored: false,
    })
    this.store.setState({ editor })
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
    return this.closeAfter((editor) => editor.deleteSnap())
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
    this.store.setState({ editor: null })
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
