import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { BottomSheet } from '@/components/BottomSheet'
import { ProgressBar } from '@/components/ProgressBar'
import { SheetBackground } from '@/components/SheetBackground'
import { SheetBody } from '@/components/SheetBody'
import { spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { ProjectArtwork } from '@/features/projects/ProjectArtwork'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { t } from '@/i18n'
import type { ProjectInput } from '@/types/models'
import { formatSize, formatSizeProgress } from '@/utils/formatSize'
import { ImportFailureSheet } from './ImportFailureSheet'
import { MediaProbe } from './MediaProbe'

type ImportHostProps = { children: ReactNode }

/** Shows the progress or the failure of an import above `children`. */
export function ImportHost({ children }: ImportHostProps): ReactNode {
  const { imports } = useRuntime()
  const { job, copiedBytes, onProbeResult, failure, isSheetOpen } = useStore(
    imports.store
  )

  const progressSheet = job && (
    <ImportProgress {...job} copiedBytes={copiedBytes} />
  )
  const failureSheet = failure && <ImportFailureSheet failure={failure} />

  return (
    <>
      <SheetBackground isCovered={isSheetOpen}>{children}</SheetBackground>
      <BottomSheet onRequestClose={() => imports.dismissSheet()}>
        {isSheetOpen && (progressSheet ?? failureSheet)}
      </BottomSheet>
      {job && onProbeResult && (
        <MediaProbe path={job.project.sourceKey} onResult={onProbeResult} />
      )}
    </>
  )
}

type ImportProgressProps = {
  project: ProjectInput
  sizeBytes: number | null
  copiedBytes: number
}

function ImportProgress({
  project,
  sizeBytes,
  copiedBytes,
}: ImportProgressProps): ReactNode {
  return (
    <SheetBody title={t('imports.title')}>
      <View style={styles.file}>
        <ProjectArtwork project={project} size={52} />
        <View style={styles.fileText}>
          <ThemedText variant="bodyStrong" numberOfLines={2}>
            {project.title}
          </ThemedText>
          <ThemedText variant="caption" color="foregroundSubtle" isTabular>
            {sizeBytes
              ? formatSizeProgress(copiedBytes, sizeBytes)
              : t('imports.copied', { copied: formatSize(copiedBytes) })}
          </ThemedText>
        </View>
      </View>
      {sizeBytes !== null && (
        <ProgressBar
          accessible
          role="progressbar"
          aria-label={t('imports.title')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round((100 * copiedBytes) / sizeBytes)}
          fraction={copiedBytes / sizeBytes}
          style={styles.progressBar}
        />
      )}
      <ThemedText
        variant="caption"
        color="foregroundSubtle"
        style={styles.footnote}
      >
        {t('imports.footnote')}
      </ThemedText>
    </SheetBody>
  )
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  fileText: { flex: 1 },
  progressBar: { height: 6 },
  footnote: { marginBottom: spacing.lg },
})
