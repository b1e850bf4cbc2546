import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { SheetHost } from '@/components/SheetHost'
import { colors } from '@/components/theme'
import { ToastHost } from '@/components/Toast'
import { PlaybackHost } from '@/features/playback/PlaybackHost'
import { RuntimeProvider } from '@/features/runtime/RuntimeContext'
import { useStartup } from '@/features/runtime/useStartup'
import { RecordingPanel } from '@/features/snaps/RecordingPanel'
import { AppNavigator } from '@/navigation/AppNavigator'
import { StartupFailureScreen } from '@/screens/StartupFailureScreen'
import type { Services } from '@/services/services'
import { ServicesProvider } from '@/services/ServicesContext'

type AppProps = { services: Services }

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <ServicesProvider value={services}>
          <AppContent services={services} />
        </ServicesProvider>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

function AppContent({ services }: AppProps): ReactNode {
  const { result, retry } = useStartup(services)

  if (!result) return null
  if ('error' in result)
    return <StartupFailureScreen error={result.error} onRetry={retry} />
  return (
    <RuntimeProvider value={result.runtime}>
      <QueryClientProvider client={result.runtime.queryClient}>
        <RecordingPanel>
          <SheetHost>
            <AppNavigator />
            <PlaybackHost />
          </SheetHost>
        </RecordingPanel>
      </QueryClientProvider>
    </RuntimeProvider>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
})
