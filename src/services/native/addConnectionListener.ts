import NetInfo from '@react-native-community/netinfo'

export function addConnectionListener(
  listener: (isOnline: boolean) => void
): void {
  // The reachability probe polls a third party. `configure` removes existing listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  // `isConnected` is null while the state is unknown.
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
}
