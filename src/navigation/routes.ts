import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'
import type { SourceId } from '@/types/models'

export type RouteParams = {
  Home: undefined
  /** Shows the media that `PlaybackController` has open. */
  Player: undefined
  NoteDetail: { snapId: string }
  Library: undefined
  Project: SourceId
  /** Without parameters it shows the start page. */
  Browser: { url: string; startSec?: number } | undefined
  RecentPages: undefined
  Settings: undefined
  CollectedData: undefined
}

export type AppNavigation = NativeStackNavigationProp<RouteParams>
export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>
