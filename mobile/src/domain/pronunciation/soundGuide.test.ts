import { findExampleWords } from './findExampleWords';
import { SOUND_RULE_IDS } from './soundChange';
import { SOUND_GUIDE } from './soundGuide';

describe('SOUND_GUIDE', () => {
  it.each(SOUND_RULE_IDS)('heads the %s page with an example of that rule', (ruleId) => {
    const { example } = SOUND_GUIDE[ruleId];
    expect(findExampleWords([example], ruleId, 1)).toEqual([example]);
  });
});
