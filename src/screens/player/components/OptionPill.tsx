import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  SegmentedControl,
  type SegmentedControlProps,
} from '@/components/SegmentedControl'
import { SheetBody } from '@/components/SheetBody'
import { useSheet } from '@/components/SheetHost'
import { colors, radii, sizes, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'

type OptionPillProps<Value> = SegmentedControlProps<Value> & {
  isDisabled: boolean
}

/** Shows the selected value, and opens a sheet with the other values. */
export function OptionPill<Value extends number>({
  isDisabled,
  onSelect,
  ...controlProps
}: OptionPillProps<Value>): ReactNode {
  const { openSheet, closeSheet } = useSheet()
  const { label, selectedValue, formatValue } = controlProps

  function selectValue(value: Value): void {
    closeSheet()
    onSelect(value)
  }

  function showOptions(): void {
    openSheet(
      <SheetBody title={label}>
        <SegmentedControl {...controlProps} onSelect={selectValue} />
      </SheetBody>
    )
  }

  return (
    <Touchable
      label={`${label}, ${formatValue(selectedValue)}`}
      disabled={isDisabled}
      onPress={showOptions}
      style={styles.button}
    >
      <View style={styles.pill}>
        <ThemedText variant="label" color="foregroundMuted" isCompact>
          {formatValue(selectedValue)}
        </ThemedText>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.button,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    alignItems: 'center',
  },
})
