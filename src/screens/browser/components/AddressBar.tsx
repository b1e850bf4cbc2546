import { useNavigation } from '@react-navigation/native'
import { useRef, useState, type ReactNode } from 'react'
import { Platform, StyleSheet, View, type TextInput } from 'react-native'
import { useStore } from 'zustand'
import type { IconName } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { ProgressBar } from '@/components/ProgressBar'
import { TextField } from '@/components/TextField'
import { colors, radii, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useCloseScreen } from '@/components/useCloseScreen'
import type { BrowserController } from '@/features/browser/BrowserController'
import { resolveAddressInput } from '@/features/browser/resolveAddressInput'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { t } from '@/i18n'
import type { AppNavigation } from '@/navigation/routes'
import { getDisplayHost } from '@/utils/url'

const MIN_PROGRESS_FRACTION = 0.08

/** The `url` keyboard of iOS has no space bar, and Android has no `web-search` keyboard. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'web-search' : 'url'

function getIconName(address: string | null): IconName {
  if (address === null) return 'search'
  return address.startsWith('https:') ? 'lock' : 'globe'
}

type AddressBarProps = { browser: BrowserController; children: ReactNode }

export function AddressBar({ browser, children }: AddressBarProps): ReactNode {
  const { diagnostics } = useRuntime()
  const navigation = useNavigation<AppNavigation>()
  const closeScreen = useCloseScreen()
  const { address, loadFraction } = useStore(browser.store)
  const inputRef = useRef<TextInput>(null)
  /** Null while the field is not being edited. */
  const [input, setInput] = useState<string | null>(null)
  const visibleAddress = input === null ? address : null

  function startEditing(): void {
    setInput(address ?? '')
    // iOS applies `selectTextOnFocus` only in the `focus` command, which a tap can skip.
    if (Platform.OS === 'ios' && address !== null)
      inputRef.current?.setSelection(0, address.length)
  }

  function submitInput(): void {
    const target = resolveAddressInput(input ?? '')
    setInput(null)
    if (!target) return
    diagnostics.track('address_entered', { isSearch: target.isSearch })
    browser.openUrl(target.url)
  }

  // The host covers the field instead of replacing its value, so focusing still selects the whole URL.
  const pageSummary = visibleAddress !== null && (
    <>
      <View aria-hidden style={styles.host}>
        <ThemedText isCompact numberOfLines={1} ellipsizeMode="head">
          {getDisplayHost(visibleAddress)}
        </ThemedText>
      </View>
      <IconButton
        icon="rotate-cw"
        iconSize={18}
        color="foregroundMuted"
        label={t('browser.reload')}
        onPress={() => browser.reload()}
      />
    </>
  )

  return (
    <View style={styles.bar}>
      <IconButton icon="x" label={t('common.close')} onPress={closeScreen} />
      <TextField
        ref={inputRef}
        icon={getIconName(visibleAddress)}
        label={t('browser.address')}
        placeholder={t('browser.addressPlaceholder')}
        keyboardType={KEYBOARD_TYPE}
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        // Android selects again at the first layout after focus, which in an empty field would select typed text.
        selectTextOnFocus={address !== null}
        value={input ?? address ?? ''}
        onFocus={startEditing}
        onBlur={() => setInput(null)}
        onChangeText={setInput}
        onSubmitEditing={submitInput}
        accessory={pageSummary}
        containerStyle={[styles.field, !pageSummary && styles.editedField]}
      />
      <IconButton
        icon="history"
        label={t('recentPages.title')}
        onPress={() => navigation.navigate('RecentPages')}
      />
      {children}
      {loadFraction < 1 && (
        <ProgressBar
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          fraction={Math.max(MIN_PROGRESS_FRACTION, loadFraction)}
          style={styles.progress}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  field: { flex: 1, borderRadius: radii.round },
  editedField: { paddingRight: spacing.lg },
  host: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 42,
    right: 44,
    backgroundColor: colors.surface,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    backgroundColor: 'transparent',
  },
})
