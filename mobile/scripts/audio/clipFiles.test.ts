import { readdirSync } from 'node:fs';
import path from 'node:path';

import { CLIP_DIRECTORY, getClipPath, getClipTexts } from './clipFiles';

const expectedNames = getClipTexts().map((text) => path.basename(getClipPath(text)));

describe('clip files', () => {
  // Jest maps every asset to one module, so the manifest alone does not prove that a file exists.
  it('has exactly one file for each spoken text', () => {
    expect(readdirSync(CLIP_DIRECTORY).sort()).toEqual([...expectedNames].sort());
  });

  it('uses names that are valid Android resource names', () => {
    expect(expectedNames.filter((name) => !/^[a-z_]+\.m4a$/.test(name))).toEqual([]);
  });
});
