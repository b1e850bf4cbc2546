import { useMemo, useState, type ReactNode } from 'react'
import { createRequiredContext } from '@/utils/createRequiredContext'
import { BottomSheet } from './BottomSheet'
import { SheetBackground } from './SheetBackground'

type SheetActions = {
  /** `content` renders outside the navigator, so it cannot use navigation hooks. */
  openSheet: (content: ReactNode) => void
  closeSheet: () => void
}

const [SheetProvider, useSheet] =
  createRequiredContext<SheetActions>('SheetHost')
export { useSheet }

type SheetHostProps = { children: ReactNode }

/** Shows one menu or confirmation at a time above `children`, and therefore above the video. */
export function SheetHost({ children }: SheetHostProps): ReactNode {
  const [content, setContent] = useState<ReactNode>(null)
  const actions = useMemo(
    () => ({ openSheet: setContent, closeSheet: () => setContent(null) }),
    []
  )

  return (
    <SheetProvider value={actions}>
      <SheetBackground isCovered={content !== null}>{children}</SheetBackground>
      <BottomSheet onRequestClose={actions.closeSheet}>{content}</BottomSheet>
    </SheetProvider>
  )
}
