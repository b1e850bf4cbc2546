import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { ProgressBar } from '@/components/ProgressBar'
import { spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable, type TouchableProps } from '@/components/Touchable'
import { useIsNarrow } from '@/components/useIsNarrow'
import { t } from '@/i18n'
import type { ProjectSummary } from '@/types/models'
import { formatAge } from '@/utils/formatDate'
import { ProjectArtwork } from './ProjectArtwork'

type ProjectRowProps = Omit<TouchableProps, 'label'> & {
  project: ProjectSummary
}

export function ProjectRow({
  project,
  ...touchableProps
}: ProjectRowProps): ReactNode {
  const { title, snapCount, updatedAt, durationSec, lastPositionSec } = project
  const isNarrow = useIsNarrow()
  const summary = t('project.summary', {
    count: snapCount,
    age: formatAge(updatedAt),
  })

  return (
    <Touchable
      label={`${title}, ${summary}`}
      style={styles.row}
      {...touchableProps}
    >
      <ProjectArtwork project={project} size={52} />
      <View style={styles.body}>
        <ThemedText
          variant="bodyStrong"
          numberOfLines={isNarrow ? 2 : 1}
          style={styles.title}
        >
          {title}
        </ThemedText>
        <View style={styles.details}>
          <ThemedText
            variant="caption"
            color="foregroundSubtle"
            style={styles.summary}
          >
            {summary}
          </ThemedText>
          {durationSec !== null && lastPositionSec > 0 && (
            <ProgressBar
              fraction={lastPositionSec / durationSec}
              style={styles.progress}
            />
          )}
        </View>
      </View>
      <Icon name="chevron-right" size={18} color="foregroundSubtle" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.screen,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  body: { flex: 1, gap: 3 },
  // Keeps a right-to-left title next to its artwork.
  title: { alignSelf: 'flex-start' },
  details: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  summary: { flexShrink: 1 },
  progress: { flex: 1, minWidth: 24, maxWidth: 44 },
})
