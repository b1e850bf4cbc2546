import { createFakeDiagnostics } from '../../../test/fakes/diagnostics'
import { loadPrefs } from './prefs'

const DEFAULT_PREFS = {
  skipStepSec: 15,
  snapButtonX: 1,
  snapButtonY: 1,
  diagnosticsEnabled: false,
  hasSavedSnap: false,
  hasAnsweredConsent: false,
}
const STORAGE_ERROR = new Error('disk I/O error')
const diagnostics = createFakeDiagnostics()

function createStorage(storedText: string | null = null) {
  return {
    getItem: jest.fn(async () => storedText),
    setItem: jest.fn(async (_key: string, text: string) => {
      storedText = text
    }),
  }
}

it.each([null, '{"skipStep', 'null', '[]'])(
  'uses the defaults when the stored text is %j',
  async (storedText) => {
    const prefs = await loadPrefs(createStorage(storedText), diagnostics)

    expect(prefs.store.getState()).toEqual(DEFAULT_PREFS)
  }
)

it('uses the defaults when the read fails', async () => {
  const storage = createStorage()
  storage.getItem.mockRejectedValue(STORAGE_ERROR)

  const prefs = await loadPrefs(storage, diagnostics)

  expect(prefs.store.getState()).toEqual(DEFAULT_PREFS)
  expect(diagnostics.recordError).toHaveBeenCalledWith(STORAGE_ERROR)
})

it.each([
  ['skipStepSec', 20],
  ['snapButtonX', 1.1],
  ['snapButtonY', -0.1],
  ['diagnosticsEnabled', 'true'],
] as const)('resets only %s when it is %j', async (field, invalidValue) => {
  const validPrefs = {
    skipStepSec: 30,
    snapButtonX: 0,
    snapButtonY: 0.5,
    diagnosticsEnabled: true,
    hasSavedSnap: true,
    hasAnsweredConsent: true,
  }
  const storedText = JSON.stringify({ ...validPrefs, [field]: invalidValue })

  const prefs = await loadPrefs(createStorage(storedText), diagnostics)

  expect(prefs.store.getState()).toEqual({
    ...validPrefs,
    [field]: DEFAULT_PREFS[field],
  })
})

it('stores both of two concurrent updates', async () => {
  const storage = createStorage()
  const prefs = await loadPrefs(storage, diagnostics)

  await Promise.all([
    prefs.update({ skipStepSec: 30 }),
    prefs.update({ snapButtonX: 0 }),
  ])

  const reloadedPrefs = await loadPrefs(storage, diagnostics)
  expect(reloadedPrefs.store.getState()).toMatchObject({
    skipStepSec: 30,
    snapButtonX: 0,
  })
})

it('applies no change when the write fails', async () => {
  const storage = createStorage()
  storage.setItem.mockRejectedValue(STORAGE_ERROR)
  const prefs = await loadPrefs(storage, diagnostics)

  await expect(prefs.update({ skipStepSec: 30 })).rejects.toBe(STORAGE_ERROR)

  expect(prefs.store.getState()).toEqual(DEFAULT_PREFS)
})
