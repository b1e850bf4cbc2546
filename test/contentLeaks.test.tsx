import fc from 'fast-check'
import { EVENT_REGISTRY } from '@/features/diagnostics/eventRegistry'
import {
  emitPageFailure,
  emitPageLoad,
  finishRestore,
  snapPage,
  submitAddress,
} from './browser'
import type { TestDevice } from './createTestDevice'
import { createDeviceWithConsent } from './factories'
import { createFakeEndpoint } from './fakes/diagnostics'
import { createPickedFile } from './fakes/pickedFile'
import {
  emitMediaLoad,
  emitProgress,
  enterText,
  openRecordingPanel,
  pressButton,
  relaunchApp,
  renderApp,
  runAction,
  startRecording,
  submitLink,
  throwRenderError,
} from './renderApp'
import { importFile, renameProject } from './usageEvents/library'
import { selectSpeed } from './usageEvents/playback'
import { pressAndConfirm } from './usageEvents/pressAndConfirm'
import { recoverRecording } from './usageEvents/recording'

/** Every text contains `marker` and `positionSec`, so a search for the two also finds an encoded or partial leak. */
const contentArbitrary = fc
  .record({
    marker: fc.stringMatching(/^[g-z]{12}$/),
    positionSec: fc.integer({ min: 1_000_000, max: 9_000_000 }),
    suffix: fc.string({ unit: 'grapheme' }),
  })
  .map(({ marker, positionSec, suffix }) => ({
    marker,
    positionSec,
    url: `https://${marker}.example.org/${marker}.mp3?${marker}=${positionSec}`,
    fileName: `${marker} ${positionSec} ${suffix}.mp3`,
    title: `Renamed ${marker} ${positionSec} ${suffix}`,
    query: `${marker} ${positionSec}`,
    // The second line has the form of a Hermes stack frame.
    text: `${marker} ${suffix}\n    at ${marker} (address at /${marker}:1:${positionSec})`,
  }))

type Content = {
  url: string
  fileName: string
  title: string
  query: string
  text: string
  positionSec: number
}
type Step = (device: TestDevice, content: Content) => Promise<void>

function createError({ text, url }: Content) {
  return Object.assign(new Error(`${url} ${text}`, { cause: text }), {
    code: url,
  })
}

/** Each step starts and ends on Home. A feature that handles user content adds its own. */
const STEPS: Record<string, Step> = {
  async rejectLink(_device, { url }) {
    await submitLink(url.replace('https', 'ftp'))
  },

  async failImport(device, content) {
    const file = createPickedFile(device, { name: content.fileName })
    file.copyTo.mockRejectedValue(createError(content))
    device.services.pickMediaFile.mockResolvedValueOnce(file)
    await pressButton('Import file')
    await pressButton('Close')
  },

  async importAndRenameProject(device, { fileName, title, text }) {
    await importFile(device, { name: fileName })
    await emitMediaLoad(device)
    await renameProject(title)
    await openRecordingPanel()
    await enterText('Text note', text)
    await pressButton('Save')
    await pressButton('Back')
  },

  async searchShareAndDelete(_device, { query }) {
    await pressButton('Library')
    await enterText('Search notes and titles', query)
    await pressButton(/, 1 snap/)
    await pressButton('More')
    await pressButton('Share notes')
    await pressButton(/^0:00, /)
    await pressButton('Share')
    await pressAndConfirm('Delete')
    await pressButton('More')
    await pressButton('Delete project')
    await pressButton('Delete')
    await pressButton('Back')
  },

  async saveNote(device, { url, text, positionSec }) {
    await submitLink(url)
    await emitMediaLoad(device, { durationSec: positionSec * 10 })
    await emitProgress(device, positionSec)
    await openRecordingPanel()
    await startRecording(device, 5)
    await enterText('Text note', text)
    await pressButton('Save')
    await pressButton('Back')
  },

  async editNoteAndJump(_device, { url, text }) {
    await submitLink(url)
    await pressButton('Open note')
    await enterText('Text note', `${text} ${url}`)
    await pressButton('Jump to moment')
    await pressButton('Back')
  },

  async playAndRemoveVoiceNote(_device, { url }) {
    await submitLink(url)
    await pressButton('Open note')
    await pressButton('Play')
    await pressAndConfirm('Remove')
    await pressButton('Back')
    await pressButton('Back')
  },

  async changeSpeedAndInterrupt({ services: { audioSession } }, { url }) {
    await submitLink(url)
    await selectSpeed('2×')
    await runAction(() => audioSession.emitInterruption({ phase: 'began' }))
    await pressButton('Back')
  },

  async failStorage(device, content) {
    await submitLink(content.url)
    device.storage.database.failStatements(/INSERT/, createError(content))
    device.services.recorder.start.mockRejectedValueOnce(createError(content))
    await openRecordingPanel()
    await pressButton('Record')
    await enterText('Text note', content.text)
    await pressButton('Save')
    device.storage.database.clearFailure()
    await pressButton('Discard')
    await pressButton('Back')
  },

  async failMedia(device, { url }) {
    await submitLink(url)
    await runAction(() => device.videoView.getProps().onError('network'))
    await pressButton('Back')
  },

  async reconnectAndClosePlayer({ connection }) {
    await runAction(() => connection.setIsOnline(false))
    await runAction(() => connection.setIsOnline(true))
    await pressButton('Pause')
    await pressButton('Close player')
  },

  async searchWebAndFailPage(device, { query, url }) {
    await pressButton('Open browser')
    await submitAddress(query)
    await emitPageFailure(device, 'hostNotFound', url)
    await pressButton('Close')
  },

  async snapAndRestorePage(device, { url, title, text, positionSec }) {
    await pressButton('Open browser')
    await submitAddress(url)
    await emitPageLoad(device, { url, title })
    await snapPage(device, { url, title, currentTime: positionSec })
    await enterText('Text note', text)
    await pressButton('Save')
    await pressButton('Notes')
    await pressButton(/^[\d:]+, /)
    await finishRestore(device, true)
    await pressButton('Close')
    await pressButton('Recent pages')
    await pressAndConfirm('Clear all')
    await pressButton('Back')
    await pressButton('Close')
  },

  async failRender(device, content) {
    await submitLink(content.url)
    await throwRenderError(device, createError(content))
    await pressButton('Try again')
  },

  async throwUncaughtErrors({ services }, content) {
    const [listener] = services.addUncaughtErrorListener.mock.lastCall!
    await runAction(() => listener(content.text, 'rejection'))
    await runAction(() => listener(createError(content), 'fatal'))
  },
}

function dumpDiagnosticsTables({ storage }: TestDevice) {
  const database = storage.diagnosticsDatabase!
  const tables = database.executeSync<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`
  )
  return JSON.stringify(
    tables.map(({ name }) => database.executeSync(`SELECT * FROM ${name}`))
  )
}

function readRowIds({ storage }: TestDevice) {
  return storage.database
    .executeSync<{ id: string }>(
      'SELECT id FROM projects UNION SELECT id FROM snaps UNION SELECT id FROM importedFiles'
    )
    .map(({ id }) => id)
}

it.each(fc.sample(contentArbitrary, { seed: 1, numRuns: 3 }))(
  'stores and sends none of the content marked $marker',
  async (content) => {
    const endpoint = createFakeEndpoint()
    const device = await renderApp(await createDeviceWithConsent())

    const rowIds = new Set<string>()
    for (const runStep of Object.values(STEPS)) {
      await runStep(device, content)
      // A later step can delete these rows.
      for (const id of readRowIds(device)) rowIds.add(id)
    }
    // Last, because it replaces the process that `device` controls.
    await recoverRecording(device)
    const storedText = dumpDiagnosticsTables(device)
    endpoint.acknowledgeBatches()
    await relaunchApp(device, endpoint.url)

    const privateValues = [
      content.marker,
      String(content.positionSec),
      ...rowIds,
    ]
    // These prove that the steps reach every source of events.
    const expectedValues = [
      ...Object.keys(EVENT_REGISTRY),
      'handled',
      'rejection',
      'render',
      'fatal',
    ]
    for (const output of [storedText, endpoint.requestBodies.join()]) {
      for (const value of expectedValues) expect(output).toContain(value)
      for (const value of privateValues) expect(output).not.toContain(value)
    }
  }
)
