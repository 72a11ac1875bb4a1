import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_EXPORT_BYTES = 20 * BYTES_PER_MEGABYTE;

/** Expo writes source paths relative to the workspace root. */
const ENTRY_SOURCE = '/mobile/index.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/mobile\/((bench|dev|e2e|scripts|test)\/|.*\.test\.tsx?$)/;

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformFilesSchema, android: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

interface BundleReport {
  platform: string;
  bundleBytes: number;
  assetBytes: number;
  sources: string[];
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

/** Throws if `exportDirectory` lacks a platform or a source map. */
export function readBundleReports(exportDirectory: string): BundleReport[] {
  const readJson = (filePath: string): unknown =>
    JSON.parse(readFileSync(path.join(exportDirectory, filePath), 'utf8'));
  const getFileSize = (filePath: string): number =>
    statSync(path.join(exportDirectory, filePath)).size;

  const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bundleBytes: getFileSize(bundle),
    assetBytes: assets.reduce((total, asset) => total + getFileSize(asset.path), 0),
    sources: sourceMapSchema.parse(readJson(`${bundle}.map`)).sources,
  }));
}

export function findBundleProblems(report: BundleReport): string[] {
  const { platform, bundleBytes, assetBytes, sources } = report;
  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle contains ${source}.`);
  // Otherwise a change of the path format would make the check above pass on any bundle.
  if (!sources.includes(ENTRY_SOURCE)) {
    problems.push(`the source map does not list ${ENTRY_SOURCE}.`);
  }
  const exportBytes = bundleBytes + assetBytes;
  if (exportBytes > MAX_EXPORT_BYTES) {
    problems.push(`the export must be at most ${MAX_EXPORT_BYTES} bytes, got ${exportBytes}.`);
  }
  return problems.map((problem) => `${platform}: ${problem}`);
}
