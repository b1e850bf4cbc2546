import type { ReactNode } from 'react'
import { IconButton } from '@/components/IconButton'
import { t } from '@/i18n'
import type { Project } from '@/types/models'
import { useProjectActions } from './useProjectActions'

type ProjectMenuButtonProps = { project: Project }

export function ProjectMenuButton({
  project,
}: ProjectMenuButtonProps): ReactNode {
  const { showMenu } = useProjectActions()
  return (
    <IconButton
      icon="ellipsis"
      label={t('common.more')}
      onPress={() => showMenu(project)}
    />
  )
}
