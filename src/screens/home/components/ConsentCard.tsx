import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { colors, sizes, spacing } from '@/components/theme'
import { useDiagnosticsConsent } from '@/features/diagnostics/hooks'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { t } from '@/i18n'
import type { AppNavigation } from '@/navigation/routes'

export function ConsentCard(): ReactNode {
  const navigation = useNavigation<AppNavigation>()
  const { setIsEnabled } = useDiagnosticsConsent()
  const isVisible = useStore(
    useRuntime().prefs.store,
    (prefs) => prefs.hasSavedSnap && !prefs.hasAnsweredConsent
  )

  if (!isVisible) return null
  return (
    <Card style={styles.card}>
      <Notice
        tone="neutral"
        icon="shield-check"
        title={t('diagnostics.consent.title')}
        message={t('diagnostics.consent.message')}
        action={{
          label: t('diagnostics.seeCollected'),
          onPress: () => navigation.navigate('CollectedData'),
        }}
      />
      <View style={styles.answers}>
        <Button
          variant="secondary"
          label={t('diagnostics.consent.deny')}
          onPress={() => setIsEnabled(false)}
          style={styles.answer}
        />
        <Button
          variant="secondary"
          label={t('diagnostics.consent.allow')}
          onPress={() => setIsEnabled(true)}
          style={styles.answer}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.screen,
    marginTop: spacing.md,
    padding: 0,
    borderWidth: 1,
    borderColor: colors.border,
  },
  answers: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    flexDirection: 'row',
    gap: spacing.md,
  },
  answer: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
})
