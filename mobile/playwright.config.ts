import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, HOST } from './e2e/support/addresses';
import { baseConfig } from './e2e/support/baseConfig';
import { VIEWPORTS } from './e2e/support/viewports';

const DEFAULT_DATABASE_URL = 'mysql://moasori:moasori@127.0.0.1:3306/moasori_test';
const databaseUrl = process.env.TEST_DATABASE_URL ?? DEFAULT_DATABASE_URL;

/** The server's tests leave imported definitions behind, which seeding does not replace. */
const RESET_DATABASE_SCRIPT =
  'from dev.scratch_database import recreate_test_database; recreate_test_database()';

export default defineConfig(baseConfig, {
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'large-text',
      testDir: 'e2e/states',
      grep: /@large-text/,
      use: { viewport: VIEWPORTS.small },
    },
  ],
  webServer: {
    name: 'API',
    command: `poetry run python -c "${RESET_DATABASE_SCRIPT}" && poetry run python -m dev`,
    cwd: '../server',
    env: {
      API_HOST: HOST,
      API_PORT: String(API_PORT),
      DATABASE_URL: databaseUrl,
      TEST_DATABASE_URL: databaseUrl,
    },
    url: `${API_URL}/health`,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  },
});
