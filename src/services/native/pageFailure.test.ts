import { getPageFailure } from './pageFailure'

it.each([
  [
    -1003,
    'A server with the specified hostname could not be found.',
    'hostNotFound',
  ],
  [-1009, 'The Internet connection appears to be offline.', 'network'],
  [-1202, 'The certificate for this server is invalid.', 'insecure'],
  [-2, 'net::ERR_NAME_NOT_RESOLVED', 'hostNotFound'],
  [-8, 'net::ERR_TIMED_OUT', 'network'],
  [3, 'SSL error: The certificate authority is not trusted', 'insecure'],
  [-9, 'net::ERR_TOO_MANY_REDIRECTS', 'unknown'],
])('maps code %d (%s) to %s', (code, description, expected) => {
  expect(getPageFailure(code, description)).toBe(expected)
})
