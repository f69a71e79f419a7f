const TARGET_PEAK_DB = -1;
/** Inside the promised ±0.2 dB, to allow for differences between decoders. */
const NORMALIZE_TOLERANCE_DB = 0.18;
/** Below this peak a track is silence or dither, which Normalize does not amplify. */
const SILENCE_PEAK_DB = -80;
/** With Normalize off, each repeated encode aims this much further below full scale. */
const CLIP_MARGIN_STEP_DB = 0.5;
/** Bounds the gain when AAC discards the loudest content, such as a tone above its bandwidth. */
const MAX_RENDERED_PEAK_DB = 6;

export const MAX_ENCODE_COUNT = 12;

export interface GainAttempt {
  /** Linear factor applied before encoding. */
  gain: number;
  /** Peak of the encoded file after decoding it. */
  decodedPeak: number;
}

export interface LevelGoal {
  /** Peak of the stage's output, before gain. */
  renderedPeak: number;
  normalize: boolean;
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

function isSilent(peak: number): boolean {
  return convertGainToDb(peak) < SILENCE_PEAK_DB;
}

function getTargetErrorDb({ decodedPeak }: GainAttempt): number {
  return convertGainToDb(decodedPeak) - TARGET_PEAK_DB;
}

/** The gain that would have brought `attempt` to `peakDb` if AAC scaled in proportion. */
function getCorrectedGainDb(attempt: GainAttempt, peakDb: number): number {
  return convertGainToDb(attempt.gain / attempt.decodedPeak) + peakDb;
}

export function getInitialGain({ renderedPeak, normalize }: LevelGoal): number {
  const gainToTarget = convertDbToGain(TARGET_PEAK_DB) / renderedPeak;
  return normalize && !isSilent(renderedPeak)
    ? gainToTarget
    : Math.min(1, gainToTarget);
}

function getUnclippedGain(attempts: readonly GainAttempt[]): number | null {
  const latest = attempts[attempts.length - 1];
  const peakDb = -CLIP_MARGIN_STEP_DB * attempts.length;
  return latest.decodedPeak <= 1
    ? null
    : convertDbToGain(getCorrectedGainDb(latest, peakDb));
}

function getNormalizedGain(
  renderedPeak: number,
  attempts: readonly GainAttempt[],
): number | null {
  const latest = attempts[attempts.length - 1];
  if (Math.abs(getTargetErrorDb(latest)) <= NORMALIZE_TOLERANCE_DB) {
    return null;
  }
  // AAC's overshoot varies erratically with the gain, so the mean predicts it best.
  const meanGainDb =
    attempts.reduce(
      (sum, attempt) => sum + getCorrectedGainDb(attempt, TARGET_PEAK_DB),
      0,
    ) / attempts.length;
  const gain = Math.min(
    convertDbToGain(meanGainDb),
    convertDbToGain(MAX_RENDERED_PEAK_DB) / renderedPeak,
  );
  return gain === latest.gain ? getUnclippedGain(attempts) : gain;
}

/** The last encode repeats the unclipped attempt that came closest to the target. */
function getFallbackGain(attempts: readonly GainAttempt[]): number | null {
  const [closest] = attempts
    .filter(({ decodedPeak }) => decodedPeak <= 1)
    .sort(
      (a, b) => Math.abs(getTargetErrorDb(a)) - Math.abs(getTargetErrorDb(b)),
    );
  if (!closest) {
    return getUnclippedGain(attempts);
  }
  return closest === attempts[attempts.length - 1] ? null : closest.gain;
}

/** The gain for another encode, or null when the latest of `attempts` is final. */
export function getNextGain(
  { renderedPeak, normalize }: LevelGoal,
  attempts: readonly GainAttempt[],
): number | null {
  if (attempts.length >= MAX_ENCODE_COUNT) {
    return null;
  }
  if (!normalize || isSilent(renderedPeak)) {
    return getUnclippedGain(attempts);
  }
  return attempts.length < MAX_ENCODE_COUNT - 1
    ? getNormalizedGain(renderedPeak, attempts)
    : getFallbackGain(attempts);
}
