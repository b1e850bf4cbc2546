import { ConfirmationSheet } from '@/components/ConfirmationSheet'
import { MenuSheet } from '@/components/MenuSheet'
import { useSheet } from '@/components/SheetHost'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useShareText } from '@/features/runtime/useShareText'
import { useStorageErrorHandler } from '@/features/runtime/useStorageErrorHandler'
import { formatMarkdown } from '@/features/sharing/formatMarkdown'
import { t } from '@/i18n'
import type { Project, TimelineEntry } from '@/types/models'
import { truncateText } from '@/utils/truncateText'
import { deleteProject } from './deleteProject'
import { ProjectArtwork } from './ProjectArtwork'
import { RenameProjectSheet } from './RenameProjectSheet'

function describeDeletion(
  { sourceType }: Project,
  entries: TimelineEntry[]
): string {
  const isFile = sourceType === 'file'
  if (entries.length === 0)
    return t(isFile ? 'project.delete.onlyFile' : 'project.delete.empty')

  const voiceNoteCount = entries.filter(
    ({ audioPath }) => audioPath !== null
  ).length
  const items: string[] = [t('project.snapCount', { count: entries.length })]
  if (voiceNoteCount > 0)
    items.push(t('project.voiceNoteCount', { count: voiceNoteCount }))
  if (isFile) items.push(t('project.delete.importedFile'))
  const lastItem = items.pop()
  const contents =
    items.length > 0
      ? t('common.list', { others: items.join(', '), last: lastItem })
      : lastItem
  return t('project.delete.message', { contents })
}

type ProjectActions = Record<
  'shareNotes' | 'confirmDeletion' | 'showMenu',
  (project: Project) => void
>

export function useProjectActions(): ProjectActions {
  const runtime = useRuntime()
  const { openSheet } = useSheet()
  const shareText = useShareText()
  const handleStorageError = useStorageErrorHandler()
  const { snaps } = runtime.repository

  function shareNotes(project: Project): void {
    runtime.diagnostics.track('notes_shared', {
      sourceType: project.sourceType,
      isWholeProject: true,
    })
    snaps
      .listByProject(project.id)
      .then(
        (projectSnaps) => shareText(formatMarkdown(project, projectSnaps)),
        handleStorageError
      )
  }

  function confirmDeletion(project: Project): void {
    snaps.listTimeline(project.id).then(
      (entries) =>
        openSheet(
          <ConfirmationSheet
            illustration={<ProjectArtwork project={project} size={60} />}
            title={t('project.delete.title', {
              title: truncateText(project.title, 60),
            })}
            message={describeDeletion(project, entries)}
            confirmLabel={t('common.delete')}
            onConfirm={() =>
              deleteProject(runtime, project).catch(handleStorageError)
            }
          />
        ),
      handleStorageError
    )
  }

  function showMenu(project: Project): void {
    openSheet(
      <MenuSheet
        title={project.title}
        items={[
          {
            icon: 'pencil',
            label: t('project.rename'),
            onPress: () => openSheet(<RenameProjectSheet project={project} />),
          },
          {
            icon: 'share',
            label: t('project.shareNotes'),
            onPress: () => shareNotes(project),
          },
          {
            icon: 'trash-2',
            label: t('project.delete.button'),
            isDestructive: true,
            onPress: () => confirmDeletion(project),
          },
        ]}
      />
    )
  }

  return { shareNotes, confirmDeletion, showMenu }
}
