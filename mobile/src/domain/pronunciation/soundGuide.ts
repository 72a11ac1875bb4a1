import type { PronouncedWord, SoundRuleId } from './soundChange';

export interface SoundPattern {
  spelled: string;
  spoken: string;
}

interface SoundGuidePage {
  title: string;
  summary: string;
  paragraphs: string[];
  patterns: SoundPattern[];
  example: PronouncedWord & { meaning: string };
}

/** One page for each rule. `SOUND_RULE_IDS` gives their order. */
export const SOUND_GUIDE: Record<SoundRuleId, SoundGuidePage> = {
  resyllabification: {
    title: 'Linking',
    summary: 'A final consonant moves over to a vowel that follows it.',
    paragraphs: [
      'The ㅇ at the start of a block is silent, so that spot is free. A final consonant just before it slides in, much as “an apple” sounds like “a napple”.',
      'If the block ends in two different consonants, the first stays and the second moves. A final ㅇ (ng) never moves.',
    ],
    patterns: [
      { spelled: '음 + 악', spoken: '으 + 막' },
      { spelled: '단 + 어', spoken: '다 + 너' },
      { spelled: '넓 + 이', spoken: '널 + 비' },
    ],
    example: { spelling: '음악', spokenForm: '으막', pos: 'noun', meaning: 'music' },
  },
  codaNeutralization: {
    title: 'Seven final sounds',
    summary: 'Many letters can end a block, but only seven sounds can.',
    paragraphs: [
      'A block can only end in the sound of ㄱ, ㄴ, ㄷ, ㄹ, ㅁ, ㅂ or ㅇ. At the end of a word or before a consonant, any other letter is said as the nearest of these.',
      'Close your mouth for the k, t or p and stop there, with no puff of air. The spelled letter is heard again when an ending starts with a vowel: 옷 is [옫], but 옷이 is [오시].',
    ],
    patterns: [
      { spelled: 'ㄲ ㅋ', spoken: 'ㄱ' },
      { spelled: 'ㅅ ㅆ ㅈ ㅊ ㅌ ㅎ', spoken: 'ㄷ' },
      { spelled: 'ㅍ', spoken: 'ㅂ' },
    ],
    example: { spelling: '옷', spokenForm: '옫', pos: 'noun', meaning: 'clothes' },
  },
  clusterSimplification: {
    title: 'Two finals, one sound',
    summary: 'When a block ends in two consonants, you say only one.',
    paragraphs: [
      'At the end of a word or before a consonant, one letter of the pair is silent. Most pairs keep their first letter; ㄺ, ㄻ and ㄿ keep their second.',
      'There are two common exceptions. A verb or adjective stem in ㄺ keeps ㄹ before ㄱ, as in 읽기 [일끼], and 밟다 keeps ㅂ: [밥따].',
    ],
    patterns: [
      { spelled: 'ㄳ ㄺ', spoken: 'ㄱ' },
      { spelled: 'ㄵ', spoken: 'ㄴ' },
      { spelled: 'ㄼ ㄽ ㄾ', spoken: 'ㄹ' },
      { spelled: 'ㄻ', spoken: 'ㅁ' },
      { spelled: 'ㅄ ㄿ', spoken: 'ㅂ' },
    ],
    example: { spelling: '닭', spokenForm: '닥', pos: 'noun', meaning: 'chicken' },
  },
  nasalization: {
    title: 'Through the nose',
    summary: 'Before ㄴ or ㅁ, the sounds k, t and p become ng, n and m.',
    paragraphs: [
      'ㄴ and ㅁ are said through the nose, and the final before them joins in. Your lips and tongue stay where they were; only the air takes a new route.',
      'ㄹ becomes ㄴ after ㅁ, ㅇ, ㄱ or ㅂ. That new ㄴ can then change the final before it, so 독립 is said [동닙]. It also happens after ㄴ when a piece such as 량 or 력 is added to a whole word: 생산량 [생산냥].',
    ],
    patterns: [
      { spelled: 'ㄱ + ㅁ', spoken: 'ㅇ + ㅁ' },
      { spelled: 'ㄷ + ㄴ', spoken: 'ㄴ + ㄴ' },
      { spelled: 'ㅂ + ㄴ', spoken: 'ㅁ + ㄴ' },
      { spelled: 'ㅇ + ㄹ', spoken: 'ㅇ + ㄴ' },
    ],
    example: { spelling: '국물', spokenForm: '궁물', pos: 'noun', meaning: 'broth' },
  },
  lateralization: {
    title: 'One long ㄹ',
    summary: 'When ㄴ and ㄹ meet, both are said as ㄹ.',
    paragraphs: [
      'ㄴ and ㄹ are made in the same place, just behind your top teeth. When they meet, in either order, the ㄴ gives way.',
      'Keep the tip of your tongue up and hold a single long l, as in “full length”.',
    ],
    patterns: [
      { spelled: 'ㄴ + ㄹ', spoken: 'ㄹ + ㄹ' },
      { spelled: 'ㄹ + ㄴ', spoken: 'ㄹ + ㄹ' },
    ],
    example: { spelling: '연락', spokenForm: '열락', pos: 'noun', meaning: 'contact' },
  },
  tensification: {
    title: 'Tense sounds',
    summary: 'ㄱ, ㄷ, ㅂ, ㅅ and ㅈ often tighten into ㄲ, ㄸ, ㅃ, ㅆ and ㅉ.',
    paragraphs: [
      'After a final k, t or p sound this always happens. Your mouth is already closed, so the next consonant comes out tight, with no puff of air.',
      'It also happens to an ending after a verb or adjective stem in ㄴ or ㅁ, as in 신다 [신따], and to ㄷ, ㅅ or ㅈ after ㄹ in words built from Chinese roots, as in 발달 [발딸].',
      'Some words have a tense sound that the spelling gives no hint of, such as 여권 [여꿘]. Learn those with the word; its card tells you when.',
    ],
    patterns: [
      { spelled: 'ㄱ + ㄱ', spoken: 'ㄱ + ㄲ' },
      { spelled: 'ㄷ + ㄷ', spoken: 'ㄷ + ㄸ' },
      { spelled: 'ㅂ + ㅅ', spoken: 'ㅂ + ㅆ' },
      { spelled: 'ㄱ + ㅈ', spoken: 'ㄱ + ㅉ' },
    ],
    example: { spelling: '학교', spokenForm: '학꾜', pos: 'noun', meaning: 'school' },
  },
  aspiration: {
    title: 'ㅎ adds a puff of air',
    summary: 'ㅎ merges with ㄱ, ㄷ, ㅂ or ㅈ to make ㅋ, ㅌ, ㅍ or ㅊ.',
    paragraphs: [
      'ㅎ is only breath. Next to one of these consonants, before it or after it, the two become a single breathy sound.',
      'A final that is said as ㄷ merges in the same way, so 못하다 is said [모타다].',
    ],
    patterns: [
      { spelled: 'ㄱ + ㅎ', spoken: 'ㅋ' },
      { spelled: 'ㅂ + ㅎ', spoken: 'ㅍ' },
      { spelled: 'ㅎ + ㄷ', spoken: 'ㅌ' },
      { spelled: 'ㅎ + ㅈ', spoken: 'ㅊ' },
    ],
    example: { spelling: '좋다', spokenForm: '조타', pos: 'adjective', meaning: 'to be good' },
  },
  hDeletion: {
    title: 'Silent ㅎ',
    summary: 'A final ㅎ is not said before a vowel.',
    paragraphs: [
      'Other finals move over to a following vowel. A final ㅎ simply disappears.',
      'In the pairs ㄶ and ㅀ, the ㅎ disappears and the ㄴ or ㄹ moves over instead, so 많이 is said [마니].',
    ],
    patterns: [
      { spelled: '좋 + 아', spoken: '조 + 아' },
      { spelled: '많 + 이', spoken: '마 + 니' },
      { spelled: '싫 + 어', spoken: '시 + 러' },
    ],
    example: { spelling: '좋아하다', spokenForm: '조아하다', pos: 'verb', meaning: 'to like' },
  },
  palatalization: {
    title: 'Softening before 이',
    summary: 'Before 이, a final ㄷ becomes ㅈ and a final ㅌ becomes ㅊ.',
    paragraphs: [
      'Your tongue rises early for the i sound and softens the consonant, much as “got you” becomes “gotcha”. A final ㄷ and 히 together make 치.',
      'This happens only where 이 or 히 is an ending added to the word. Inside one block, as in 어디, nothing changes.',
    ],
    patterns: [
      { spelled: 'ㄷ + 이', spoken: '지' },
      { spelled: 'ㅌ + 이', spoken: '치' },
      { spelled: 'ㄷ + 히', spoken: '치' },
    ],
    example: { spelling: '같이', spokenForm: '가치', pos: 'adverb', meaning: 'together' },
  },
  nInsertion: {
    title: 'An extra ㄴ',
    summary: 'Where two parts of a word join, ㄴ can appear before an i or y sound.',
    paragraphs: [
      'When the first part ends in a consonant and the second starts with 이, 야, 여, 요 or 유, the final often stays put and an unwritten ㄴ starts the second part.',
      'That ㄴ behaves like any other. After ㄹ it becomes ㄹ, as in 물약 [물략], and it can change the final before it, as in 꽃잎 [꼰닙].',
      'Not every such word adds it, so check the spoken form on the card.',
    ],
    patterns: [
      { spelled: 'ㄴ + 일', spoken: 'ㄴ + 닐' },
      { spelled: 'ㅁ + 요', spoken: 'ㅁ + 뇨' },
      { spelled: 'ㄹ + 역', spoken: 'ㄹ + 력' },
    ],
    example: { spelling: '담요', spokenForm: '담뇨', pos: 'noun', meaning: 'blanket' },
  },
  saiSiot: {
    title: 'The joining ㅅ',
    summary: 'A ㅅ written between two words marks a change of sound, not an s.',
    paragraphs: [
      'When two nouns join and the first ends in a vowel, a ㅅ is often written under it: 바다 (sea) and 가 (edge) make 바닷가.',
      'Before ㄱ, ㄷ, ㅂ, ㅅ or ㅈ it is usually silent and makes that consonant tense. Before ㄴ or ㅁ it is said as ㄴ, and before an i or y sound as a double ㄴ.',
    ],
    patterns: [
      { spelled: 'ㅅ + ㄱ', spoken: 'ㄲ' },
      { spelled: 'ㅅ + ㅁ', spoken: 'ㄴ + ㅁ' },
      { spelled: 'ㅅ + 이', spoken: 'ㄴ + 니' },
    ],
    example: { spelling: '바닷가', spokenForm: '바다까', pos: 'noun', meaning: 'seaside' },
  },
  monophthongization: {
    title: 'Simpler vowels',
    summary: 'After some consonants, ㅢ, ㅕ and ㅖ lose their glide.',
    paragraphs: [
      'ㅢ after a consonant in the same block is always said as ㅣ. 의 is usually said as 이 too, unless it starts the word.',
      'ㅈ, ㅉ and ㅊ already hold a y sound, so 져, 쪄 and 쳐 are said as 저, 쩌 and 처. Most people also say 계 and 혜 as 게 and 헤.',
    ],
    patterns: [
      { spelled: '희', spoken: '히' },
      { spelled: '져', spoken: '저' },
      { spelled: '계', spoken: '게' },
    ],
    example: { spelling: '희망', spokenForm: '히망', pos: 'noun', meaning: 'hope' },
  },
};
