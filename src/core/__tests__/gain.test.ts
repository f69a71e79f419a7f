import fc from 'fast-check';
import {
  convertDbToGain,
  convertGainToDb,
  getInitialGain,
  getNextGain,
  MAX_ENCODE_COUNT,
} from '../gain';

/** Runs the search against an encoder whose pass N raises the peak by getOvershootDb(N). */
function searchGain(renderedPeakDb, normalize, getOvershootDb) {
  const goal = { renderedPeak: convertDbToGain(renderedPeakDb), normalize };
  const attempts = [];
  let gain = getInitialGain(goal);
  while (gain !== null) {
    const earlier = attempts.find(attempt => attempt.gain === gain);
    const overshoot = convertDbToGain(getOvershootDb(attempts.length));
    attempts.push({
      gain,
      decodedPeak: earlier?.decodedPeak ?? goal.renderedPeak * gain * overshoot,
    });
    gain = getNextGain(goal, attempts);
  }
  return {
    encodeCount: attempts.length,
    gain: attempts.at(-1).gain,
    peakDb: convertGainToDb(attempts.at(-1).decodedPeak),
  };
}

describe('with Normalize off', () => {
  test('a track below −1 dBFS keeps its level', () => {
    expect(searchGain(-6, false, () => 0.5)).toMatchObject({
      encodeCount: 1,
      gain: 1,
    });
  });

  test('a track above −1 dBFS is lowered to it in one encode', () => {
    const { encodeCount, gain } = searchGain(4, false, () => 0.9);
    expect(encodeCount).toBe(1);
    expect(convertGainToDb(gain)).toBeCloseTo(-5);
  });

  test('a file that clips after AAC is encoded again at a lower gain', () => {
    const { encodeCount, peakDb } = searchGain(0, false, () => 2);
    expect(encodeCount).toBe(2);
    expect(peakDb).toBeCloseTo(-0.5);
  });
});

describe('with Normalize on', () => {
  test('a quiet track reaches −1 dBFS in one encode', () => {
    const { encodeCount, peakDb } = searchGain(-12, true, () => 0);
    expect(encodeCount).toBe(1);
    expect(peakDb).toBeCloseTo(-1);
  });

  test('a constant overshoot is corrected by the second encode', () => {
    const { encodeCount, peakDb } = searchGain(0, true, () => 1.4);
    expect(encodeCount).toBe(2);
    expect(peakDb).toBeCloseTo(-1);
  });

  test.each([-Infinity, -90])('silence at %d dBFS is not amplified', peakDb => {
    expect(searchGain(peakDb, true, () => 0)).toMatchObject({
      encodeCount: 1,
      gain: 1,
    });
  });

  test('content that AAC discards is not amplified without limit', () => {
    const { encodeCount, gain } = searchGain(-6, true, () => -Infinity);
    expect(encodeCount).toBe(2);
    expect(convertGainToDb(gain)).toBeCloseTo(12);
  });
});

test('the search ends within its bound and below full scale for any overshoots', () => {
  const overshootsDb = fc.array(fc.double({ min: -1, max: 4, noNaN: true }), {
    minLength: MAX_ENCODE_COUNT,
    maxLength: MAX_ENCODE_COUNT,
  });
  const renderedPeakDb = fc.double({ min: -60, max: 8, noNaN: true });
  fc.assert(
    fc.property(
      renderedPeakDb,
      fc.boolean(),
      overshootsDb,
      (peakDb, normalize, overshoots) => {
        const result = searchGain(peakDb, normalize, pass => overshoots[pass]);
        expect(result.encodeCount).toBeLessThanOrEqual(MAX_ENCODE_COUNT);
        expect(result.peakDb).toBeLessThanOrEqual(0);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
