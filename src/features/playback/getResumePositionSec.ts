import type { Project } from '@/types/models'

/** Returns 0 for new media, a live stream and media that has ended. */
export function getResumePositionSec(project: Project | null): number {
  if (!project || project.durationSec === null) return 0
  const hasEnded = Math.abs(project.durationSec - project.lastPositionSec) < 1
  return hasEnded ? 0 : project.lastPositionSec
}
