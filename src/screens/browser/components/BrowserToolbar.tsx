import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { colors, radii, sizes, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import type { BrowserController } from '@/features/browser/BrowserController'
import { t } from '@/i18n'

type BrowserToolbarProps = {
  browser: BrowserController
  snapCount: number
  onOpenNotes: () => void
}

export function BrowserToolbar({
  browser,
  snapCount,
  onOpenNotes,
}: BrowserToolbarProps): ReactNode {
  const canGoBack = useStore(browser.store, () => browser.canGoBack)
  const canGoForward = useStore(
    browser.store,
    (state) => state.page?.canGoForward
  )

  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="chevron-left"
        iconSize={24}
        label={t('common.back')}
        disabled={!canGoBack}
        onPress={() => browser.goBack()}
      />
      <IconButton
        icon="chevron-right"
        iconSize={24}
        label={t('browser.forward')}
        disabled={!canGoForward}
        onPress={() => browser.bridge.view?.goForward()}
      />
      <Touchable
        label={t('browser.notes')}
        accessibilityHint={t('browser.snapCount', { count: snapCount })}
        onPress={onOpenNotes}
        style={styles.notesButton}
      >
        <Icon name="notebook-text" size={18} />
        <ThemedText variant="bodyStrong" isCompact>
          {t('browser.notes')}
        </ThemedText>
        {snapCount > 0 && (
          <View style={styles.badge}>
            <ThemedText variant="label" color="accent" isCompact>
              {snapCount}
            </ThemedText>
          </View>
        )}
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  notesButton: {
    minHeight: sizes.touchTarget,
    marginLeft: 'auto',
    marginRight: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  badge: {
    minWidth: 24,
    marginRight: -spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.accentSurface,
    alignItems: 'center',
  },
})
