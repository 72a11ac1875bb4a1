/** Checks the output of `expo export --source-maps`: checkBundles.ts [exportDirectory]. */
import path from 'node:path';

import { findBundleProblems, formatMegabytes, readBundleReports } from './bundleReport';

const reports = readBundleReports(process.argv[2] ?? path.join(__dirname, '../dist'));

for (const { platform, bundleBytes, assetBytes } of reports) {
  console.log(
    `${platform}: ${formatMegabytes(bundleBytes + assetBytes)}` +
      ` (bundle ${formatMegabytes(bundleBytes)}, assets ${formatMegabytes(assetBytes)})`,
  );
}
for (const problem of reports.flatMap(findBundleProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
