import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useSheet } from '@/components/SheetHost'
import { showToast } from '@/components/Toast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useStorageErrorHandler } from '@/features/runtime/useStorageErrorHandler'
import { DeleteSnapSheet } from '@/features/snaps/DeleteSnapSheet'
import { useTimeline } from '@/features/snaps/queries'
import { SnapEditor } from '@/features/snaps/SnapEditor'
import { Timeline } from '@/features/snaps/Timeline'
import { useIsNoteReadOnly } from '@/features/snaps/useIsNoteReadOnly'
import { t } from '@/i18n'
import type { AppNavigation } from '@/navigation/routes'
import type { Project, TimelineEntry } from '@/types/models'
import { ProjectOverview } from './ProjectOverview'

type ProjectTimelineProps = { project: Project }

export function ProjectTimeline({ project }: ProjectTimelineProps): ReactNode {
  const runtime = useRuntime()
  const navigation = useNavigation<AppNavigation>()
  const { openSheet } = useSheet()
  const handleStorageError = useStorageErrorHandler()
  const isReadOnly = useIsNoteReadOnly(project.sourceType)
  const query = useTimeline(project)

  async function deleteSnap(snapId: string): Promise<void> {
    const snap = await runtime.repository.snaps.findById(snapId)
    if (!snap) return
    await new SnapEditor(runtime, runtime.voiceRecorder, {
      snap,
      project,
      isStored: true,
    }).deleteSnap()
  }

  function confirmDeletion({ id, timeSec }: TimelineEntry): void {
    if (isReadOnly) return showToast(t('note.deleteOffline'))
    openSheet(
      <DeleteSnapSheet
        project={project}
        timeSec={timeSec}
        onConfirm={() => deleteSnap(id).catch(handleStorageError)}
      />
    )
  }

  return (
    <Timeline
      query={query}
      header={<ProjectOverview project={project} />}
      emptyMessage={t('timeline.emptyInProject')}
      actions={{
        onPress: ({ id }) => navigation.navigate('NoteDetail', { snapId: id }),
        secondary: {
          icon: 'trash-2',
          label: t('timeline.deleteSnap'),
          onPress: confirmDeletion,
        },
      }}
    />
  )
}
