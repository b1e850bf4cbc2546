import { test as baseTest, expect } from '@playwright/test'
import { FixtureServer } from './FixtureServer'
import { WebViewDriver } from './WebViewDriver'

type Fixtures = {
  servers: Record<'sameOrigin' | 'crossOrigin', FixtureServer>
  webView: WebViewDriver
}

/** Its `webView` fails the test on an uncaught error in the page. */
export const test = baseTest.extend<Fixtures>({
  servers: async ({ page }, runTest) => {
    const servers = {
      sameOrigin: new FixtureServer(),
      crossOrigin: new FixtureServer(),
    }
    for (const server of Object.values(servers)) await server.startListening()
    await runTest(servers)
    await page.close()
    for (const server of Object.values(servers)) server.stopListening()
  },

  webView: async ({ page, servers }, runTest) => {
    const pageErrors: Error[] = []
    page.on('pageerror', (error) => pageErrors.push(error))
    await runTest(new WebViewDriver(page, servers.sameOrigin))
    expect(pageErrors).toEqual([])
  },
})

export { expect }
