import type { ReactNode } from 'react'
import Svg, { Path } from 'react-native-svg'
import { colors } from './theme'

type LogoProps = { size: number }

export function Logo({ size }: LogoProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M13 3h22a5 5 0 0 1 5 5v34.5a2 2 0 0 1-3.1 1.7L24 36l-12.9 8.2A2 2 0 0 1 8 42.5V8a5 5 0 0 1 5-5z"
        fill={colors.accent}
      />
      <Path
        d="M16.5 17v5M21.5 12v15M26.5 15v9M31.5 18v3"
        stroke={colors.onAccent}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  )
}
