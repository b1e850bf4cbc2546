import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { colors, fonts, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { createExcerpt } from '@/features/search/createExcerpt'
import { TimeChip } from '@/features/snaps/TimeChip'
import type { AppNavigation } from '@/navigation/routes'
import type { NoteMatch } from '@/types/models'
import { formatTime } from '@/utils/formatTime'

type NoteMatchRowProps = {
  note: NoteMatch
  terms: string[]
  maxTimeSec: number
}

export const NoteMatchRow = memo(function NoteMatchRow({
  note,
  terms,
  maxTimeSec,
}: NoteMatchRowProps): ReactNode {
  const navigation = useNavigation<AppNavigation>()
  const parts = createExcerpt(note.text, terms)
  const excerpt = parts.map((part) => part.text).join('')

  return (
    <Touchable
      label={[formatTime(note.timeSec), excerpt, note.projectTitle].join(', ')}
      onPress={() => navigation.navigate('NoteDetail', { snapId: note.id })}
      style={styles.row}
    >
      <TimeChip timeSec={note.timeSec} maxTimeSec={maxTimeSec} />
      <View style={styles.body}>
        <ThemedText variant="row">
          {parts.map(({ text, isMatch }, index) => (
            <Text key={index} style={isMatch && styles.match}>
              {text}
            </Text>
          ))}
        </ThemedText>
        <ThemedText
          variant="caption"
          color="foregroundSubtle"
          numberOfLines={1}
        >
          {note.projectTitle}
        </ThemedText>
      </View>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.screen,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
  body: { flex: 1, gap: 2 },
  match: { color: colors.accent, fontFamily: fonts.bold },
})
