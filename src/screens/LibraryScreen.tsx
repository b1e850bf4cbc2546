import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { TextField } from '@/components/TextField'
import { spacing } from '@/components/theme'
import { useIsNarrow } from '@/components/useIsNarrow'
import { MiniPlayer } from '@/features/playback/MiniPlayer'
import { getSearchTerms } from '@/features/search/getSearchTerms'
import { t } from '@/i18n'
import { ProjectList } from './library/components/ProjectList'
import { SearchResultList } from './library/components/SearchResultList'

export function LibraryScreen(): ReactNode {
  const isNarrow = useIsNarrow()
  const [query, setQuery] = useState('')
  const terms = getSearchTerms(query)

  const clearButton = (
    <IconButton
      icon="x"
      iconSize={18}
      color="foregroundMuted"
      label={t('library.clearSearch')}
      onPress={() => setQuery('')}
    />
  )

  return (
    <Screen>
      <ScreenHeader largeTitle={t('library.title')} />
      <TextField
        icon="search"
        label={t('library.search')}
        placeholder={isNarrow ? t('library.shortSearch') : t('library.search')}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
        accessory={query !== '' && clearButton}
        containerStyle={styles.searchField}
      />
      {terms.length > 0 ? <SearchResultList terms={terms} /> : <ProjectList />}
      <MiniPlayer />
    </Screen>
  )
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.screen, marginBottom: spacing.xs },
})
