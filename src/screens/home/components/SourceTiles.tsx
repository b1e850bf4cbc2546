import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import { colors, radii, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { useImportFile } from '@/features/imports/useImportFile'
import { t } from '@/i18n'
import type { AppNavigation } from '@/navigation/routes'

export function SourceTiles(): ReactNode {
  const navigation = useNavigation<AppNavigation>()
  const importFile = useImportFile()

  return (
    <View style={styles.tiles}>
      <SourceTile
        icon="file-up"
        label={t('home.importFile')}
        hint={t('home.importFileHint')}
        onPress={importFile}
      />
      <SourceTile
        icon="globe"
        label={t('home.openBrowser')}
        hint={t('home.openBrowserHint')}
        onPress={() => navigation.navigate('Browser')}
      />
    </View>
  )
}

type SourceTileProps = {
  icon: IconName
  label: string
  hint: string
  onPress: () => void
}

function SourceTile({
  icon,
  label,
  hint,
  onPress,
}: SourceTileProps): ReactNode {
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={icon} size={24} color="accent" />
      <ThemedText variant="bodyStrong" isCompact style={styles.label}>
        {label}
      </ThemedText>
      <ThemedText variant="caption" color="foregroundSubtle" isCompact>
        {hint}
      </ThemedText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tiles: {
    marginHorizontal: spacing.screen,
    marginTop: spacing.md,
    flexDirection: 'row',
    gap: spacing.md,
  },
  tile: {
    flex: 1,
    padding: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  label: { marginTop: spacing.md },
})
