const { execSync } = require('node:child_process')
const { defineConfig } = require('@playwright/test')

const port = process.env.PORT ?? 8090
const executablePath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim()

const VIEWPORTS = {
  320: { width: 320, height: 568 },
  390: { width: 390, height: 844 },
  430: { width: 430, height: 932 },
}

function createScreenshotProject(name, width, deviceDefaults = {}) {
  return {
    name: `screenshots-${name}`,
    testDir: 'scripts/screenshots',
    use: { viewport: VIEWPORTS[width], deviceScaleFactor: 2, deviceDefaults },
  }
}

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 20_000,
    reducedMotion: 'reduce',
    // A zone far from every tested place, so that any use of the device's zone shows.
    timezoneId: 'Pacific/Honolulu',
    launchOptions: {
      executablePath,
      args: ['--enable-unsafe-swiftshader', '--font-render-hinting=none'],
    },
  },
  webServer: {
    command: `serve dev/dist --listen tcp://localhost:${port} --no-clipboard --no-request-logging`,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://localhost:${port}`,
    // With PORT set to that of `npm run dev`, the tests run against the sources without an export.
    reuseExistingServer: Boolean(process.env.PORT),
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', use: { viewport: VIEWPORTS[390] } },
    ...Object.keys(VIEWPORTS).map((width) => createScreenshotProject(width, width)),
    createScreenshotProject('large-text', 390, { fontScale: 2 }),
    ...['ar', 'fr', 'id'].flatMap((language) =>
      [320, 390].map((width) =>
        createScreenshotProject(`${language}-${width}`, width, { languageCodes: [language] })
      )
    ),
  ],
})
