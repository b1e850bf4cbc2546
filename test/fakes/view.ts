import { useImperativeHandle, useLayoutEffect, type Ref } from 'react'

/** Creates a component that renders nothing, exposes `handle` through its ref, and records its latest props. */
export function createFakeView<Props extends { ref?: Ref<Handle> }, Handle>(
  handle: Handle
) {
  let mountedProps: Props | null = null
  let mountCount = 0

  function Component(props: Props) {
    const { ref } = props
    useImperativeHandle(ref, () => handle, [])
    useLayoutEffect(() => {
      mountCount++
    }, [])
    useLayoutEffect(() => {
      mountedProps = props
      return () => {
        mountedProps = null
      }
    })
    return null
  }

  return {
    Component,
    isMounted: () => mountedProps !== null,
    getMountCount: () => mountCount,
    getProps(): Props {
      if (!mountedProps) throw new Error('The view is not mounted')
      return mountedProps
    },
  }
}
