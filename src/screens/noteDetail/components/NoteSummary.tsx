import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { ProjectArtwork } from '@/features/projects/ProjectArtwork'
import { t } from '@/i18n'
import type { Project, Snap } from '@/types/models'
import { formatDayAndTime } from '@/utils/formatDate'
import { formatTime } from '@/utils/formatTime'

type NoteSummaryProps = { snap: Snap; project: Project }

export function NoteSummary({ snap, project }: NoteSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <ThemedText role="heading" variant="hero" color="accent">
        {formatTime(snap.timeSec)}
      </ThemedText>
      <View style={styles.source}>
        <ProjectArtwork project={project} size={40} />
        <View style={styles.sourceText}>
          <ThemedText variant="bodyStrong" numberOfLines={2}>
            {project.title}
          </ThemedText>
          <ThemedText variant="caption" color="foregroundMuted">
            {t('note.savedAt', {
              dayAndTime: formatDayAndTime(snap.createdAt),
            })}
          </ThemedText>
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    gap: spacing.md,
  },
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sourceText: { flex: 1 },
})
