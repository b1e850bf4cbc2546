export function createFakeConnection() {
  const listeners: ((isOnline: boolean) => void)[] = []
  let isOnline = true

  return {
    addListener(listener: (isOnline: boolean) => void) {
      listeners.push(listener)
      listener(isOnline)
    },
    setIsOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline
      listeners.forEach((listener) => listener(isOnline))
    },
  }
}
