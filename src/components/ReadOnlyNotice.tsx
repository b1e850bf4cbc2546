import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { t } from '@/i18n'
import { Notice } from './Notice'

type ReadOnlyNoticeProps = { style?: StyleProp<ViewStyle> }

/** Explains that a note cannot be edited offline. */
export function ReadOnlyNotice({ style }: ReadOnlyNoticeProps): ReactNode {
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      title={t('common.noConnection')}
      message={t('note.readOnly')}
      style={style}
    />
  )
}
