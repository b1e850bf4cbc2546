import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { EmptyState } from '@/components/EmptyState'
import { QueryFallback } from '@/components/QueryFallback'
import { SectionHeader } from '@/components/SectionHeader'
import { TextButton } from '@/components/TextButton'
import { ProjectRow } from '@/features/projects/ProjectRow'
import { useRecentProjects } from '@/features/projects/queries'
import { useOpenSource } from '@/features/projects/useOpenSource'
import { t } from '@/i18n'
import type { AppNavigation } from '@/navigation/routes'
import { WelcomeIllustration } from './WelcomeIllustration'

export function RecentProjects(): ReactNode {
  const navigation = useNavigation<AppNavigation>()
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
      <SectionHeader
        title={t('home.recent')}
        action={
          <TextButton
            label={t('common.seeAll')}
            onPress={() => navigation.navigate('Library')}
          />
        }
      />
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
