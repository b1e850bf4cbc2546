import path from 'node:path'
import { defineConfig } from '@playwright/test'
import { CHROMIUM_ARGS, findChromiumPath } from './e2e/chromium'

const port = Number(process.env.E2E_PORT ?? 4180)
const outputDirectory = path.join(__dirname, 'build', 'e2e')
const previewDirectory = path.join(outputDirectory, 'preview')
const baseURL = `http://127.0.0.1:${port}`

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join(outputDirectory, 'results'),
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/*.screenshots.ts' },
  ],
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  retries: 0,
  reporter: 'list',
  // Tests wait on conditions, so these timeouts only bound a failing test.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    permissions: ['microphone'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath(), args: CHROMIUM_ARGS },
  },
  webServer: {
    command: [
      `npx vite build --outDir "${previewDirectory}"`,
      `npx vite preview --outDir "${previewDirectory}" --host 127.0.0.1 --port ${port} --strictPort`,
    ].join(' && '),
    url: baseURL,
    timeout: 300_000,
  },
})
