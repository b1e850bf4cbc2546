import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { t } from '@/i18n'
import { IconButton } from './IconButton'
import { sizes, spacing } from './theme'
import { ThemedText } from './ThemedText'
import { useCloseScreen } from './useCloseScreen'
import { useIsLandscape } from './useIsLandscape'

type ScreenHeaderProps = {
  /** Centred between the back button and the actions. */
  title?: string
  /** Shown below the bar, or inside it in landscape. */
  largeTitle?: string
  actions?: ReactNode
}

export function ScreenHeader({
  title,
  largeTitle,
  actions,
}: ScreenHeaderProps): ReactNode {
  const closeScreen = useCloseScreen()
  const isLandscape = useIsLandscape()
  const barTitle = isLandscape ? (title ?? largeTitle) : title

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.side}>
          <IconButton
            icon="chevron-left"
            iconSize={24}
            label={t('common.back')}
            onPress={closeScreen}
          />
        </View>
        {barTitle !== undefined && (
          <ThemedText
            role="heading"
            variant="bodyStrong"
            isCompact
            numberOfLines={1}
            style={styles.title}
          >
            {barTitle}
          </ThemedText>
        )}
        <View style={[styles.side, styles.actions]}>{actions}</View>
      </View>
      {largeTitle !== undefined && !isLandscape && (
        <ThemedText role="heading" variant="display" style={styles.largeTitle}>
          {largeTitle}
        </ThemedText>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.header,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  side: {
    flex: 1,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  largeTitle: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
})
