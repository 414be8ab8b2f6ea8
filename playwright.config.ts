import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 8081;
// Expo's global types declare the values of `process.env` as `any`.
const environment = process.env as Record<string, string | undefined>;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    launchOptions: { executablePath: environment.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testMatch: 'e2e/*.spec.ts' },
    { name: 'screenshots', testMatch: 'e2e/screenshots/*.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    // Requesting the bundle makes Metro build it before the first test's timeout starts.
    url: `http://localhost:${PORT}/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true`,
    timeout: 600_000,
    reuseExistingServer: !environment.CI,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
