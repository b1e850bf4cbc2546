import { useState, type ReactNode, type Ref } from 'react'
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native'
import { Icon, type IconName } from './Icon'
import {
  colors,
  fonts,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  textVariants,
} from './theme'

type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>
  /** The accessibility label. */
  label: string
  icon?: IconName
  /** Shown after a single line of text, or below several. */
  accessory?: ReactNode
  isInvalid?: boolean
  containerStyle?: StyleProp<ViewStyle>
}

export function TextField({
  label,
  icon,
  accessory,
  isInvalid,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View
      style={[
        styles.field,
        !inputProps.multiline && styles.singleLineField,
        containerStyle,
        isFocused && styles.focusedField,
        isInvalid && styles.invalidField,
      ]}
    >
      {icon && <Icon name={icon} size={18} color="foregroundSubtle" />}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.foregroundSubtle}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        selectionColor={colors.selection}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        style={[
          styles.input,
          inputProps.multiline ? styles.multilineInput : styles.singleLineInput,
          style,
        ]}
        {...inputProps}
      />
      {accessory}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  singleLineField: {
    paddingLeft: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  focusedField: { borderColor: colors.accent },
  invalidField: { borderColor: colors.danger },
  input: {
    fontFamily: fonts.regular,
    fontSize: textVariants.body.fontSize,
    color: colors.foreground,
  },
  singleLineInput: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
  },
  multilineInput: {
    paddingHorizontal: 15,
    paddingTop: 14,
    paddingBottom: 14,
    lineHeight: textVariants.body.lineHeight,
    textAlignVertical: 'top',
  },
})
