import type { UseQueryResult } from '@tanstack/react-query'
import { useRepositoryQuery } from '@/features/runtime/useRepositoryQuery'
import type { Project, Snap, SourceId, TimelineEntry } from '@/types/models'

/** The timeline is empty for a source that has no project yet. */
export function useTimeline({
  sourceType,
  sourceKey,
}: SourceId): UseQueryResult<TimelineEntry[]> {
  return useRepositoryQuery({
    queryKey: ['timeline', sourceType, sourceKey],
    topics: ['snaps'],
    async readData({ projects, snaps }) {
      const project = await projects.findBySource({ sourceType, sourceKey })
      return project ? snaps.listTimeline(project.id) : []
    },
  })
}

export function useSnapWithProject(
  snapId: string
): UseQueryResult<{ snap: Snap; project: Project } | null> {
  return useRepositoryQuery({
    queryKey: ['snap', snapId],
    // The snap is read once. `SnapEditor` holds its later changes.
    topics: [],
    async readData({ projects, snaps }) {
      const snap = await snaps.findById(snapId)
      const project = snap && (await projects.findById(snap.projectId))
      return snap && project && { snap, project }
    },
  })
}
