import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from './Card'
import { CardRow } from './CardRow'
import type { IconName } from './Icon'
import { SheetBody } from './SheetBody'
import { useSheet } from './SheetHost'
import { colors } from './theme'
import { Touchable } from './Touchable'

type MenuItem = {
  icon: IconName
  label: string
  isDestructive?: boolean
  onPress: () => void
}

type MenuSheetProps = { title: string; items: MenuItem[] }

export function MenuSheet({ title, items }: MenuSheetProps): ReactNode {
  const { closeSheet } = useSheet()
  return (
    <SheetBody title={title}>
      <Card style={styles.menu}>
        {items.map(({ icon, label, isDestructive, onPress }, index) => (
          <Touchable
            key={label}
            label={label}
            onPress={() => {
              closeSheet()
              onPress()
            }}
          >
            <CardRow
              icon={icon}
              iconColor={isDestructive ? 'danger' : undefined}
              title={label}
              titleColor={isDestructive ? 'danger' : undefined}
              hasTopDivider={index > 0}
            />
          </Touchable>
        ))}
      </Card>
    </SheetBody>
  )
}

const styles = StyleSheet.create({
  menu: { padding: 0, backgroundColor: colors.surfaceRaised },
})
