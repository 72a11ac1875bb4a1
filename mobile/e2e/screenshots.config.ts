import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';
import { SCREENSHOTS_PROJECT_NAME } from './support/saveScreenshots';
import { VIEWPORTS } from './support/viewports';

export default defineConfig(baseConfig, {
  timeout: 600_000,
  // A dialog's backdrop keeps the size of the viewport that it mounted in.
  use: { viewport: VIEWPORTS.large },
  projects: [{ name: SCREENSHOTS_PROJECT_NAME, testDir: 'states' }],
});
