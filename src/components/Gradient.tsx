import { useId, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

type GradientStop = { color: string; opacity?: number }

type GradientProps = {
  start: GradientStop
  end: GradientStop
  /** The default direction is top to bottom. */
  isDiagonal?: boolean
  style: StyleProp<ViewStyle>
}

export function Gradient({
  start,
  end,
  isDiagonal,
  style,
}: GradientProps): ReactNode {
  const id = useId()
  return (
    <View style={[styles.container, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={isDiagonal ? 1 : 0} y2={1}>
            {[start, end].map(({ color, opacity = 1 }, offset) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
})
