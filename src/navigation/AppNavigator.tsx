import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { playerTransitionListeners } from '@/features/playback/videoFrame'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { BrowserScreen } from '@/screens/BrowserScreen'
import { CollectedDataScreen } from '@/screens/CollectedDataScreen'
import { HomeScreen } from '@/screens/HomeScreen'
import { LibraryScreen } from '@/screens/LibraryScreen'
import { NoteDetailScreen } from '@/screens/NoteDetailScreen'
import { PlayerScreen } from '@/screens/PlayerScreen'
import { ProjectScreen } from '@/screens/ProjectScreen'
import { RecentPagesScreen } from '@/screens/RecentPagesScreen'
import { SettingsScreen } from '@/screens/SettingsScreen'
import type { RouteParams } from './routes'

const Stack = createNativeStackNavigator<RouteParams>()

/** From iOS 26 a swipe anywhere navigates back, which competes with the scrubber, swipeable rows and the mini player. */
const edgeSwipeOptions = { fullScreenGestureEnabled: false }

export function AppNavigator(): ReactNode {
  const { diagnostics } = useRuntime()
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({
        focus: () => diagnostics.track('screen_viewed', { screen: route.name }),
      })}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen
        name="Player"
        component={PlayerScreen}
        listeners={playerTransitionListeners}
        options={edgeSwipeOptions}
      />
      <Stack.Screen name="NoteDetail" component={NoteDetailScreen} />
      <Stack.Screen
        name="Library"
        component={LibraryScreen}
        listeners={{ blur: () => Keyboard.dismiss() }}
        options={edgeSwipeOptions}
      />
      <Stack.Screen
        name="Project"
        component={ProjectScreen}
        options={edgeSwipeOptions}
      />
      <Stack.Screen
        name="Browser"
        component={BrowserScreen}
        // In a browser an edge swipe means the previous page, so it must not close the screen.
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen
        name="RecentPages"
        component={RecentPagesScreen}
        options={edgeSwipeOptions}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="CollectedData" component={CollectedDataScreen} />
    </Stack.Navigator>
  )
}
