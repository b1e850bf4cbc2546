import { test as baseTest, expect } from '@playwright/test'

type Options = {
  /** Matches the console output that a test causes on purpose. */
  allowedConsoleMessage: RegExp | null
  /** The default has no data. */
  startPath: string
}

/** Its `page` starts at `startPath`, and fails the test on a console warning, console error or page error. */
export const test = baseTest.extend<Options>({
  allowedConsoleMessage: [null, { option: true }],
  startPath: ['/', { option: true }],

  page: async ({ page, allowedConsoleMessage, startPath }, runTest) => {
    const unexpectedMessages: string[] = []
    page.on('console', (message) => {
      if (!['warning', 'error'].includes(message.type())) return
      if (allowedConsoleMessage?.test(message.text())) return
      unexpectedMessages.push(`${message.type()}: ${message.text()}`)
    })
    page.on('pageerror', (error) => {
      unexpectedMessages.push(`pageerror: ${error.stack || error.message}`)
    })

    await page.goto(startPath)
    await runTest(page)

    expect(unexpectedMessages, 'console output and page errors').toEqual([])
  },
})

export { expect }
