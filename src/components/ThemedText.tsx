import type { ReactNode } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  textVariants,
  type ColorName,
  type TextVariant,
} from './theme'

type ThemedTextProps = TextProps & {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
  /** Uses tabular numerals, so that a changing time keeps its width. */
  isTabular?: boolean
  /** Limits the growth under the system's large text setting. */
  isCompact?: boolean
}

export function ThemedText({
  variant = 'body',
  color = 'foreground',
  isCentered,
  isTabular,
  isCompact = variant === 'hero' || variant === 'display',
  style,
  ...textProps
}: ThemedTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={
        isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        textVariants[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
})
