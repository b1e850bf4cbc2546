import type { ReactNode } from 'react'
import { EmptyState } from '@/components/EmptyState'
import { QueryFallback } from '@/components/QueryFallback'
import { SectionHeader } from '@/components/SectionHeader'
import { ProjectRow } from '@/features/projects/ProjectRow'
import { useRecentProjects } from '@/features/projects/queries'
import { useOpenSource } from '@/features/projects/useOpenSource'
import { t } from '@/i18n'
import { WelcomeIllustration } from './WelcomeIllustration'

export function RecentProjects(): ReactNode {
  const query = useRecentProjects()
  const openSource = useOpenSource()

  if (!query.data) return <QueryFallback query={query} />
  if (query.data.length === 0) {
    return (
      <EmptyState
        illustration={<WelcomeIllustration />}
        title={t('home.empty.title')}
        message={t('home.empty.message')}
      />
    )
  }
  return (
    <>
      <SectionHeader title={t('home.recent')} />
      {query.data.map((project) => (
        <ProjectRow
          key={project.id}
          project={project}
          onPress={() => openSource(project)}
        />
      ))}
    </>
  )
}
