import { renderHook } from '@testing-library/react-native'
import type { PropsWithChildren } from 'react'
import { RuntimeProvider } from '@/features/runtime/RuntimeContext'
import { createTestRuntime } from '../../../test/createTestRuntime'
import { advanceTime } from '../../../test/renderApp'
import { useVoiceNoteFocus } from './useVoiceNoteFocus'

it('passes focus from a playing note to the next one', async () => {
  const runtime = await createTestRuntime()
  const wrapper = ({ children }: PropsWithChildren) => (
    <RuntimeProvider value={runtime}>{children}</RuntimeProvider>
  )
  const onFirstLoss = jest.fn()
  const firstNote = renderHook(() => useVoiceNoteFocus(true, onFirstLoss), {
    wrapper,
  })
  await advanceTime(0)

  renderHook(() => useVoiceNoteFocus(true, jest.fn()), { wrapper })
  firstNote.unmount()
  await advanceTime(0)

  expect(onFirstLoss).toHaveBeenCalledTimes(1)
  expect(runtime.audioFocus.isHeldBy('voiceNote')).toBe(true)
})
