import type { VoiceNoteViewHandle, VoiceNoteViewProps } from '@/services/audio'
import { openRepository } from '@/services/database/repository'
import type { ResponseHeaders } from '@/services/fetchHeaders'
import type { PickedFile } from '@/services/filePicker'
import type { Services } from '@/services/services'
import type { VideoViewHandle, VideoViewProps } from '@/services/video'
import type { WebViewHandle, WebViewProps } from '@/services/webView'
import {
  createFakeAudioSession,
  createFakeMicrophonePermission,
} from './fakes/audio'
import { createFakeConnection } from './fakes/connection'
import { createFakeDatabase, type FakeDatabase } from './fakes/database'
import { createFakeDiagnosticsServices } from './fakes/diagnostics'
import { createFakeFileSystem, type FakeFile } from './fakes/fileSystem'
import { createFakeMediaProbe } from './fakes/mediaProbe'
import { createFakeRecorder } from './fakes/recorder'
import { createFakeView } from './fakes/view'

/** The data that survives a relaunch. */
export async function createStorage() {
  return {
    database: await createFakeDatabase(),
    diagnosticsDatabase: null as FakeDatabase | null,
    files: new Map<string, FakeFile>(),
    keyValues: new Map<string, string>(),
  }
}

export type TestStorage = Awaited<ReturnType<typeof createStorage>>
export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>

/** Creates fake services. Passing another device's `storage` simulates a new process on that device. */
export async function createTestDevice(existingStorage?: TestStorage) {
  const storage = existingStorage ?? (await createStorage())
  const connection = createFakeConnection()
  const videoHandle = {
    seek: jest.fn(),
    getPositionSec: jest.fn(async () => 0),
  }
  const webViewHandle = {
    loadUrl: jest.fn(),
    goBack: jest.fn(),
    goForward: jest.fn(),
    reload: jest.fn(),
    evaluateScript: jest.fn(),
  }
  const webView = createFakeView<WebViewProps, WebViewHandle>(webViewHandle)
  const voiceNoteHandle = { seek: jest.fn() }
  const videoView = createFakeView<VideoViewProps, VideoViewHandle>(videoHandle)
  const mediaProbe = createFakeMediaProbe(storage.files, videoView.Component)
  const voiceNoteView = createFakeView<VoiceNoteViewProps, VoiceNoteViewHandle>(
    voiceNoteHandle
  )

  const services = {
    ...createFakeDiagnosticsServices(storage),
    openNotesDatabase: () => storage.database,
    keyValueStorage: {
      getItem: jest.fn(
        async (key: string) => storage.keyValues.get(key) ?? null
      ),
      setItem: jest.fn(
        async (key: string, value: string) =>
          void storage.keyValues.set(key, value)
      ),
    },
    fileSystem: createFakeFileSystem(storage.files),
    addConnectionListener: connection.addListener,
    fetchHeaders: jest.fn<Promise<ResponseHeaders>, [string]>(async () => ({
      status: 200,
      contentType: 'audio/mpeg',
    })),
    audioSession: createFakeAudioSession(),
    recorder: createFakeRecorder(storage.files),
    microphonePermission: createFakeMicrophonePermission(),
    VideoView: mediaProbe.Component,
    WebView: webView.Component,
    VoiceNoteView: voiceNoteView.Component,
    shareText: jest.fn<Promise<void>, [string]>(async () => {}),
    pickMediaFile: jest.fn<Promise<PickedFile | null>, []>(async () => null),
    triggerHaptic: jest.fn(),
    hideSplash: jest.fn(async () => {}),
  } satisfies Services

  return {
    storage,
    services,
    connection,
    /** For seeding and assertions. The app is not notified of its writes. */
    repository: await openRepository(storage.database),
    mediaProbe,
    videoView: { ...videoView, ...videoHandle },
    webView: { ...webView, ...webViewHandle },
    voiceNoteView: { ...voiceNoteView, ...voiceNoteHandle },
  }
}
