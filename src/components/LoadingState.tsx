import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { t } from '@/i18n'
import { colors, spacing } from './theme'

export function LoadingState(): ReactNode {
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.foregroundMuted}
      style={styles.indicator}
    />
  )
}

const styles = StyleSheet.create({
  indicator: { flex: 1, padding: spacing.screen },
})
