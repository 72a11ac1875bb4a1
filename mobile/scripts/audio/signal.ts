import { execFileSync } from 'node:child_process';

/** The native sample rate of espeak-ng, in Hz. */
const SAMPLE_RATE = 22_050;
/** The ffmpeg options that describe `Samples`. */
export const RAW_FORMAT_OPTIONS = ['-f', 'f32le', '-ac', '1', '-ar', String(SAMPLE_RATE)];

/** Mono samples from -1 to 1, at `SAMPLE_RATE`. */
export type Samples = number[];

/** A 1 ms moving average passes the first harmonics of a voice and rejects frication. */
const LOW_PASS_WINDOW_MS = 1;
const VOICED_AMPLITUDE_RATIO = 0.25;
const SILENCE_AMPLITUDE = 0.002;
const MIN_PITCH_HZ = 70;
const MAX_PITCH_HZ = 220;

export function toSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE) / 1000);
}

export function toDurationMs(sampleCount: number): number {
  return (sampleCount * 1000) / SAMPLE_RATE;
}

/** Decodes the file at `source`, or the bytes of a WAV file. */
export function decodeAudio(source: string | Buffer): Samples {
  const [inputPath, input] = typeof source === 'string' ? [source] : ['-', source];
  const options = ['-v', 'error', '-i', inputPath, ...RAW_FORMAT_OPTIONS, '-'];
  const bytes = execFileSync('ffmpeg', options, { input });
  return [...new Float32Array(Uint8Array.from(bytes).buffer)];
}

export function getPeak(samples: Samples): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function isAudible(sample: number): boolean {
  return Math.abs(sample) > SILENCE_AMPLITUDE;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function applyLowPass(samples: Samples): Samples {
  const windowLength = toSampleCount(LOW_PASS_WINDOW_MS);
  return samples.map(
    (_, index) => sumValues(samples.slice(index, index + windowLength)) / windowLength,
  );
}

/** Returns the indices of the first and the last sample with strong low-frequency energy. */
export function findVoicedRange(samples: Samples): { start: number; end: number } {
  const lowBand = applyLowPass(samples);
  const threshold = getPeak(lowBand) * VOICED_AMPLITUDE_RATIO;
  const isVoiced = (sample: number): boolean => Math.abs(sample) > threshold;
  return { start: lowBand.findIndex(isVoiced), end: lowBand.findLastIndex(isVoiced) };
}

/** Returns the fundamental frequency of voiced `samples`, from the autocorrelation maximum. */
export function estimatePitchHz(samples: Samples): number {
  const lowBand = applyLowPass(samples);
  const minLag = Math.floor(SAMPLE_RATE / MAX_PITCH_HZ);
  const maxLag = Math.ceil(SAMPLE_RATE / MIN_PITCH_HZ);
  const correlations = Array.from({ length: maxLag - minLag }, (_, offset) =>
    sumValues(lowBand.map((sample, index) => sample * (lowBand[index + minLag + offset] ?? 0))),
  );
  return SAMPLE_RATE / (minLag + correlations.indexOf(Math.max(...correlations)));
}
