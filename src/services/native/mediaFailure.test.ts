import type { OnVideoErrorData } from 'react-native-video'
import { getMediaFailure } from './mediaFailure'

it.each([
  [{ code: -1100, domain: 'NSURLErrorDomain' }, 'notFound'],
  [{ code: -1009, domain: 'NSURLErrorDomain' }, 'network'],
  [{ code: -11828, domain: 'AVFoundationErrorDomain' }, 'unsupported'],
  [{ code: -11800, domain: 'AVFoundationErrorDomain' }, 'unknown'],
  [{ errorCode: '22004' }, 'notFound'],
  [{ errorCode: '22005' }, 'notFound'],
  [{ errorCode: '22001' }, 'network'],
  [{ errorCode: '23003' }, 'unsupported'],
  [{ errorCode: '24001' }, 'unsupported'],
  [{ errorCode: '1001' }, 'unknown'],
])('maps %j to %s', (error, expected) => {
  expect(getMediaFailure({ error })).toBe(expected)
})

it('maps the string that iOS sends for an invalid source to unknown', () => {
  const event = { error: 'The operation could not be completed.' }

  expect(getMediaFailure(event as OnVideoErrorData)).toBe('unknown')
})
