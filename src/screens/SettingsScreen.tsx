import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Card } from '@/components/Card'
import { CardRow } from '@/components/CardRow'
import { Icon } from '@/components/Icon'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SectionHeader } from '@/components/SectionHeader'
import { SegmentedControl } from '@/components/SegmentedControl'
import { SwitchIndicator } from '@/components/SwitchIndicator'
import { spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import {
  useDiagnosticsConsent,
  useQueueSnapshot,
} from '@/features/diagnostics/hooks'
import { SKIP_STEPS_SEC } from '@/features/prefs/prefs'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useStorageErrorHandler } from '@/features/runtime/useStorageErrorHandler'
import { t } from '@/i18n'
import type { ScreenProps } from '@/navigation/routes'

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactNode {
  const { prefs, services } = useRuntime()
  const handleStorageError = useStorageErrorHandler()
  const defaultStepSec = useStore(prefs.store, (state) => state.skipStepSec)
  const { isEnabled, setIsEnabled } = useDiagnosticsConsent()
  const eventCount = useQueueSnapshot().data?.events.length

  return (
    <Screen>
      <ScreenHeader largeTitle={t('settings.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <SectionHeader title={t('settings.playback')} />
        <Card style={styles.card}>
          <CardRow icon="rotate-cw" title={t('settings.skipStep')} />
          <View style={styles.skipSteps}>
            <SegmentedControl
              label={t('settings.skipStep')}
              values={SKIP_STEPS_SEC}
              selectedValue={defaultStepSec}
              formatValue={(seconds) => t('common.seconds', { seconds })}
              onSelect={(skipStepSec) =>
                prefs.update({ skipStepSec }).catch(handleStorageError)
              }
            />
          </View>
        </Card>

        <SectionHeader title={t('settings.privacy')} />
        <Card style={styles.card}>
          <Touchable
            role="switch"
            aria-checked={isEnabled}
            label={t('settings.diagnostics')}
            onPress={() => setIsEnabled(!isEnabled)}
          >
            <CardRow icon="shield-check" title={t('settings.diagnostics')}>
              <SwitchIndicator isOn={isEnabled} />
            </CardRow>
          </Touchable>
          <Touchable
            label={t('diagnostics.seeCollected')}
            onPress={() => navigation.navigate('CollectedData')}
          >
            <CardRow
              icon="activity"
              title={t('diagnostics.seeCollected')}
              hasTopDivider
            >
              <ThemedText variant="caption" color="foregroundSubtle" isTabular>
                {eventCount}
              </ThemedText>
              <Icon name="chevron-right" size={18} color="foregroundSubtle" />
            </CardRow>
          </Touchable>
        </Card>
        <ThemedText
          variant="caption"
          color="foregroundSubtle"
          style={styles.footnote}
        >
          {t('settings.diagnosticsFootnote')}
        </ThemedText>

        <SectionHeader title={t('settings.about')} />
        <Card style={styles.card}>
          <CardRow icon="info" title={t('settings.version')}>
            <ThemedText color="foregroundMuted">
              {services.appInfo.version}
            </ThemedText>
          </CardRow>
        </Card>
        <ThemedText
          selectable
          variant="caption"
          color="foregroundSubtle"
          style={styles.footnote}
        >
          {t('settings.ffmpegNotice')}
        </ThemedText>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { marginTop: -spacing.sm, paddingBottom: spacing.screen },
  card: { marginHorizontal: spacing.screen, padding: 0 },
  skipSteps: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footnote: { marginHorizontal: spacing.screen + spacing.lg, marginTop: 10 },
})
