import {
  PROPERTIES_BY_EVENT,
  type EventName,
  type PropertySpec,
} from './eventRegistry'

export type UsageEvent = {
  name: EventName
  props: Record<string, string | number | boolean>
}

function sanitizeValue(
  spec: PropertySpec,
  value: unknown
): string | number | boolean | undefined {
  switch (spec.kind) {
    case 'enum':
      return spec.values.find((allowedValue) => allowedValue === value)
    case 'boolean':
      return typeof value === 'boolean' ? value : undefined
    case 'bucket':
      if (typeof value !== 'number') return undefined
      return spec.lowerBounds.filter((lowerBound) => lowerBound <= value).at(-1)
  }
}

/** Builds an event from the registry's keys, and omits an invalid value. Returns null for an unregistered `name`. */
export function createUsageEvent(
  name: EventName,
  input: Record<string, unknown>
): UsageEvent | null {
  const properties = PROPERTIES_BY_EVENT.get(name)
  if (!properties) return null

  const props: UsageEvent['props'] = {}
  for (const [key, spec] of properties) {
    const value = sanitizeValue(spec, input[key])
    if (value !== undefined) props[key] = value
  }
  return { name, props }
}
