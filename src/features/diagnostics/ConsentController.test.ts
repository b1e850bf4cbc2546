import { loadPrefs } from '@/features/prefs/prefs'
import {
  createDiagnostics,
  createEnabledDiagnostics,
  createPendingPromise,
  flushPromises,
} from '../../../test/diagnostics'
import { ConsentController } from './ConsentController'

const STORAGE_ERROR = new Error('EACCES')

async function createConsent(
  storedPrefs: { diagnosticsEnabled?: boolean } = {},
  harness = createDiagnostics()
) {
  const getItem = async () => JSON.stringify(storedPrefs)
  const setItem = jest.fn(async () => {})
  const prefs = await loadPrefs({ getItem, setItem }, harness.diagnostics)
  const consent = new ConsentController(harness.diagnostics, prefs)
  await consent.applyStoredConsent()
  return { ...harness, consent, setItem, getPrefs: prefs.store.getState }
}

const createGrantedConsent = () => createConsent({ diagnosticsEnabled: true })

describe('without consent', () => {
  it('creates no queue and no install id', async () => {
    const harness = await createConsent()

    harness.trackEvents(1)
    harness.diagnostics.recordError(new Error())
    harness.reportUncaughtError(new Error(), 'fatal')
    await flushPromises()

    expect(harness.openDatabase).not.toHaveBeenCalled()
  })

  it('deletes a remaining queue at launch', async () => {
    const { storage } = await createEnabledDiagnostics()

    await createConsent({}, createDiagnostics({ storage }))

    expect(storage.diagnosticsDatabase).toBeNull()
  })
})

describe('enabling', () => {
  it('records only the events that follow', async () => {
    const { consent, diagnostics, trackEvents, readEvents } =
      await createConsent()
    diagnostics.recordError(new Error())

    await consent.setIsEnabled(true)
    trackEvents(1)

    expect(await readEvents()).toMatchObject([{ name: 'screen_viewed' }])
  })

  it('creates a new install id, even after a failed deletion', async () => {
    const { consent, deleteDatabase, readSnapshot } =
      await createGrantedConsent()
    const { installId } = await readSnapshot()
    deleteDatabase.mockRejectedValueOnce(STORAGE_ERROR)
    await expect(consent.setIsEnabled(false)).rejects.toBe(STORAGE_ERROR)

    await consent.setIsEnabled(true)

    expect((await readSnapshot()).installId).not.toBe(installId)
  })

  it('has no effect when the answer cannot be stored', async () => {
    const { consent, setItem, readSnapshot } = await createConsent()
    setItem.mockRejectedValue(STORAGE_ERROR)

    await expect(consent.setIsEnabled(true)).rejects.toBe(STORAGE_ERROR)

    expect(await readSnapshot()).toBeNull()
  })
})

describe('disabling', () => {
  it('deletes the queue, and buffered events do not recreate it', async () => {
    const { consent, storage, trackEvents } = await createGrantedConsent()
    trackEvents(2)

    await consent.setIsEnabled(false)
    await flushPromises()

    expect(storage.diagnosticsDatabase).toBeNull()
  })

  it('closes the queue before deleting it', async () => {
    const { consent, getDatabase, deleteDatabase } =
      await createGrantedConsent()
    const calls: string[] = []
    jest
      .spyOn(getDatabase(), 'close')
      .mockImplementation(() => calls.push('close'))
    deleteDatabase.mockImplementation(async () => void calls.push('delete'))

    await consent.setIsEnabled(false)

    expect(calls).toEqual(['close', 'delete'])
  })

  it('deletes a queue that is still opening', async () => {
    const { storage } = await createEnabledDiagnostics()
    const { diagnostics, pauseNextStatement } = createDiagnostics({ storage })
    const resumeStatement = pauseNextStatement()
    const enabling = diagnostics.enable()
    await flushPromises()

    const disabling = diagnostics.disable()
    resumeStatement()
    await Promise.all([enabling, disabling])

    expect(storage.diagnosticsDatabase).toBeNull()
  })

  it('stops a flush after the write in flight', async () => {
    const harness = await createGrantedConsent()
    const database = harness.getDatabase()
    const resumeStatement = harness.pauseNextStatement()
    harness.trackEvents(3)
    await flushPromises()

    const disabling = harness.consent.setIsEnabled(false)
    resumeStatement()
    await disabling

    expect(database.execute).toHaveBeenCalledTimes(1)
  })

  it('stores the refusal when the deletion fails', async () => {
    const { consent, deleteDatabase, getPrefs } = await createGrantedConsent()
    deleteDatabase.mockRejectedValue(STORAGE_ERROR)

    await expect(consent.setIsEnabled(false)).rejects.toBe(STORAGE_ERROR)
    await flushPromises()

    expect(getPrefs().diagnosticsEnabled).toBe(false)
  })

  it('stores the refusal when an earlier deletion never settles', async () => {
    const { consent, deleteDatabase, getPrefs } = await createGrantedConsent()
    deleteDatabase.mockImplementation(createPendingPromise)
    void consent.deleteEvents()

    void consent.setIsEnabled(false)
    await flushPromises()

    expect(getPrefs().diagnosticsEnabled).toBe(false)
  })

  it('stops recording when the refusal cannot be stored', async () => {
    const { consent, setItem, readSnapshot } = await createGrantedConsent()
    setItem.mockRejectedValue(STORAGE_ERROR)

    await expect(consent.setIsEnabled(false)).rejects.toBe(STORAGE_ERROR)

    expect(await readSnapshot()).toBeNull()
  })
})

it.each([
  { answers: [true, false], isEnabled: false },
  { answers: [false, true], isEnabled: true },
  { answers: [true, false, true], isEnabled: true },
  { answers: [false, true, false], isEnabled: false },
])(
  'applies the last of the concurrent answers $answers',
  async ({ answers, isEnabled }) => {
    const { consent, storage, getPrefs } = await createGrantedConsent()

    await Promise.all(answers.map((answer) => consent.setIsEnabled(answer)))
    await flushPromises()

    expect(getPrefs().diagnosticsEnabled).toBe(isEnabled)
    expect(storage.diagnosticsDatabase !== null).toBe(isEnabled)
  }
)

describe('deleteEvents', () => {
  it('starts an empty queue with a new install id', async () => {
    const { consent, trackEvents, readSnapshot } = await createGrantedConsent()
    trackEvents(2)
    const { installId } = await readSnapshot()

    await consent.deleteEvents()

    const snapshot = await readSnapshot()
    expect(snapshot.events).toEqual([])
    expect(snapshot.installId).not.toBe(installId)
  })

  it('continues recording when the deletion fails', async () => {
    const { consent, deleteDatabase, trackEvents, readEvents } =
      await createGrantedConsent()
    deleteDatabase.mockRejectedValue(STORAGE_ERROR)

    await expect(consent.deleteEvents()).rejects.toBe(STORAGE_ERROR)
    trackEvents(1)

    expect(await readEvents()).toHaveLength(1)
  })

  it('does not override a refusal that is still being stored', async () => {
    const { consent, setItem, readSnapshot } = await createGrantedConsent()
    setItem.mockImplementation(createPendingPromise)
    void consent.setIsEnabled(false)

    await consent.deleteEvents()

    expect(await readSnapshot()).toBeNull()
  })
})
