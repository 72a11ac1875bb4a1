import { explainPronunciation } from './explainPronunciation';
import { replaySoundChanges } from './replaySoundChanges';

describe('replaySoundChanges', () => {
  const word = { spelling: '독립', spokenForm: '동닙', pos: 'noun' } as const;

  it('applies only the changes that it is given', () => {
    expect(replaySoundChanges(word, explainPronunciation(word).slice(0, 1))).toBe('독닙');
  });

  it('rejects changes in the wrong order', () => {
    expect(() => replaySoundChanges(word, explainPronunciation(word).reverse())).toThrow(
      'does not hold',
    );
  });

  it('rejects a cause whose condition the word does not meet', () => {
    const verb = { spelling: '신다', spokenForm: '신따', pos: 'verb' } as const;
    expect(() => replaySoundChanges({ ...verb, pos: 'noun' }, explainPronunciation(verb))).toThrow(
      'plainAfterVerbStem',
    );
  });
});
