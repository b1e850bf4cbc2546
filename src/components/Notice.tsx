import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, type IconName } from './Icon'
import { TextButton } from './TextButton'
import { colors, radii, spacing, type ColorName } from './theme'
import { ThemedText } from './ThemedText'
import { useAnnouncement } from './useAnnouncement'

const TONES = {
  neutral: { background: 'surface', icon: 'accent' },
  warning: { background: 'accentSurface', icon: 'accent' },
  danger: { background: 'dangerSurface', icon: 'danger' },
} satisfies Record<string, { background: ColorName; icon: ColorName }>

type NoticeProps = {
  tone: keyof typeof TONES
  icon: IconName
  title: string
  message?: string
  action?: { label: string; onPress: () => void }
  style?: StyleProp<ViewStyle>
}

export function Notice({
  tone,
  icon,
  title,
  message,
  action,
  style,
}: NoticeProps): ReactNode {
  const backgroundColor = colors[TONES[tone].background]
  useAnnouncement(tone === 'neutral' ? undefined : `${title}. ${message ?? ''}`)

  return (
    <View style={[styles.notice, { backgroundColor }, style]}>
      <Icon name={icon} size={22} color={TONES[tone].icon} />
      <View style={styles.body}>
        <ThemedText variant="bodyStrong">{title}</ThemedText>
        {message !== undefined && (
          <ThemedText variant="detail" color="foregroundMuted">
            {message}
          </ThemedText>
        )}
        {action && <TextButton {...action} style={styles.action} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.lg,
    borderRadius: radii.card,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
  body: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start' },
})
