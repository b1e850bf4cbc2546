import type { UseQueryResult } from '@tanstack/react-query'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useRepositoryQuery } from '@/features/runtime/useRepositoryQuery'
import type { Project, Snap, SourceId, TimelineEntry } from '@/types/models'

/** The timeline is empty for a source that has no project yet. An entry whose audio file is missing has no `audioPath`. */
export function useTimeline({
  sourceType,
  sourceKey,
}: SourceId): UseQueryResult<TimelineEntry[]> {
  const { missingAudioPaths } = useRuntime()
  return useRepositoryQuery({
    queryKey: ['timeline', sourceType, sourceKey],
    topics: ['snaps'],
    async readData({ projects, snaps }) {
      const project = await projects.findBySource({ sourceType, sourceKey })
      const entries = project ? await snaps.listTimeline(project.id) : []
      return entries.map((entry) =>
        entry.audioPath && missingAudioPaths.has(entry.audioPath)
          ? { ...entry, audioPath: null }
          : entry
      )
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
