import { useImperativeHandle, useLayoutEffect, useState, type Ref } from 'react'

/** Creates a component that renders nothing, exposes `handle` through its ref, and records its latest props. */
export function createFakeView<Props extends { ref?: Ref<Handle> }, Handle>(
  handle: Handle
) {
  let mountedProps: Props | null = null
  let mountCount = 0
  let setMountedError: (error: Error) => void

  function Component(props: Props) {
    const { ref } = props
    const [error, setError] = useState<Error>()
    useImperativeHandle(ref, () => handle, [])
    useLayoutEffect(() => {
      mountCount++
      setMountedError = setError
    }, [])
    useLayoutEffect(() => {
      mountedProps = props
      return () => {
        mountedProps = null
      }
    })
    if (error) throw error
    return null
  }

  return {
    Component,
    isMounted: () => mountedProps !== null,
    getMountCount: () => mountCount,
    failRender: (error: Error) => setMountedError(error),
    getProps(): Props {
      if (!mountedProps) throw new Error('The view is not mounted')
      return mountedProps
    },
  }
}
