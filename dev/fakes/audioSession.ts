import type { AudioSession } from '@/services/audio'

/** The browser manages audio focus itself and reports no interruptions. */
export const audioSession: AudioSession = {
  activate: async () => {},
  deactivate: async () => {},
  addInterruptionListener: () => () => {},
}
