import { AppState } from 'react-native'
import { createStore } from 'zustand'
import { showToast } from '@/components/Toast'
import type {
  AudioFocus,
  FocusLossReason,
} from '@/features/audioFocus/AudioFocus'
import type { SkipStepSec } from '@/features/prefs/prefs'
import type { CoreDependencies } from '@/features/runtime/runtime'
import type {
  CapturedMoment,
  SnapTarget,
} from '@/features/snaps/SnapPanelController'
import { t } from '@/i18n'
import type {
  LoadedMedia,
  MediaFailure,
  VideoViewEvents,
} from '@/services/video'
import { isSameSource, type ProjectSource } from '@/types/models'
import { clampSeekTarget } from './clampSeekTarget'
import { getResumePositionSec } from './getResumePositionSec'
import {
  CLOSED_STATE,
  isPlayRequested,
  type PlaybackRate,
  type PlaybackState,
} from './playbackState'
import { Playhead } from './Playhead'

/** Measured in media time, because Android runs no timers while the screen is locked. */
const POSITION_SAVE_INTERVAL_SEC = 5
/** iOS pauses the player for a call, and that event can precede the interruption event by up to this delay. */
const MAX_INTERRUPTION_DELAY_MS = 1000

/** Controls the app's one media player, which `PlaybackHost` renders from `store`. */
export class PlaybackController implements SnapTarget {
  readonly store = createStore<PlaybackState>(() => ({
    ...CLOSED_STATE,
    loadId: 0,
    rate: 1,
  }))
  readonly playhead = new Playhead()
  private savedPositionSec = 0
  private remotePauseTimeMs = -Infinity

  readonly viewEvents: VideoViewEvents = {
    onLoad: (loadedMedia) => this.handleLoad(loadedMedia),
    onProgress: (positionSec) => this.handleProgress(positionSec),
    onBufferingChange: (isBuffering) => this.store.setState({ isBuffering }),
    onRemotePlayingChange: (isPlaying) =>
      isPlaying ? this.handleRemotePlay() : this.handleRemotePause(),
    onEnd: () => this.handleEnd(),
    onError: (failure) => this.handleFailure(failure),
  }

  constructor(
    private readonly core: CoreDependencies,
    private readonly audioFocus: AudioFocus
  ) {
    core.connectivity.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) this.handleReconnection()
    })
  }

  private get state(): PlaybackState {
    return this.store.getState()
  }

  get isPlaying(): boolean {
    return isPlayRequested(this.state)
  }

  /** Plays `source` from `startSec`, or else from its project's resume position. */
  async open(source: ProjectSource, startSec?: number): Promise<void> {
    if (isSameSource(this.state.media, source)) {
      this.saveProject()
      if (startSec !== undefined) this.seek(startSec)
      void this.play()
      return
    }

    const project = await this.core.repository.projects.findBySource(source)
    this.savePosition()
    this.playhead.reset(startSec ?? getResumePositionSec(project))
    this.store.setState({
      ...CLOSED_STATE,
      media: project ?? { mediaKind: 'unknown', durationSec: null, ...source },
      loadId: this.state.loadId + 1,
      transport: 'starting',
    })
  }

  close(): void {
    this.savePosition()
    this.store.setState(CLOSED_STATE)
    void this.audioFocus.release('media')
  }

  /** Loads the media again and continues at the same position. */
  reload(): void {
    this.store.setState({
      loadId: this.state.loadId + 1,
      loadStatus: 'loading',
      failure: null,
      transport: 'starting',
    })
  }

  async play(): Promise<void> {
    if (this.state.loadStatus === 'failed') return this.reload()
    if (this.state.transport === 'playing') return
    if (this.state.transport === 'ended') this.seek(0)
    this.store.setState({ transport: 'starting' })
    if (this.state.loadStatus === 'ready') await this.startPlaying()
  }

  pause(): void {
    if (this.state.transport === 'ended') return
    this.store.setState({ transport: 'paused' })
    this.savePosition()
  }

  togglePlaying(): void {
    if (this.isPlaying) this.pause()
    else void this.play()
  }

  /** Before the media has loaded, this sets the position at which it will start. */
  seek(targetSec: number): void {
    const { media, loadStatus, transport } = this.state
    if (!media || loadStatus !== 'ready') return this.playhead.reset(targetSec)
    if (transport === 'ended') this.store.setState({ transport: 'paused' })
    this.playhead.seek(clampSeekTarget(targetSec, media.durationSec))
    this.savePosition()
  }

  skip(offsetSec: number): void {
    this.seek(this.playhead.positionSec + offsetSec)
  }

  setRate(rate: PlaybackRate): void {
    this.core.diagnostics.track('speed_changed', {})
    this.store.setState({ rate })
  }

  setSkipStep(skipStepSec: SkipStepSec): void {
    this.store.setState({ skipStepSec })
  }

  updateTitle({ title, ...source }: ProjectSource): void {
    const { media } = this.state
    if (media && isSameSource(media, source))
      this.store.setState({ media: { ...media, title } })
  }

  async captureMoment(): Promise<CapturedMoment> {
    const { media } = this.state
    if (!media) throw new Error('captureMoment requires open media')
    return {
      project: media,
      positionSec: await this.playhead.queryPositionSec(),
    }
  }

  savePosition(): void {
    const { media, loadStatus } = this.state
    if (!media || loadStatus !== 'ready') return
    this.savedPositionSec = this.playhead.positionSec
    this.core.repository.projects
      .saveLastPosition(media, this.savedPositionSec)
      .catch(this.core.diagnostics.recordError)
  }

  /** Creates the project of the loaded media, or marks it as recently used. */
  private saveProject(): void {
    const { media, loadStatus } = this.state
    if (!media || loadStatus !== 'ready') return
    // Playback continues after a failed write. SNAP writes the project again and reports a failure.
    this.core.repository.projects
      .upsert(media)
      .catch(this.core.diagnostics.recordError)
  }

  private async startPlaying(): Promise<void> {
    try {
      await this.audioFocus.acquire('media', (reason) =>
        this.handleFocusLoss(reason)
      )
    } catch (error) {
      this.core.diagnostics.recordError(error)
      this.pause()
      showToast(t('playback.audioUnavailable'), 'danger')
    }
    const { transport, loadStatus } = this.state
    if (transport === 'starting' && loadStatus === 'ready') {
      this.store.setState({ transport: 'playing' })
    }
  }

  private handleFocusLoss(reason: FocusLossReason): void {
    const wasPlaying =
      this.isPlaying ||
      Date.now() - this.remotePauseTimeMs < MAX_INTERRUPTION_DELAY_MS
    if (!wasPlaying) return
    this.pause()
    if (reason !== 'interrupted') return
    this.core.diagnostics.track('playback_interrupted', {})
    this.store.setState({ transport: 'interrupted' })
    this.audioFocus.scheduleResume(() => {
      if (this.state.transport === 'interrupted') void this.play()
    })
  }

  /** The player is already running, so a refusal of audio focus must change the state back to pause it. */
  private handleRemotePlay(): void {
    if (this.state.transport === 'ended') this.seek(0)
    this.store.setState({ transport: 'playing' })
    void this.startPlaying()
  }

  private handleRemotePause(): void {
    if (this.isPlaying) this.remotePauseTimeMs = Date.now()
    this.pause()
  }

  /** In the background the media loads but stays paused, because the user may have stopped listening long ago. */
  private handleReconnection(): void {
    const { media, loadStatus, transport } = this.state
    if (media?.sourceType !== 'url' || loadStatus === 'ready') return
    this.core.diagnostics.track('playback_reconnected', {})
    this.reload()
    if (transport === 'paused' || AppState.currentState === 'background')
      this.pause()
  }

  private handleLoad({ durationSec, hasVideo }: LoadedMedia): void {
    const { media: pendingMedia, loadStatus, transport } = this.state
    if (!pendingMedia || loadStatus !== 'loading') return
    const mediaKind = hasVideo ? 'video' : 'audio'
    const media = { ...pendingMedia, durationSec, mediaKind } as const
    this.store.setState({ media, loadStatus: 'ready' })
    this.core.diagnostics.track('media_opened', {
      sourceType: media.sourceType,
      mediaKind,
      isLive: durationSec === null,
    })
    this.saveProject()
    if (this.playhead.positionSec > 0) this.seek(this.playhead.positionSec)
    if (transport !== 'starting') return
    // A voice note that started during the load is the user's later request.
    if (this.audioFocus.isHeldBy('voiceNote')) this.pause()
    else void this.startPlaying()
  }

  private handleProgress(positionSec: number): void {
    const { loadStatus, transport } = this.state
    if (loadStatus !== 'ready' || transport === 'ended') return
    this.playhead.handleProgress(positionSec)
    const unsavedSec = Math.abs(
      this.playhead.positionSec - this.savedPositionSec
    )
    if (unsavedSec >= POSITION_SAVE_INTERVAL_SEC) this.savePosition()
  }

  private handleEnd(): void {
    this.playhead.reset(
      this.state.media?.durationSec ?? this.playhead.positionSec
    )
    this.store.setState({ transport: 'ended', isBuffering: false })
    this.savePosition()
  }

  private handleFailure(failure: MediaFailure): void {
    const { media, loadStatus } = this.state
    if (!media || loadStatus === 'failed') return
    this.core.diagnostics.track('media_failed', {
      sourceType: media.sourceType,
      cause: failure,
      hadLoaded: loadStatus === 'ready',
    })
    this.savePosition()
    this.store.setState({
      loadStatus: 'failed',
      failure,
      transport: this.isPlaying ? 'interrupted' : 'paused',
      isBuffering: false,
    })
    void this.audioFocus.release('media')
  }
}
