import type { ReactNode } from 'react'
import Svg, { Path } from 'react-native-svg'
import { colors, type ColorName } from './theme'

/** The distance between the centres of adjacent bars. */
export const BAR_PITCH = 6
const BAR_WIDTH = 3

type WaveformBarsProps = {
  /** One bar for each value in [0, 1]. */
  levels: number[]
  height: number
  color: ColorName
}

export function WaveformBars({
  levels,
  height,
  color,
}: WaveformBarsProps): ReactNode {
  const barPaths = levels.map((level, index) => {
    const barLength = Math.max(1, Math.round(level * (height - BAR_WIDTH)))
    return `M${(index + 0.5) * BAR_PITCH} ${(height - barLength) / 2}v${barLength}`
  })
  return (
    <Svg width={levels.length * BAR_PITCH} height={height}>
      <Path
        d={barPaths.join('')}
        stroke={colors[color]}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  )
}
