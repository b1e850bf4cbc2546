import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useIsLandscape } from '@/components/useIsLandscape'
import { ProjectArtwork } from '@/features/projects/ProjectArtwork'
import { SourceLabel } from '@/features/projects/SourceLabel'
import { useOpenSource } from '@/features/projects/useOpenSource'
import { useProjectActions } from '@/features/projects/useProjectActions'
import { t } from '@/i18n'
import type { Project } from '@/types/models'
import { formatAge } from '@/utils/formatDate'
import { formatDuration } from '@/utils/formatDuration'

type ProjectOverviewProps = { project: Project }

export function ProjectOverview({ project }: ProjectOverviewProps): ReactNode {
  const openSource = useOpenSource()
  const { shareNotes } = useProjectActions()
  const isLandscape = useIsLandscape()
  const age = formatAge(project.updatedAt, 'inline')

  return (
    <View style={[styles.overview, isLandscape && styles.columns]}>
      <View style={[styles.summary, isLandscape && styles.fill]}>
        <ProjectArtwork project={project} size={isLandscape ? 72 : 96} />
        <View style={styles.fill}>
          <ThemedText
            role="heading"
            variant="title"
            isCompact
            numberOfLines={4}
            style={styles.title}
          >
            {project.title}
          </ThemedText>
          <SourceLabel source={project} />
          <ThemedText variant="caption" color="foregroundSubtle" isCompact>
            {project.durationSec === null
              ? t('project.updated', { age })
              : t('project.durationAndUpdated', {
                  duration: formatDuration(project.durationSec),
                  age,
                })}
          </ThemedText>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          icon="play"
          label={t('project.open')}
          onPress={() => openSource(project)}
          style={styles.openButton}
        />
        <Button
          variant="secondary"
          icon="share"
          label={t('common.share')}
          onPress={() => shareNotes(project)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  overview: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    gap: spacing.screen,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  columns: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  title: { marginBottom: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.md },
  openButton: { flexGrow: 1 },
})
