import type { ReactNode } from 'react'
import { QueryFallback } from '@/components/QueryFallback'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { MiniPlayer } from '@/features/playback/MiniPlayer'
import { getArtworkColors } from '@/features/projects/getArtworkColors'
import { ProjectMenuButton } from '@/features/projects/ProjectMenuButton'
import { useProjectBySource } from '@/features/projects/queries'
import type { ScreenProps } from '@/navigation/routes'
import { useGoBackWhen } from '@/navigation/useGoBackWhen'
import { ProjectTimeline } from './project/components/ProjectTimeline'

export function ProjectScreen({
  route: { params: source },
}: ScreenProps<'Project'>): ReactNode {
  const query = useProjectBySource(source)
  const project = query.data
  useGoBackWhen(project === null)

  return (
    <Screen tintColor={getArtworkColors(source.sourceKey).dark}>
      <ScreenHeader
        actions={project && <ProjectMenuButton project={project} />}
      />
      {project ? (
        <ProjectTimeline project={project} />
      ) : (
        <QueryFallback query={query} />
      )}
      <MiniPlayer />
    </Screen>
  )
}
