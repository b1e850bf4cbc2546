import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from '@/components/Icon'
import { colors, radii, sizes, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { SnapPulse } from '@/features/snaps/SnapPulse'
import { t } from '@/i18n'
import { useIsMediaReady } from '../useIsMediaReady'

export function SnapButton(): ReactNode {
  const { playback, snapPanel } = useRuntime()
  const isReady = useIsMediaReady()
  const color = isReady ? 'onAccent' : 'foregroundSubtle'

  return (
    <SnapPulse style={styles.container}>
      <Touchable
        label={t('common.snap')}
        disabled={!isReady}
        onPress={() => snapPanel.createSnap(playback)}
        style={[styles.button, !isReady && styles.disabledButton]}
      >
        <Icon name="bookmark-plus" size={22} color={color} />
        <ThemedText
          variant="title"
          color={color}
          isCompact
          style={styles.label}
        >
          {t('common.snap')}
        </ThemedText>
      </Touchable>
    </SnapPulse>
  )
}

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
  button: {
    height: sizes.snapButton,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  disabledButton: { backgroundColor: colors.surfaceRaised, opacity: 1 },
  label: { fontSize: 18, letterSpacing: 1.4 },
})
