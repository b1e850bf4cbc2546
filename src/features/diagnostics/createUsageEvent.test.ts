import { createUsageEvent } from './createUsageEvent'
import type { EventName } from './eventRegistry'

it('keeps only the registered properties', () => {
  const props = { sourceType: 'url', hasVoiceNote: true, hasText: false }

  expect(createUsageEvent('snap_saved', { ...props, timeSec: 83 })).toEqual({
    name: 'snap_saved',
    props,
  })
})

it.each(['note_read', 'error', 'constructor'])(
  'returns null for the unregistered name %s',
  (name) => {
    expect(createUsageEvent(name as EventName, {})).toBeNull()
  }
)

it.each([
  [0, 0],
  [499.9, 0],
  [500, 500],
  [1234, 1000],
  [60_000, 8000],
])('rounds %d down to the bucket %d', (startupMs, expectedMs) => {
  expect(createUsageEvent('app_launched', { startupMs })?.props).toEqual({
    startupMs: expectedMs,
  })
})

it.each<[EventName, Record<string, unknown>]>([
  ['app_launched', { startupMs: -1 }],
  ['app_launched', { startupMs: NaN }],
  ['app_launched', { startupMs: '500' }],
  ['screen_viewed', { screen: 'home' }],
  ['screen_viewed', { screen: ['Home'] }],
  ['microphone_permission_answered', { isGranted: 1 }],
])('omits the invalid value of %s in %p', (name, props) => {
  expect(createUsageEvent(name, props)).toStrictEqual({ name, props: {} })
})
