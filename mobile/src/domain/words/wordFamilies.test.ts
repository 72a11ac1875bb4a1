import { buildWord } from '../../../test/words';
import { findWordFamilies } from './wordFamilies';

describe('findWordFamilies', () => {
  const school = buildWord('학교', { hanja: '學校' });
  const student = buildWord('학생', { hanja: '學生' });

  it('lists the other words for each root', () => {
    expect(
      findWordFamilies(school, [school, student, buildWord('교실', { hanja: '敎室' })]),
    ).toEqual([
      { hanja: '學', syllable: '학', words: [student] },
      { hanja: '校', syllable: '교', words: [] },
    ]);
  });

  it('lists the lowest level first and keeps the order within a level', () => {
    const science = buildWord('과학', { hanja: '科學', topikLevel: 3 });
    const vacation = buildWord('방학', { hanja: '放學' });
    const [family] = findWordFamilies(school, [science, student, vacation]);
    expect(family?.words).toEqual([student, vacation, science]);
  });

  it('omits further listings of the same word', () => {
    const words = [
      buildWord('학교', { hanja: '學校', topikLevel: 4 }),
      buildWord('학생', { hanja: '學生', topikLevel: 4 }),
      student,
    ];
    expect(findWordFamilies(school, words)[0]?.words).toEqual([student]);
  });

  it('has no family for a native syllable', () => {
    const families = findWordFamilies(buildWord('청바지', { hanja: '靑바지' }), []);
    expect(families.map(({ hanja }) => hanja)).toEqual(['靑']);
  });

  it('has one family for a repeated root', () => {
    expect(findWordFamilies(buildWord('각각', { hanja: '各各' }), [])).toHaveLength(1);
  });

  it('has no family for a native word', () => {
    expect(findWordFamilies(buildWord('나무'), [school])).toEqual([]);
  });
});
