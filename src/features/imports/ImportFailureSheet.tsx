import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { IconBadge } from '@/components/IconBadge'
import { SheetBody } from '@/components/SheetBody'
import { SheetMessage } from '@/components/SheetMessage'
import { spacing } from '@/components/theme'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { t } from '@/i18n'
import type { ImportFailure } from './importRules'
import { useImportFile } from './useImportFile'

type ImportFailureSheetProps = { failure: ImportFailure }

export function ImportFailureSheet({
  failure,
}: ImportFailureSheetProps): ReactNode {
  const { imports } = useRuntime()
  const importFile = useImportFile()

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('common.close')}
        onPress={() => imports.dismissSheet()}
        style={styles.button}
      />
      <Button
        label={t('imports.chooseAnother')}
        onPress={importFile}
        style={[styles.button, styles.chooseButton]}
      />
    </>
  )

  return (
    <SheetBody footer={footer}>
      <SheetMessage
        illustration={<IconBadge icon="file-x" isDanger />}
        title={t('imports.failed')}
        message={t(`imports.failures.${failure}`)}
      />
    </SheetBody>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.lg },
  chooseButton: { flexShrink: 1 },
})
