import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { Logo } from '@/components/Logo'
import { Screen } from '@/components/Screen'
import { spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { MiniPlayer } from '@/features/playback/MiniPlayer'
import { t } from '@/i18n'
import type { ScreenProps } from '@/navigation/routes'
import { ConsentCard } from './home/components/ConsentCard'
import { LinkForm } from './home/components/LinkForm'
import { RecentProjects } from './home/components/RecentProjects'
import { SourceTiles } from './home/components/SourceTiles'

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  return (
    <Screen>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          <Logo size={30} />
          <ThemedText
            role="heading"
            variant="title"
            isCompact
            style={styles.wordmark}
          >
            {t('appName')}
          </ThemedText>
          <IconButton
            icon="library-big"
            background="surface"
            label={t('library.title')}
            onPress={() => navigation.navigate('Library')}
          />
          <IconButton
            icon="settings"
            background="surface"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <LinkForm />
        <SourceTiles />
        <ConsentCard />
        <RecentProjects />
      </ScrollView>
      <MiniPlayer />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.md },
  header: {
    minHeight: 72,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  wordmark: { flex: 1, fontSize: 22 },
})
