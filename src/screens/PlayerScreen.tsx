import type { ReactNode } from 'react'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { usePlaybackState } from '@/features/playback/hooks'
import { useProjectBySource } from '@/features/projects/queries'
import type { ProjectInput } from '@/types/models'
import { MediaFailureState } from './player/components/MediaFailureState'
import { PlayerLayout } from './player/components/PlayerLayout'

export function PlayerScreen(): ReactNode {
  const media = usePlaybackState((state) => state.media)
  return media && <Player media={media} />
}

type PlayerProps = { media: ProjectInput }

function Player({ media }: PlayerProps): ReactNode {
  const failure = usePlaybackState((state) => state.failure)
  const project = useProjectBySource(media).data

  if (failure && project === null) {
    return (
      <Screen>
        <ScreenHeader />
        <MediaFailureState media={media} failure={failure} />
      </Screen>
    )
  }
  return <PlayerLayout media={media} />
}
