import { useEffect, type ReactNode } from 'react'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { usePlaybackFailure, usePlaybackState } from '@/features/playback/hooks'
import { ProjectMenuButton } from '@/features/projects/ProjectMenuButton'
import { useProjectBySource } from '@/features/projects/queries'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { ScreenProps } from '@/navigation/routes'
import { useGoBackWhen } from '@/navigation/useGoBackWhen'
import type { ProjectInput } from '@/types/models'
import { MediaFailureState } from './player/components/MediaFailureState'
import { PlayerLayout } from './player/components/PlayerLayout'

export function PlayerScreen({ navigation }: ScreenProps<'Player'>): ReactNode {
  const media = usePlaybackState((state) => state.media)
  const { playback } = useRuntime()

  useGoBackWhen(media === null)

  // Media that has never loaded closes with the screen, so that a late load cannot start playback.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (playback.store.getState().media?.mediaKind === 'unknown')
          playback.close()
      }),
    [navigation, playback]
  )

  return media && <Player media={media} />
}

type PlayerProps = { media: ProjectInput }

function Player({ media }: PlayerProps): ReactNode {
  const failure = usePlaybackFailure()
  const project = useProjectBySource(media).data

  if (failure && project === null) {
    return (
      <Screen>
        <ScreenHeader />
        <MediaFailureState media={media} failure={failure} />
      </Screen>
    )
  }
  return (
    <PlayerLayout
      media={media}
      actions={project && <ProjectMenuButton project={project} />}
    />
  )
}
