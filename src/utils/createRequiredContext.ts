import { createContext, useContext, type Provider } from 'react'

/** Returns a provider and a hook that throws outside that provider. */
export function createRequiredContext<Value>(
  providerName: string
): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null)

  function useValue(): Value {
    const value = useContext(Context)
    if (value === null) throw new Error(`${providerName} is not mounted`)
    return value
  }

  return [Context.Provider, useValue]
}
