import type { QueryClient } from '@tanstack/react-query'
import { createStore, type StoreApi } from 'zustand'
import { AudioFocus } from '@/features/audioFocus/AudioFocus'
import { ConsentController } from '@/features/diagnostics/ConsentController'
import type { Diagnostics } from '@/features/diagnostics/diagnostics'
import type { DiagnosticsController } from '@/features/diagnostics/DiagnosticsController'
import { ImportController } from '@/features/imports/ImportController'
import { PlaybackController } from '@/features/playback/PlaybackController'
import { loadPrefs, type PrefsController } from '@/features/prefs/prefs'
import type { Recovery } from '@/features/recording/recoverRecordings'
import { VoiceRecorder } from '@/features/recording/VoiceRecorder'
import { SnapPanelController } from '@/features/snaps/SnapPanelController'
import { openRepository, type Repository } from '@/services/database/repository'
import type { Services } from '@/services/services'
import { createQueryClient } from './createQueryClient'
import { repairStorage } from './repairStorage'

/** What every controller depends on. */
export type CoreDependencies = {
  services: Services
  repository: Repository
  diagnostics: Diagnostics
  prefs: PrefsController
  connectivity: StoreApi<{ isOnline: boolean }>
}

/** The state and controllers that live outside React, for as long as the app runs. */
export type Runtime = CoreDependencies & {
  queryClient: QueryClient
  diagnostics: DiagnosticsController
  consent: ConsentController
  audioFocus: AudioFocus
  playback: PlaybackController
  voiceRecorder: VoiceRecorder
  snapPanel: SnapPanelController
  imports: ImportController
  /** The interrupted recordings that the user has not been told about. */
  recoveries: Recovery[]
  /** The paths that a row referenced at launch and that `recordings/` did not hold. */
  missingAudioPaths: ReadonlySet<string>
}

export async function createRuntime(
  services: Services,
  diagnostics: DiagnosticsController
): Promise<Runtime> {
  const prefs = await loadPrefs(services.keyValueStorage, diagnostics)
  const consent = new ConsentController(diagnostics, prefs)
  // Not awaited, so a diagnostics fault cannot delay the launch.
  consent.applyStoredConsent().catch(diagnostics.recordError)

  const repository = await openRepository(services.openNotesDatabase())
  const connectivity = createStore(() => ({ isOnline: true }))
  services.addConnectionListener((isOnline) =>
    connectivity.setState({ isOnline })
  )
  const core = { services, repository, diagnostics, prefs, connectivity }
  const { recoveries, missingAudioPaths } = await repairStorage(core)

  const audioFocus = new AudioFocus(services.audioSession, diagnostics)
  const voiceRecorder = new VoiceRecorder(core, audioFocus)

  return {
    ...core,
    queryClient: createQueryClient(core),
    consent,
    recoveries,
    missingAudioPaths,
    audioFocus,
    playback: new PlaybackController(core, audioFocus),
    voiceRecorder,
    imports: new ImportController(core),
    snapPanel: new SnapPanelController(core, voiceRecorder),
  }
}
