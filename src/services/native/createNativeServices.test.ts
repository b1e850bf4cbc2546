import { open } from '@op-engineering/op-sqlite'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import BootSplash from 'react-native-bootsplash'
import HapticFeedback from 'react-native-haptic-feedback'
import { createNativeServices } from './createNativeServices'

const mockStorage = { getItem: jest.fn(), setItem: jest.fn() }
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }))
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(() => mockStorage),
}))
jest.mock('react-native-audio-api', () => ({ AudioRecorder: jest.fn() }))
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }))
jest.mock('react-native-fs', () => ({}))
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
)
jest.mock('react-native-video', () => jest.fn())

beforeEach(() => jest.clearAllMocks())

it('opens the notes database only on request', () => {
  const services = createNativeServices()
  expect(open).not.toHaveBeenCalled()

  services.openNotesDatabase()

  expect(open).toHaveBeenCalledWith({ name: 'notes.sqlite' })
})

it("keeps key-value data in the app's named storage", () => {
  expect(createNativeServices().keyValueStorage).toBe(mockStorage)
  expect(createAsyncStorage).toHaveBeenCalledWith('hearmark')
})

it('triggers a medium impact', () => {
  createNativeServices().triggerHaptic()

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactMedium')
})

it('fades out the splash screen', async () => {
  await createNativeServices().hideSplash()

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true })
})
