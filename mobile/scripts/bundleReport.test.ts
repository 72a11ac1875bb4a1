import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findBundleProblems, MAX_EXPORT_BYTES, readBundleReports } from './bundleReport';

const ENTRY = '/mobile/index.tsx';
const REPORT = { platform: 'ios', bundleBytes: 1, assetBytes: 1, sources: [ENTRY] };

describe('findBundleProblems', () => {
  it.each([
    '/mobile/bench/timing.ts',
    '/mobile/dev/FakeBilling.ts',
    '/mobile/e2e/support/addresses.ts',
    '/mobile/scripts/runDev.ts',
    '/mobile/test/stores.ts',
    '/mobile/src/a.test.tsx',
  ])('reports %s in a bundle', (source) => {
    expect(findBundleProblems({ ...REPORT, sources: [ENTRY, source] })).toEqual([
      `ios: the bundle contains ${source}.`,
    ]);
  });

  it("accepts a library's own dev directory", () => {
    const sources = [ENTRY, '/node_modules/library/dev/index.js'];

    expect(findBundleProblems({ ...REPORT, sources })).toEqual([]);
  });

  it('reports a source map without the production entry', () => {
    expect(findBundleProblems({ ...REPORT, sources: ['index.tsx'] })).toHaveLength(1);
  });

  it.each([
    [MAX_EXPORT_BYTES - 1, 0],
    [MAX_EXPORT_BYTES, 1],
  ])('with a 1-byte bundle and %d bytes of assets, finds %d problems', (assetBytes, count) => {
    expect(findBundleProblems({ ...REPORT, assetBytes })).toHaveLength(count);
  });
});

describe('readBundleReports', () => {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'moasori-export-'));
  afterAll(() => rmSync(exportDirectory, { recursive: true }));

  it("counts each platform's own assets and no source map", () => {
    const fileMetadata = {
      ios: { bundle: 'index.hbc', assets: [{ path: 'font' }] },
      android: { bundle: 'index.hbc', assets: [{ path: 'font' }, { path: 'clip' }] },
    };
    const files = {
      'metadata.json': JSON.stringify({ fileMetadata }),
      'index.hbc': '12345',
      'index.hbc.map': JSON.stringify({ sources: [ENTRY] }),
      font: '123',
      clip: '1',
    };
    for (const [fileName, content] of Object.entries(files)) {
      writeFileSync(path.join(exportDirectory, fileName), content);
    }

    expect(readBundleReports(exportDirectory)).toEqual([
      { platform: 'ios', bundleBytes: 5, assetBytes: 3, sources: [ENTRY] },
      { platform: 'android', bundleBytes: 5, assetBytes: 4, sources: [ENTRY] },
    ]);
  });
});
