import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

type LayoutSize = {
  width: number
  height: number
  onLayout: (event: LayoutChangeEvent) => void
}

/** Returns the size of the view that receives `onLayout`, which is 0 × 0 until the first layout. */
export function useLayoutSize(): LayoutSize {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 })
  return {
    width,
    height,
    onLayout: (event) => setSize(event.nativeEvent.layout),
  }
}
