import { memo, useId, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, {
  Defs,
  G,
  LinearGradient,
  Mask,
  Rect,
  Stop,
} from 'react-native-svg'
import { colors, screenTint, sizes } from '@/components/theme'

const MASK_STOPS = [
  { offset: 0, opacity: 0.95 },
  { offset: 0.16, opacity: 0 },
  { offset: 0.84, opacity: 0 },
  { offset: 1, opacity: 0.95 },
]

type WaveformEdgeFadeProps = {
  tintColor: string
  width: number
  height: number
}

/** Repaints the screen's background over both ends of the waveform. Masking the moving bars would redraw on every frame. */
export const WaveformEdgeFade = memo(function WaveformEdgeFade({
  tintColor,
  ...size
}: WaveformEdgeFadeProps): ReactNode {
  const id = useId()
  const screenTop = -(useSafeAreaInsets().top + sizes.header)

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        <Defs>
          <LinearGradient
            id={`${id}tint`}
            gradientUnits="userSpaceOnUse"
            x2={0}
            y1={screenTop}
            y2={screenTop + screenTint.height}
          >
            <Stop
              offset={0}
              stopColor={tintColor}
              stopOpacity={screenTint.opacity}
            />
            <Stop offset={1} stopColor={tintColor} stopOpacity={0} />
          </LinearGradient>
          <LinearGradient id={`${id}edges`}>
            {MASK_STOPS.map(({ offset, opacity }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor="white"
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
          <Mask id={`${id}mask`}>
            <Rect {...size} fill={`url(#${id}edges)`} />
          </Mask>
        </Defs>
        <G mask={`url(#${id}mask)`}>
          <Rect {...size} fill={colors.background} />
          <Rect {...size} fill={`url(#${id}tint)`} />
        </G>
      </Svg>
    </View>
  )
})
