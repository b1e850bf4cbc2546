import { useEffect, useState, type ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { t } from '@/i18n'
import { colors, spacing } from './theme'

/** Most queries resolve within this delay, and an indicator would flicker for them. */
const INDICATOR_DELAY_MS = 300

export function LoadingState(): ReactNode {
  const [isIndicatorVisible, setIsIndicatorVisible] = useState(false)

  useEffect(() => {
    const timer = setTimeout(
      () => setIsIndicatorVisible(true),
      INDICATOR_DELAY_MS
    )
    return () => clearTimeout(timer)
  }, [])

  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      animating={isIndicatorVisible}
      color={colors.foregroundMuted}
      style={styles.indicator}
    />
  )
}

const styles = StyleSheet.create({
  indicator: { flex: 1, padding: spacing.screen },
})
