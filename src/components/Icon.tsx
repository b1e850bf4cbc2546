import {
  Lucide,
  type LucideIconName,
} from '@react-native-vector-icons/lucide/static'
import type { ReactNode } from 'react'
import Svg, { Path } from 'react-native-svg'
import { colors, type ColorName } from './theme'

export type IconName = LucideIconName

/** The Lucide font has outlines only, and transport controls are solid. */
const SOLID_PATHS: Partial<Record<IconName, string>> = {
  play: 'M6 5.2a2 2 0 0 1 3-1.7l11.4 6.8a2 2 0 0 1 0 3.4L9 20.5a2 2 0 0 1-3-1.7z',
  pause:
    'M6 3h3a1.5 1.5 0 0 1 1.5 1.5v15A1.5 1.5 0 0 1 9 21H6a1.5 1.5 0 0 1-1.5-1.5v-15A1.5 1.5 0 0 1 6 3zm9 0h3a1.5 1.5 0 0 1 1.5 1.5v15A1.5 1.5 0 0 1 18 21h-3a1.5 1.5 0 0 1-1.5-1.5v-15A1.5 1.5 0 0 1 15 3z',
}

type IconProps = { name: IconName; size?: number; color?: ColorName }

export function Icon({
  name,
  size = 20,
  color = 'foreground',
}: IconProps): ReactNode {
  const solidPath = SOLID_PATHS[name]
  if (!solidPath) {
    return <Lucide aria-hidden name={name} size={size} color={colors[color]} />
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={solidPath} fill={colors[color]} />
    </Svg>
  )
}
