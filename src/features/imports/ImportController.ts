import { AppState } from 'react-native'
import { createStore } from 'zustand'
import { showToast } from '@/components/Toast'
import { MEDIA_EXTENSION_PATTERN } from '@/features/links/findAddress'
import type { CoreDependencies } from '@/features/runtime/runtime'
import { t } from '@/i18n'
import type { PickedFile } from '@/services/filePicker'
import type { LoadedMedia } from '@/services/video'
import type { Project, ProjectInput } from '@/types/models'
import { createId } from '@/utils/createId'
import { getStorageFailure } from '@/utils/storageFailure'
import { truncateText } from '@/utils/truncateText'
import {
  findFormat,
  FREE_SPACE_MARGIN_BYTES,
  getSizeFailure,
  IMPORTS_DIRECTORY,
  type ImportFailure,
} from './importRules'

const PROGRESS_INTERVAL_MS = 250

type ImportState = {
  /** The file being imported. */
  job: { project: ProjectInput; sizeBytes: number | null } | null
  copiedBytes: number
  /** Set while `ImportHost` must load the copy in a player and report the result. */
  onProbeResult: ((media: LoadedMedia | null) => void) | null
  failure: ImportFailure | null
  isSheetOpen: boolean
}

const IDLE_STATE: ImportState = {
  job: null,
  copiedBytes: 0,
  onProbeResult: null,
  failure: null,
  isSheetOpen: false,
}

/** Imports one file at a time: check, copy, verify that it plays, then store its rows. */
export class ImportController {
  readonly store = createStore(() => IDLE_STATE)
  private isBusy = false

  constructor(private readonly core: CoreDependencies) {}

  /** Resolves with the project to open, or with null after a cancellation or a failure, or when the user is no longer waiting. */
  async importFile(): Promise<Project | null> {
    if (this.isBusy) {
      this.store.setState(({ job }) => ({ isSheetOpen: job !== null }))
      return null
    }
    this.isBusy = true
    this.store.setState(IDLE_STATE)
    const result = await this.pickAndStoreFile()
    this.isBusy = false
    return result && this.reportResult(result)
  }

  /** The copy continues, and a toast reports its result. */
  dismissSheet(): void {
    this.store.setState({ isSheetOpen: false })
  }

  private async pickAndStoreFile(): Promise<Project | ImportFailure | null> {
    const { services, diagnostics } = this.core
    let file: PickedFile | null = null
    let result: Project | ImportFailure | null
    try {
      file = await services.pickMediaFile()
      result = file && (await this.storeFile(file))
    } catch (error) {
      diagnostics.recordError(error)
      result =
        getStorageFailure(error) === 'diskFull' ? 'diskFull' : 'copyFailed'
    }

    const { job } = this.store.getState()
    if (job && typeof result === 'string') {
      await services.fileSystem
        .remove(job.project.sourceKey)
        .catch(diagnostics.recordError)
    }
    await file?.release().catch(diagnostics.recordError)
    return result
  }

  private async storeFile(file: PickedFile): Promise<Project | ImportFailure> {
    const { services, repository, diagnostics } = this.core
    // The picker returns no metadata for a file that it could not open or download.
    if (file.name === null && file.mimeType === null) return 'copyFailed'
    const format = findFormat(file)
    if (!format) return 'wrongType'
    const declaredSizeFailure = getSizeFailure(file.sizeBytes)
    if (declaredSizeFailure) return declaredSizeFailure
    const requiredBytes = (file.sizeBytes ?? 0) + FREE_SPACE_MARGIN_BYTES
    if ((await services.fileSystem.getFreeBytes()) < requiredBytes)
      return 'diskFull'

    const id = createId()
    const localPath = `${IMPORTS_DIRECTORY}/${id}.${format.extension}`
    const originalName = file.name ?? ''
    const project: ProjectInput = {
      sourceType: 'file',
      sourceKey: localPath,
      sourceUrl: null,
      title:
        originalName.trim().replace(MEDIA_EXTENSION_PATTERN, '') ||
        t('sourceTypes.file'),
      mediaKind: format.mediaKind,
      durationSec: null,
    }
    this.store.setState({
      job: { project, sizeBytes: file.sizeBytes },
      isSheetOpen: true,
    })

    const sizeBytes = await this.copyFile(file, localPath)
    if (sizeBytes < (file.sizeBytes ?? 0)) return 'copyFailed'
    const sizeFailure = getSizeFailure(sizeBytes)
    if (sizeFailure) return sizeFailure
    const media = await this.probeCopy()
    if (!media) return 'unplayable'

    const importedAt = new Date().toISOString()
    return repository.importedFiles
      .insert(
        {
          id,
          originalName,
          localPath,
          mimeType: format.mimeType,
          sizeBytes,
          importedAt,
        },
        {
          ...project,
          mediaKind: media.hasVideo ? 'video' : 'audio',
          durationSec: media.durationSec,
        }
      )
      .catch((error) => {
        diagnostics.recordError(error)
        return getStorageFailure(error)
      })
  }

  /** Resolves with the size of the copy. The native copy reports no progress, so its size is polled. */
  private async copyFile(file: PickedFile, localPath: string): Promise<number> {
    const updateCopiedBytes = async (): Promise<number> => {
      const copiedBytes =
        (await this.core.services.fileSystem.getSizeBytes(localPath)) ?? 0
      this.store.setState({ copiedBytes })
      return copiedBytes
    }
    const timer = setInterval(
      () => updateCopiedBytes().catch(this.core.diagnostics.recordError),
      PROGRESS_INTERVAL_MS
    )
    await file.copyTo(localPath).finally(() => clearInterval(timer))
    return updateCopiedBytes()
  }

  private async probeCopy(): Promise<LoadedMedia | null> {
    const media = await new Promise<LoadedMedia | null>((onProbeResult) =>
      this.store.setState({ onProbeResult })
    )
    this.store.setState({ onProbeResult: null })
    return media
  }

  private reportResult(result: Project | ImportFailure): Project | null {
    const { job, isSheetOpen, copiedBytes } = this.store.getState()
    const wasDismissed = job !== null && !isSheetOpen
    const failure = typeof result === 'string' ? result : null
    this.core.diagnostics.track('import_ended', {
      outcome: failure ?? 'saved',
      sizeMb: copiedBytes / 1024 ** 2,
    })
    this.store.setState({
      ...IDLE_STATE,
      failure,
      isSheetOpen: failure !== null && !wasDismissed,
    })

    if (typeof result === 'string') {
      if (wasDismissed)
        showToast(
          t('imports.failedToast', { cause: t(`imports.failures.${result}`) }),
          'danger'
        )
      return null
    }
    // Opening the project starts playback, which must not happen in the background.
    if (!wasDismissed && AppState.currentState !== 'background') return result
    showToast(
      t('imports.finishedToast', { title: truncateText(result.title, 60) })
    )
    return null
  }
}
