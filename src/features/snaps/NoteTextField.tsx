import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Icon } from '@/components/Icon'
import { TextField } from '@/components/TextField'
import { colors, spacing, type ColorName } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { t } from '@/i18n'
import { MAX_TEXT_LENGTH } from '@/types/models'
import { useAppStateChange } from '@/utils/useAppStateChange'
import type { SnapEditor } from './SnapEditor'

const COUNTER_THRESHOLD = MAX_TEXT_LENGTH - 500

type NoteTextFieldProps = {
  editor: SnapEditor
  height: number
  background: ColorName
  showsSaveStatus?: boolean
}

export function NoteTextField({
  editor,
  height,
  background,
  showsSaveStatus,
}: NoteTextFieldProps): ReactNode {
  const { note, storedNote, failure } = useStore(editor.store)
  const { length } = note.text
  const isSaved = note === storedNote
  const hasCounter = length >= COUNTER_THRESHOLD
  const isAtLimit = length >= MAX_TEXT_LENGTH

  // The autosave timer does not run in the background, where the system may terminate the process.
  useAppStateChange((isActive) => isActive || editor.writeNote())

  const footer = (
    <View style={styles.footer}>
      {hasCounter && (
        <ThemedText
          variant="caption"
          color={isAtLimit ? 'danger' : 'foregroundSubtle'}
          isTabular
          style={styles.counter}
        >
          {t(isAtLimit ? 'note.lengthLimit' : 'note.length', {
            length,
            maxLength: MAX_TEXT_LENGTH,
          })}
        </ThemedText>
      )}
      {showsSaveStatus && isSaved && (
        <Icon name="check" size={14} color="foregroundSubtle" />
      )}
      {showsSaveStatus && (
        <ThemedText variant="caption" color="foregroundSubtle">
          {isSaved
            ? t('note.saved')
            : t(failure ? 'note.notSaved' : 'note.saving')}
        </ThemedText>
      )}
    </View>
  )

  return (
    <TextField
      label={t('note.textNote')}
      placeholder={t('note.placeholder')}
      multiline
      maxLength={MAX_TEXT_LENGTH}
      value={note.text}
      onChangeText={(text) => editor.setText(text)}
      accessory={(hasCounter || showsSaveStatus) && footer}
      containerStyle={{ backgroundColor: colors[background] }}
      style={{ height }}
    />
  )
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  counter: { flex: 1 },
})
