import { createBoundaryContext } from '../boundary';
import { applySaiSiot } from './applySaiSiot';

describe('applySaiSiot', () => {
  it('tenses a plain consonant', () => {
    const context = createBoundaryContext(
      { spelling: '바닷가', spokenForm: '바다까', pos: 'noun' },
      2,
    );
    expect(applySaiSiot(context.spelled, context)).toEqual({
      cause: 'saiSiotBeforePlain',
      letters: { final: '', initial: 'ㄲ' },
    });
  });

  it('is ㄴ before a nasal', () => {
    const context = createBoundaryContext({ spelling: '콧물', spokenForm: '콘물', pos: 'noun' }, 1);
    expect(applySaiSiot(context.spelled, context)).toEqual({
      cause: 'saiSiotBeforeNasal',
      letters: { final: 'ㄴ' },
    });
  });

  it('is ㄴㄴ before ㅣ', () => {
    const context = createBoundaryContext(
      { spelling: '나뭇잎', spokenForm: '나문닙', pos: 'noun' },
      2,
    );
    expect(applySaiSiot(context.spelled, context)).toEqual({
      cause: 'saiSiotBeforeI',
      letters: { final: 'ㄴ', initial: 'ㄴ' },
    });
  });

  it('leaves the ㅅ of a root before a plain consonant', () => {
    const context = createBoundaryContext({ spelling: '옷장', spokenForm: '옫짱', pos: 'noun' }, 1);
    expect(applySaiSiot(context.spelled, context)).toBeNull();
  });

  it('leaves the ㅅ of a root before a nasal', () => {
    const context = createBoundaryContext(
      { spelling: '거짓말', spokenForm: '거진말', pos: 'noun' },
      2,
    );
    expect(applySaiSiot(context.spelled, context)).toBeNull();
  });

  it('leaves the ㅅ of the verb prefix 빗', () => {
    const context = createBoundaryContext(
      { spelling: '빗나가다', spokenForm: '빈나가다', pos: 'verb' },
      1,
    );
    expect(applySaiSiot(context.spelled, context)).toBeNull();
  });
});
