/** Clamps `value` to [min, max]. `min` takes precedence when the range is empty. */
export function clamp(value: number, min: number, max: number): number {
  'worklet'
  return Math.max(min, Math.min(value, max))
}
