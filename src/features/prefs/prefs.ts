import { Mutex } from 'async-mutex'
import { z } from 'zod/v3'
import { createStore, type StoreApi } from 'zustand'
import type { Diagnostics } from '@/features/diagnostics/diagnostics'
import type { KeyValueStorage } from '@/services/storage'
import { parseJson } from '@/utils/parseJson'

const STORAGE_KEY = 'prefs'

export const SKIP_STEPS_SEC = [10, 15, 30] as const
export type SkipStepSec = (typeof SKIP_STEPS_SEC)[number]

const fractionSchema = z.number().min(0).max(1)

/** Each field has its own default, so one invalid value does not reset the others. */
const prefsSchema = z.object({
  skipStepSec: z
    .custom<SkipStepSec>((value) => SKIP_STEPS_SEC.includes(value))
    .catch(15),
  snapButtonX: fractionSchema.catch(1),
  snapButtonY: fractionSchema.catch(1),
  diagnosticsEnabled: z.boolean().catch(false),
  hasSavedSnap: z.boolean().catch(false),
  hasAnsweredConsent: z.boolean().catch(false),
})
type Prefs = z.infer<typeof prefsSchema>

export type PrefsController = {
  store: StoreApi<Prefs>
  /** Stores `changes`, then applies them. When it rejects, the prefs are unchanged. */
  update(changes: Partial<Prefs>): Promise<void>
}

/** A failed read gives the defaults, so that it does not block access to the notes. */
export async function loadPrefs(
  storage: KeyValueStorage,
  diagnostics: Diagnostics
): Promise<PrefsController> {
  const storedText = await storage
    .getItem(STORAGE_KEY)
    .catch(diagnostics.recordError)
  const storedValue = parseJson(storedText ?? '{}')
  const initialPrefs =
    prefsSchema.safeParse(storedValue).data ?? prefsSchema.parse({})
  const store = createStore(() => initialPrefs)
  const mutex = new Mutex()

  return {
    store,
    update: (changes) =>
      mutex.runExclusive(async () => {
        const prefs = { ...store.getState(), ...changes }
        await storage.setItem(STORAGE_KEY, JSON.stringify(prefs))
        store.setState(prefs)
      }),
  }
}
