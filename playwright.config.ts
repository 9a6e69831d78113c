import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/chromium';

const buildCommand = process.env.SKIP_BUILD ? '' : 'npm run build -- server web && ';

export default defineConfig({
  testDir: 'test/journeys',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 640 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `${buildCommand}npx tsx test/journeys/support/serve-build.ts`,
    // Playwright passes the named groups to the tests as environment variables.
    wait: { stdout: /app=(?<journey_app_url>\S+) inbox=(?<journey_inbox_url>\S+)/ },
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    timeout: 600_000,
  },
});
