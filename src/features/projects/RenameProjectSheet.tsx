import { useEffect, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, type TextInput } from 'react-native'
import { Button } from '@/components/Button'
import { SheetBody } from '@/components/SheetBody'
import { useSheet } from '@/components/SheetHost'
import { TextField } from '@/components/TextField'
import { colors, sizes, spacing } from '@/components/theme'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useStorageErrorHandler } from '@/features/runtime/useStorageErrorHandler'
import { t } from '@/i18n'
import { MAX_TITLE_LENGTH, type Project } from '@/types/models'

type RenameProjectSheetProps = { project: Project }

export function RenameProjectSheet({
  project,
}: RenameProjectSheetProps): ReactNode {
  const { repository, playback, diagnostics } = useRuntime()
  const { closeSheet } = useSheet()
  const handleStorageError = useStorageErrorHandler()
  const inputRef = useRef<TextInput>(null)
  const [input, setInput] = useState(project.title)
  const title = input.replace(/\s+/g, ' ').trim()

  // iOS applies `selectTextOnFocus` for the `focus` command, but not for `autoFocus`.
  useEffect(() => inputRef.current?.focus(), [])

  async function saveTitle(): Promise<void> {
    if (title === '') return
    try {
      await repository.projects.rename(project.id, title)
      playback.updateTitle({ ...project, title })
      diagnostics.track('project_renamed', { sourceType: project.sourceType })
      closeSheet()
    } catch (error) {
      handleStorageError(error)
    }
  }

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={closeSheet}
        style={styles.button}
      />
      <Button
        label={t('common.save')}
        disabled={title === ''}
        onPress={saveTitle}
        style={styles.button}
      />
    </>
  )

  return (
    <SheetBody title={t('project.rename')} footer={footer}>
      <TextField
        label={t('project.name')}
        placeholder={t('project.namePlaceholder')}

        ref={inputRef}
        selectTextOnFocus
        enterKeyHint="done"
        maxLength={MAX_TITLE_LENGTH}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={saveTitle}
        containerStyle={styles.field}
      />
    </SheetBody>
  )
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.button,
    paddingRight: spacing.lg,
    backgroundColor: colors.surfaceRaised,
  },
  button: { flex: 1 },
})
