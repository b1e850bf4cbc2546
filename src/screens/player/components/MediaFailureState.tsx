import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { t } from '@/i18n'
import type { AppNavigation } from '@/navigation/routes'
import { getDisplayUrl } from '@/utils/url'
import {
  useFailureDescription,
  type MediaFailureProps,
} from '../useFailureDescription'

/** Fills the screen, for a link that has no project. */
export function MediaFailureState(props: MediaFailureProps): ReactNode {
  const { playback } = useRuntime()
  const navigation = useNavigation<AppNavigation>()
  const { sourceUrl } = props.media
  return (
    <EmptyState
      {...useFailureDescription(props)}
      detail={sourceUrl ? getDisplayUrl(sourceUrl) : undefined}
    >
      {props.failure !== 'offline' && (
        <Button label={t('common.retry')} onPress={() => playback.reload()} />
      )}
      {props.failure !== 'offline' && sourceUrl !== null && (
        <Button
          variant="secondary"
          label={t('common.openInBrowser')}
          onPress={() => navigation.replace('Browser', { url: sourceUrl })}
        />
      )}
    </EmptyState>
  )
}
