import type { ReactNode } from 'react'
import { ConfirmationSheet } from '@/components/ConfirmationSheet'
import { ProjectArtwork } from '@/features/projects/ProjectArtwork'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { t } from '@/i18n'
import type { Project } from '@/types/models'
import { formatTime } from '@/utils/formatTime'

type DeleteSnapSheetProps = {
  project: Project
  timeSec: number
  onConfirm: () => void
}

export function DeleteSnapSheet({
  project,
  timeSec,
  onConfirm,
}: DeleteSnapSheetProps): ReactNode {
  const { diagnostics } = useRuntime()
  return (
    <ConfirmationSheet
      illustration={<ProjectArtwork project={project} size={60} />}
      title={t('note.delete.title', { time: formatTime(timeSec) })}
      message={t('note.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={() => {
        diagnostics.track('snap_deleted', { sourceType: project.sourceType })
        onConfirm()
      }}
    />
  )
}
