import { execFileSync } from 'node:child_process';

import { getSegments, type PitchLevel, type Segment } from './getSegments';
import {
  decodeAudio,
  findVoicedRange,
  getPeak,
  isAudible,
  toSampleCount,
  type Samples,
} from './signal';

/** Values of the espeak-ng `-p` option, from 0 to 99. */
const PITCH_OPTIONS: Record<PitchLevel, number> = { low: 55, middle: 62, high: 81 };
const SYLLABLE_WORDS_PER_MINUTE = 120;
const WORD_WORDS_PER_MINUTE = 145;
/** The noise that a tense stop or affricate keeps between its burst and its vowel. */
const TENSE_ONSET_MS: Readonly<Record<string, number>> = { ㄲ: 20, ㄸ: 12, ㅃ: 10, ㅉ: 40 };
/** The silence before a tense or aspirated stop inside a word. */
const CLOSURE_MS = 90;
const MIN_CLOSURE_MS = 15;
const FADE_OUT_MS = 10;
const LEADING_SILENCE_MS = 40;
const TRAILING_SILENCE_MS = 80;
const PEAK_AMPLITUDE = 0.8;

function createSilence(durationMs: number): Samples {
  return new Array<number>(toSampleCount(durationMs)).fill(0);
}

function runEspeak({ phonemes, pitchLevel }: Segment, wordsPerMinute: number): Samples {
  // A narrow pitch range keeps the intonation contour from masking the pitch level.
  const ssml = `<prosody range="x-low">[[${phonemes}]] </prosody>`;
  const options = ['-v', 'ko', '-m', '-z', '-s', wordsPerMinute, '-p', PITCH_OPTIONS[pitchLevel]];
  const samples = decodeAudio(
    execFileSync('espeak-ng', [...options.map(String), '--stdout', ssml]),
  );
  return samples.slice(samples.findIndex(isAudible), samples.findLastIndex(isAudible) + 1);
}

/** Removes the aspiration between the first `onsetMs` of `samples` and the vowel. */
function shortenOnset(samples: Samples, onsetMs: number): Samples {
  const vowelStart = findVoicedRange(samples).start;
  const onsetEnd = Math.min(toSampleCount(onsetMs), vowelStart);
  return [...samples.slice(0, onsetEnd), ...samples.slice(vowelStart)];
}

/** Cuts `samples` at the closure of their final stop, which removes the release burst. */
function removeRelease(samples: Samples): Samples {
  const closureLength = toSampleCount(MIN_CLOSURE_MS);
  const closureEnd = samples.findLastIndex(
    (_, index) =>
      index >= closureLength && !samples.slice(index - closureLength, index).some(isAudible),
  );
  if (closureEnd < 0) throw new Error(`samples contain no closure of ${MIN_CLOSURE_MS} ms`);
  return samples.slice(0, samples.slice(0, closureEnd).findLastIndex(isAudible) + 1);
}

function applyFadeOut(samples: Samples): Samples {
  const fadeLength = toSampleCount(FADE_OUT_MS);
  return samples.map(
    (sample, index) => sample * Math.min(1, (samples.length - index) / fadeLength),
  );
}

function synthesizeSegment(segment: Segment, wordsPerMinute: number): Samples {
  const onsetMs = TENSE_ONSET_MS[segment.initial];
  let samples = runEspeak(segment, wordsPerMinute);
  if (onsetMs !== undefined) samples = shortenOnset(samples, onsetMs);
  if (segment.hasFinalStop) samples = removeRelease(samples);
  return applyFadeOut(samples);
}

/** Returns peak-normalized speech for `spokenForm`, in which sound changes are already applied. */
export function synthesizeSpeech(spokenForm: string): Samples {
  const wordsPerMinute =
    spokenForm.length === 1 ? SYLLABLE_WORDS_PER_MINUTE : WORD_WORDS_PER_MINUTE;
  const speech = getSegments(spokenForm).flatMap((segment, index) => {
    const hasClosure = index > 0 && segment.initial !== 'ㅆ';
    return [
      ...createSilence(hasClosure ? CLOSURE_MS : 0),
      ...synthesizeSegment(segment, wordsPerMinute),
    ];
  });
  const gain = PEAK_AMPLITUDE / getPeak(speech);
  return [
    ...createSilence(LEADING_SILENCE_MS),
    ...speech.map((sample) => sample * gain),
    ...createSilence(TRAILING_SILENCE_MS),
  ];
}
