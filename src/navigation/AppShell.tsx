import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, type ReactNode } from 'react'
import { SheetHost } from '@/components/SheetHost'
import { colors } from '@/components/theme'
import { showToast } from '@/components/Toast'
import { ImportHost } from '@/features/imports/ImportHost'
import { PlaybackHost } from '@/features/playback/PlaybackHost'
import { describeRecoveries } from '@/features/recording/describeRecoveries'
import type { Runtime } from '@/features/runtime/runtime'
import { RuntimeProvider } from '@/features/runtime/RuntimeContext'
import { RecordingPanel } from '@/features/snaps/RecordingPanel'
import { AppNavigator } from './AppNavigator'

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
}

type AppShellProps = { runtime: Runtime }

/** Stacks the app's layers, from the bottom: screens, video, sheets, import sheet, Recording panel. */
export function AppShell({ runtime }: AppShellProps): ReactNode {
  const { playback, snapPanel, queryClient } = runtime

  useEffect(() => {
    const toast = describeRecoveries(runtime.recoveries.splice(0))
    if (toast) showToast(toast.message, toast.type)
  }, [runtime])

  // The shell unmounts when the error boundary catches an error or Android destroys the activity.
  // No control is left to stop the microphone or the media, so both stop and the draft is saved.
  useEffect(
    () => () => {
      void snapPanel.save()
      playback.close()
    },
    [playback, snapPanel]
  )

  return (
    <RuntimeProvider value={runtime}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer theme={navigationTheme}>
          <RecordingPanel>
            <ImportHost>
              <SheetHost>
                <AppNavigator />
                <PlaybackHost />
              </SheetHost>
            </ImportHost>
          </RecordingPanel>
        </NavigationContainer>
      </QueryClientProvider>
    </RuntimeProvider>
  )
}
