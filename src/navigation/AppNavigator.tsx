import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { colors } from '@/components/theme'
import { playerTransitionListeners } from '@/features/playback/videoFrame'
import { HomeScreen } from '@/screens/HomeScreen'
import { NoteDetailScreen } from '@/screens/NoteDetailScreen'
import { PlayerScreen } from '@/screens/PlayerScreen'
import type { RouteParams } from './routes'

const Stack = createNativeStackNavigator<RouteParams>()

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
}

export function AppNavigator(): ReactNode {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen
          name="Player"
          component={PlayerScreen}
          listeners={playerTransitionListeners}
          // From iOS 26 a swipe anywhere navigates back, which competes with the scrubber.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="NoteDetail" component={NoteDetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
