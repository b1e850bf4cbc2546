import type { ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { colors } from '@/components/theme'
import { ToastHost } from '@/components/Toast'
import { useStartup } from '@/features/runtime/useStartup'
import { AppShell } from '@/navigation/AppShell'
import { CrashScreen } from '@/screens/CrashScreen'
import { StartupFailureScreen } from '@/screens/StartupFailureScreen'
import type { Services } from '@/services/services'
import { ServicesProvider } from '@/services/ServicesContext'

type AppProps = { services: Services }

export function App({ services }: AppProps): ReactNode {
  const { state, diagnostics, loadRuntime } = useStartup(services)

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <ErrorBoundary
          FallbackComponent={CrashScreen}
          onError={(error) =>
            diagnostics.recordErrorWithOrigin(error, 'render')
          }
        >
          <ServicesProvider value={services}>
            {state.status === 'ready' && <AppShell runtime={state.runtime} />}
            {state.status === 'failed' && (
              <StartupFailureScreen error={state.error} onRetry={loadRuntime} />
            )}
          </ServicesProvider>
          <ToastHost />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
})
