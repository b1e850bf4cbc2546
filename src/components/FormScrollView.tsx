import { useRef, type ReactNode } from 'react'
import {
  ScrollView,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native'

/** A scroll view whose last child is a text field. When the keyboard shrinks the view, the field stays visible. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null)
  const contentHeight = useRef(0)
  const previousSize = useRef({ width: 0, height: 0 })

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = previousSize.current
    if (layout.width === width && layout.height < height) {
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, contentHeight.current - layout.height),
      })
    }
    previousSize.current = layout
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      // iOS animates the native frame with the keyboard, and would clamp the offset to the old frame.
      scrollToOverflowEnabled
      onContentSizeChange={(_width, height) => {
        contentHeight.current = height
      }}
      onLayout={handleLayout}
      {...props}
    />
  )
}
