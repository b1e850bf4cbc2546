import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { PlayPauseButton } from '@/components/PlayPauseButton'
import { sizes, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { usePlaybackState, useSkipStepSec } from '@/features/playback/hooks'
import {
  isPlayRequested,
  PLAYBACK_RATES,
} from '@/features/playback/playbackState'
import { SKIP_STEPS_SEC } from '@/features/prefs/prefs'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { t } from '@/i18n'
import { OptionPill } from './OptionPill'

export const TransportControls = memo(function TransportControls(): ReactNode {
  const { playback } = useRuntime()
  const isPlaying = usePlaybackState(isPlayRequested)
  const loadStatus = usePlaybackState((state) => state.loadStatus)
  const rate = usePlaybackState((state) => state.rate)
  const skipStepSec = useSkipStepSec()
  const isDisabled = loadStatus !== 'ready'

  return (
    <View style={styles.controls}>
      <OptionPill
        label={t('playback.speed')}
        values={PLAYBACK_RATES}
        selectedValue={rate}
        formatValue={(value) => t('playback.rate', { value })}
        isDisabled={isDisabled}
        onSelect={(value) => playback.setRate(value)}
      />
      <SkipButton offsetSec={-skipStepSec} isDisabled={isDisabled} />
      <PlayPauseButton
        isPlaying={isPlaying}
        size={68}
        iconSize={30}
        color="background"
        background="foreground"
        disabled={loadStatus === 'failed'}
        onPress={() => playback.togglePlaying()}
      />
      <SkipButton offsetSec={skipStepSec} isDisabled={isDisabled} />
      <OptionPill
        label={t('playback.skipStep')}
        values={SKIP_STEPS_SEC}
        selectedValue={skipStepSec}
        formatValue={(seconds) => t('common.seconds', { seconds })}
        isDisabled={isDisabled}
        onSelect={(stepSec) => playback.setSkipStep(stepSec)}
      />
    </View>
  )
})

type SkipButtonProps = { offsetSec: number; isDisabled: boolean }

function SkipButton({ offsetSec, isDisabled }: SkipButtonProps): ReactNode {
  const { playback } = useRuntime()
  const seconds = Math.abs(offsetSec)
  return (
    <Touchable
      label={t(offsetSec < 0 ? 'playback.skipBack' : 'playback.skipForward', {
        seconds,
      })}
      disabled={isDisabled}
      onPress={() => playback.skip(offsetSec)}
      style={styles.skipButton}
    >
      <Icon name={offsetSec < 0 ? 'rotate-ccw' : 'rotate-cw'} size={38} />
      <ThemedText
        variant="label"
        allowFontScaling={false}
        style={styles.skipStep}
      >
        {seconds}
      </ThemedText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  skipButton: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  skipStep: { position: 'absolute', fontSize: 12 },
})
