import { useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { TextField } from '@/components/TextField'
import { colors, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useIsNarrow } from '@/components/useIsNarrow'
import {
  resolveMediaLink,
  type LinkResolution,
} from '@/features/links/resolveMediaLink'
import { useOpenSource } from '@/features/projects/useOpenSource'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useStorageErrorHandler } from '@/features/runtime/useStorageErrorHandler'
import { t } from '@/i18n'
import type { AppNavigation } from '@/navigation/routes'

export function LinkForm(): ReactNode {
  const runtime = useRuntime()
  const navigation = useNavigation<AppNavigation>()
  const openSource = useOpenSource()
  const handleStorageError = useStorageErrorHandler()
  const isNarrow = useIsNarrow()
  const [input, setInput] = useState('')
  const [isResolving, setIsResolving] = useState(false)
  const [resolution, setResolution] = useState<LinkResolution>()
  /** An edit increments it, so the result of the pending request is ignored. */
  const latestRequestId = useRef(0)
  const submittedSourceKey = useRef<string>(null)

  // The link stays until its media has loaded, so that a mistyped one can be corrected.
  const clearLoadedLink = useCallback(() => {
    const { media, loadStatus } = runtime.playback.store.getState()
    if (
      loadStatus === 'ready' &&
      media?.sourceKey === submittedSourceKey.current
    )
      setInput('')
  }, [runtime])
  useEffect(
    () => runtime.playback.store.subscribe(clearLoadedLink),
    [runtime, clearLoadedLink]
  )

  function changeInput(text: string): void {
    latestRequestId.current++
    submittedSourceKey.current = null
    setInput(text)
    setIsResolving(false)
    setResolution(undefined)
  }

  async function submitLink(): Promise<void> {
    const requestId = ++latestRequestId.current
    setIsResolving(true)
    setResolution(undefined)
    const result = await resolveMediaLink(runtime, input).catch(
      handleStorageError
    )
    if (requestId !== latestRequestId.current) return

    setIsResolving(false)
    if (!result || !navigation.isFocused()) return
    if (result.failure) {
      runtime.diagnostics.track('link_rejected', { cause: result.failure })
      return setResolution(result)
    }
    Keyboard.dismiss()
    submittedSourceKey.current = result.link.source.sourceKey
    await openSource(result.link.source, { startSec: result.link.startSec })
    // Media that is already playing causes no store update.
    clearLoadedLink()
  }

  function openInBrowser(url: string): void {
    Keyboard.dismiss()
    changeInput('')
    navigation.navigate('Browser', { url })
  }

  const failureMessage =
    resolution?.failure && t(`home.linkFailures.${resolution.failure}`)
  useAnnouncement(failureMessage)
  const pageUrl =
    resolution?.failure === 'webPage' ? resolution.link?.address : undefined

  return (
    <View style={styles.form}>
      <TextField
        icon="link"
        label={t('home.link')}
        placeholder={isNarrow ? t('home.shortLink') : t('home.link')}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        value={input}
        isInvalid={resolution !== undefined && pageUrl === undefined}
        onChangeText={changeInput}
        onSubmitEditing={submitLink}
        containerStyle={styles.field}
        accessory={
          <IconButton
            icon="arrow-right"
            color="onAccent"
            background="accent"
            label={t('home.openLink')}
            isBusy={isResolving}
            onPress={submitLink}
            style={styles.submitButton}
          />
        }
      />
      {failureMessage && (
        <ThemedText
          role="alert"
          variant="detail"
          color={pageUrl === undefined ? 'danger' : 'foregroundMuted'}
          style={styles.failure}
        >
          {failureMessage}
        </ThemedText>
      )}
      {pageUrl !== undefined && (
        <Button
          variant="secondary"
          icon="globe"
          label={t('common.openInBrowser')}
          onPress={() => openInBrowser(pageUrl)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  form: { marginHorizontal: spacing.screen, gap: spacing.sm },
  field: { paddingVertical: 7, paddingRight: 7, borderColor: colors.border },
  submitButton: { borderRadius: 12 },
  failure: { paddingHorizontal: spacing.xs },
})
