import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../../package.json';
import { LIBRARY_LICENSE, LIBRARY_NAMES } from './libraries';

/** Some packages do not export their package.json, so `require` cannot load it. */
function readLicense(name: string) {
  const manifestPath = module.paths
    .map((directory) => path.join(directory, name, 'package.json'))
    .find(existsSync);
  return JSON.parse(readFileSync(manifestPath!, 'utf8')).license;
}

it.each(LIBRARY_NAMES)('%s is a dependency with the stated license', (name) => {
  expect(Object.keys(dependencies)).toContain(name);
  expect(readLicense(name)).toBe(LIBRARY_LICENSE);
});
