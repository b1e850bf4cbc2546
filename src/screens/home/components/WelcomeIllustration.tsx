import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Logo } from '@/components/Logo'
import { colors, radii, spacing } from '@/components/theme'

/** From the logo outwards. */
const LEFT_BAR_HEIGHTS = [62, 50, 26, 36, 52, 42, 18, 12, 28, 32, 42, 60, 56]
const RIGHT_BAR_HEIGHTS = [60, 48, 34, 36, 28, 14, 18, 26, 44, 52, 50, 56, 40]

function renderBars(heights: number[]): ReactNode[] {
  return heights.map((height, index) => (
    <View
      key={index}
      style={[styles.bar, { height, opacity: 1 - index / heights.length }]}
    />
  ))
}

export function WelcomeIllustration(): ReactNode {
  return (
    <View style={styles.illustration}>
      {renderBars(LEFT_BAR_HEIGHTS).reverse()}
      <Logo size={72} />
      {renderBars(RIGHT_BAR_HEIGHTS)}
    </View>
  )
}

const styles = StyleSheet.create({
  illustration: {
    marginBottom: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  bar: { width: 3, borderRadius: radii.round, backgroundColor: colors.track },
})
