import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type SheetBackgroundProps = { isCovered: boolean; children: ReactNode }

/** Hides `children` from screen readers while a sheet covers them. */
export function SheetBackground({
  isCovered,
  children,
}: SheetBackgroundProps): ReactNode {
  // A view that is flattened only some of the time reparents its native children, which stops Android's playback service.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.background}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  background: { flex: 1 },
})
