import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, sizes } from './theme'
import { ThemedText } from './ThemedText'
import { Touchable } from './Touchable'

export type SegmentedControlProps<Value> = {
  label: string
  values: readonly Value[]
  selectedValue: Value
  formatValue: (value: Value) => string
  onSelect: (value: Value) => void
}

export function SegmentedControl<Value extends number>({
  label,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {values.map((value) => {
        const isSelected = value === selectedValue
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={formatValue(value)}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <ThemedText
              variant="label"
              color={isSelected ? 'foreground' : 'foregroundMuted'}
              isCompact
            >
              {formatValue(value)}
            </ThemedText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  control: {
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.background,
    flexDirection: 'row',
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedSegment: { backgroundColor: colors.track },
})
