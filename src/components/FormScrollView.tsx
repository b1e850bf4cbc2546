import { useRef, type ReactNode } from 'react'
import {
  ScrollView,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native'

/** A scroll view whose last child is a text field. When the keyboard shrinks the view, the field stays visible. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null)
  const previousSize = useRef({ width: 0, height: 0 })

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = previousSize.current
    if (layout.width === width && layout.height < height)
      scrollViewRef.current?.scrollToEnd()
    previousSize.current = layout
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      {...props}
    />
  )
}
