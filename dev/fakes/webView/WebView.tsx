import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react'
import type { WebViewProps } from '@/services/webView'
import { FrameController } from './FrameController'

export function WebView({ ref, ...props }: WebViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null)
  const [controller] = useState(() => new FrameController(props))

  useImperativeHandle(ref, () => controller, [controller])
  useLayoutEffect(() => controller.setProps(props))
  useEffect(() => controller.mount(containerRef.current!), [controller])

  return <div ref={containerRef} style={containerStyle} />
}

const containerStyle: CSSProperties = { position: 'absolute', inset: 0 }
