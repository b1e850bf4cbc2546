import { getStorageFailure } from '@/utils/storageFailure'

const MAX_FRAME_COUNT = 20

export const ERROR_TYPES = [
  'Error',
  'AbortError',
  'AggregateError',
  'EvalError',
  'Invariant Violation',
  'RangeError',
  'ReferenceError',
  'SchemaVersionError',
  'SessionActivationError',
  'SyntaxError',
  'TimeoutError',
  'TypeError',
  'URIError',
] as const

export const ERROR_CODES = [
  'EACCES',
  'EEXIST',
  'EISDIR',
  'ENOENT',
  'ENOSPC',
  'EUNSPECIFIED',
] as const

/** A Hermes release frame. Offsets into the engine's own bytecode do not belong to the app's source map. */
const FRAME_PATTERN =
  /^ {4}at .* \(address at (?!InternalBytecode\.js).*:1:(\d{1,8})\)$/

export type ErrorOrigin = 'handled' | 'rejection' | 'render' | 'fatal'

export type ErrorEvent = {
  name: 'error'
  props: {
    origin: ErrorOrigin
    type: (typeof ERROR_TYPES)[number] | 'other'
    code?: (typeof ERROR_CODES)[number]
    offsets: number[]
  }
}

/** Returns an empty string unless `error[key]` is a string. `error` can be null or have a throwing getter. */
function readString(error: unknown, key: string): string {
  try {
    const value = (error as Record<string, unknown>)[key]
    return typeof value === 'string' ? value : ''
  } catch {
    return ''
  }
}

function readOffsets(error: unknown): number[] {
  const message = readString(error, 'message')
  const stack = readString(error, 'stack')
  // A line of the message can resemble a frame, so nothing is read unless the exact header is removed.
  // The header of a subclass that sets `name` after construction starts with "Error".
  const header = [readString(error, 'name'), 'Error']
    .map((name) => `${[name, message].filter(Boolean).join(': ')}\n`)
    .find((candidate) => stack.startsWith(candidate))
  if (header === undefined) return []

  return stack
    .slice(header.length)
    .split('\n')
    .flatMap((line) => FRAME_PATTERN.exec(line)?.[1] ?? [])
    .slice(0, MAX_FRAME_COUNT)
    .map(Number)
}

/** Reduces any thrown value to allowlisted constants and integers. */
export function createErrorEvent(
  error: unknown,
  origin: ErrorOrigin
): ErrorEvent {
  const name = readString(error, 'name')
  const isDiskFull =
    getStorageFailure(readString(error, 'message')) === 'diskFull'
  const code = isDiskFull ? 'ENOSPC' : readString(error, 'code')
  return {
    name: 'error',
    props: {
      origin,
      type: ERROR_TYPES.find((allowedType) => allowedType === name) ?? 'other',
      code: ERROR_CODES.find((allowedCode) => allowedCode === code),
      offsets: readOffsets(error),
    },
  }
}
