/** Dispatches touch events for a mouse drag in `frameWindow`, so that a mouse can pull to refresh. */
export function emulateTouchEvents(frameWindow: Window): void {
  function dispatchTouchEvent(type: string, pointer: PointerEvent): void {
    if (pointer.pointerType !== 'mouse') return
    // Some desktop browsers have no `TouchEvent` constructor. A pointer event has the coordinates of a `Touch`.
    const event = Object.assign(new Event(type, { bubbles: true }), {
      touches: type === 'touchend' ? [] : [pointer],
      changedTouches: [pointer],
    })
    pointer.target?.dispatchEvent(event)
  }

  frameWindow.addEventListener('pointerdown', (event) =>
    dispatchTouchEvent('touchstart', event)
  )
  frameWindow.addEventListener('pointermove', (event) => {
    if (event.buttons !== 0) dispatchTouchEvent('touchmove', event)
  })
  frameWindow.addEventListener('pointerup', (event) =>
    dispatchTouchEvent('touchend', event)
  )
}
