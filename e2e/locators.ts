import type { Locator, Page } from '@playwright/test'

export type Point = { x: number; y: number }
type BoundingBox = Point & { width: number; height: number }

export function getButton(
  parent: Page | Locator,
  name: string | RegExp
): Locator {
  return parent.getByRole('button', { name, exact: true })
}

export function getHeading(parent: Page | Locator, name: string): Locator {
  return parent.getByRole('heading', { name, exact: true })
}

export function getSheet(page: Page): Locator {
  return page.getByRole('dialog')
}

export function getScrubber(page: Page): Locator {
  return page.getByRole('slider', { name: 'Playback position' })
}

export function getNoteField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Text note' })
}

export async function getBoundingBox(locator: Locator): Promise<BoundingBox> {
  const boundingBox = await locator.boundingBox()
  if (!boundingBox) throw new Error(`${locator} is not visible`)
  return boundingBox
}
