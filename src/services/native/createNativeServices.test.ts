import { open } from '@op-engineering/op-sqlite'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { Share } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import HapticFeedback from 'react-native-haptic-feedback'
import { createNativeServices } from './createNativeServices'

const mockStorage = { getItem: jest.fn(), setItem: jest.fn() }
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }))
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(() => mockStorage),
}))
jest.mock('@react-native-community/netinfo', () => ({}))
jest.mock('@react-native-documents/picker', () => ({}))
jest.mock('react-native-audio-api', () => ({ AudioRecorder: jest.fn() }))
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }))
jest.mock('react-native-device-info', () =>
  jest.requireActual(
    'react-native-device-info/jest/react-native-device-info-mock'
  )
)
jest.mock('react-native-fs', () => ({}))
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
)
jest.mock('react-native-video', () => jest.fn())
jest.mock('react-native-webview', () => jest.fn())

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

describe('shareText', () => {
  const share = jest.spyOn(Share, 'share')

  it('passes the text as the message of the share sheet', async () => {
    share.mockResolvedValue({ action: Share.sharedAction })

    await createNativeServices().shareText('report')

    expect(share).toHaveBeenCalledWith({ message: 'report' })
  })

  it('rejects when the share sheet fails', async () => {
    const error = new Error('Failed to open share dialog')
    share.mockRejectedValue(error)

    await expect(createNativeServices().shareText('report')).rejects.toBe(error)
  })
})
