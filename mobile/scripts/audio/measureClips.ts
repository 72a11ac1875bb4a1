import { statSync } from 'node:fs';

import { getClipPath, getClipTexts } from './clipFiles';
import { getSegments } from './getSegments';
import {
  decodeAudio,
  estimatePitchHz,
  findVoicedRange,
  getPeak,
  isAudible,
  toDurationMs,
  toSampleCount,
} from './signal';

/** Each plain syllable with its tense and aspirated counterparts. */
const CONTRAST_SETS: [string, ...string[]][] = [
  ['가', '까', '카'],
  ['다', '따', '타'],
  ['바', '빠', '파'],
  ['자', '짜', '차'],
  ['사', '싸'],
];
const MIN_PITCH_RISE = 0.15;
/** Milliseconds after the onset of voicing. */
const PITCH_WINDOW = { startMs: 10, endMs: 90 };
/** A release burst follows a closure, so it starts later than this after the vowel ends. */
const RELEASE_DELAY_MS = 40;
const MAX_RELEASE_AMPLITUDE = 0.01;

function measureOnset(spokenText: string): { pitchHz: number; voicelessMs: number } {
  const samples = decodeAudio(getClipPath(spokenText));
  const { start } = findVoicedRange(samples);
  const vowelSamples = samples.slice(
    start + toSampleCount(PITCH_WINDOW.startMs),
    start + toSampleCount(PITCH_WINDOW.endMs),
  );
  return {
    pitchHz: estimatePitchHz(vowelSamples),
    voicelessMs: toDurationMs(start - samples.findIndex(isAudible)),
  };
}

/** Prints a Markdown table and returns whether every pitch rise reaches `MIN_PITCH_RISE`. */
function checkContrasts(): boolean {
  console.log('| Clip | Pitch (Hz) | Above plain | Voiceless onset (ms) |\n| - | - | - | - |');
  const pitchRises = CONTRAST_SETS.flatMap((syllables) => {
    const plainPitchHz = measureOnset(syllables[0]).pitchHz;
    return syllables
      .map((syllable) => {
        const { pitchHz, voicelessMs } = measureOnset(syllable);
        const pitchRise = pitchHz / plainPitchHz - 1;
        const figures = [
          pitchHz.toFixed(0),
          `${(pitchRise * 100).toFixed(0)}%`,
          voicelessMs.toFixed(0),
        ];
        console.log(`| ${syllable} | ${figures.join(' | ')} |`);
        return pitchRise;
      })
      .slice(1);
  });
  return Math.min(...pitchRises) >= MIN_PITCH_RISE;
}

/** Prints the peak after the vowel of the clips that end in a stop; returns whether it is silent. */
function checkFinalStops(spokenTexts: string[]): boolean {
  const peaks = spokenTexts
    .filter((spokenText) => getSegments(spokenText).at(-1)?.hasFinalStop)
    .map((spokenText) => {
      const samples = decodeAudio(getClipPath(spokenText));
      return getPeak(samples.slice(findVoicedRange(samples).end + toSampleCount(RELEASE_DELAY_MS)));
    });
  const maxPeak = Math.max(...peaks);
  console.log(`Final stops: ${peaks.length} clips, peak after the vowel ${maxPeak.toFixed(4)}`);
  return maxPeak <= MAX_RELEASE_AMPLITUDE;
}

function printSizes(spokenTexts: string[]): void {
  const sizesKb = spokenTexts.map((spokenText) => statSync(getClipPath(spokenText)).size / 1000);
  const totalKb = sizesKb.reduce((sum, sizeKb) => sum + sizeKb, 0);
  const [meanKb, maxKb] = [totalKb / sizesKb.length, Math.max(...sizesKb)];
  console.log(
    `Size: ${sizesKb.length} clips, ${totalKb.toFixed(0)} KB, mean ${meanKb.toFixed(1)} KB, max ${maxKb.toFixed(1)} KB`,
  );
}

const clipTexts = getClipTexts();
const checkResults = [checkContrasts(), checkFinalStops(clipTexts)];
printSizes(clipTexts);
process.exitCode = checkResults.every(Boolean) ? 0 : 1;
