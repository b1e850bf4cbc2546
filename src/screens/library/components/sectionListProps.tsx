import type { ReactElement } from 'react'
import { SectionHeader } from '@/components/SectionHeader'
import { spacing } from '@/components/theme'

/** The props that the project list and the search results share. */
export const sectionListProps = {
  stickySectionHeadersEnabled: false,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  initialNumToRender: 12,
  maxToRenderPerBatch: 4,
  windowSize: 5,
  contentContainerStyle: { paddingBottom: spacing.md },
  renderSectionHeader: ({
    section,
  }: {
    section: { title: string }
  }): ReactElement => <SectionHeader title={section.title} />,
} as const
