import type { ReactNode } from 'react'
import { t } from '@/i18n'
import { IconButton, type IconButtonProps } from './IconButton'

type PlayPauseButtonProps = Partial<IconButtonProps> & { isPlaying: boolean }

export function PlayPauseButton({
  isPlaying,
  ...buttonProps
}: PlayPauseButtonProps): ReactNode {
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? t('common.pause') : t('common.play')}
      {...buttonProps}
    />
  )
}
