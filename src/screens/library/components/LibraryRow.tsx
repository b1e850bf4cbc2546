import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { SwipeActionRow } from '@/components/SwipeActionRow'
import { ProjectRow } from '@/features/projects/ProjectRow'
import { useProjectActions } from '@/features/projects/useProjectActions'
import { t } from '@/i18n'
import type { AppNavigation } from '@/navigation/routes'
import type { ProjectSummary } from '@/types/models'

type LibraryRowProps = { project: ProjectSummary }

export const LibraryRow = memo(function LibraryRow({
  project,
}: LibraryRowProps): ReactNode {
  const navigation = useNavigation<AppNavigation>()
  const { confirmDeletion } = useProjectActions()
  const { sourceType, sourceKey } = project

  return (
    <SwipeActionRow
      actionLabel={t('common.delete')}
      onPress={() => navigation.navigate('Project', { sourceType, sourceKey })}
      onAction={() => confirmDeletion(project)}
    >
      {(rowProps) => <ProjectRow project={project} {...rowProps} />}
    </SwipeActionRow>
  )
})
