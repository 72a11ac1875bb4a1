import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_URL, HOST, PREVIEW_URL } from './addresses';
import { VIEWPORTS } from './viewports';

const MOBILE_DIRECTORY = path.join(__dirname, '../..');

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('sh', [
      '-c',
      'command -v chromium || command -v chromium-browser || { echo "Put chromium on PATH or set CHROMIUM_PATH." >&2; exit 1; }',
    ])
      .toString()
      .trim()
  );
}

/** What the end-to-end tests and the screenshots share: the browser and the exported preview. */
export const baseConfig = defineConfig({
  outputDir: path.join(MOBILE_DIRECTORY, 'test-results'),
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    baseURL: PREVIEW_URL,
    locale: 'en-US',
    timezoneId: 'UTC',
    viewport: VIEWPORTS.medium,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // The resolver rule also applies to IP literals, so only HOST is reachable.
      args: [
        '--disable-gpu',
        '--no-proxy-server',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ],
    },
  },
  webServer: {
    name: 'Preview',
    command: 'npx expo export --platform web --no-minify && npx tsx ../e2e/support/servePreview.ts',
    cwd: path.join(MOBILE_DIRECTORY, 'dev'),
    env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_NO_TELEMETRY: '1' },
    url: PREVIEW_URL,
    timeout: 600_000,
  },
});
