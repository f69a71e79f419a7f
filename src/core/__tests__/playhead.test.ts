import { getPlayheadSourceMs } from '../playhead';
import { createFlatTimeMap } from '../timeMap';

const loop = { startMs: 10_000, endMs: 15_000 };

/** A 60 s track at 200%, `elapsedMs` after a state at `sourceMs`. */
function getPosition({
  status = 'playing',
  sourceMs,
  elapsedMs,
  region = null,
}) {
  const render = {
    timeMap: createFlatTimeMap(60_000, 30_000),
    semitones: 0,
    preserveFormants: false,
  };
  return getPlayheadSourceMs(
    { status, sourceMs, timestampMs: 1_000_000 },
    { render, normalize: false, loop: region },
    1_000_000 + elapsedMs,
  );
}

it.each(['paused', 'failed'])(
  'stays still while %s, also outside the loop',
  status => {
    expect(
      getPosition({ status, sourceMs: 2000, elapsedMs: 500, region: loop }),
    ).toBe(2000);
  },
);

it('advances at the speed of the time map', () => {
  expect(getPosition({ sourceMs: 2000, elapsedMs: 500 })).toBeCloseTo(3000);
});

it('waits for a timestamp in the future', () => {
  expect(getPosition({ sourceMs: 2000, elapsedMs: -60 })).toBeCloseTo(2000);
});

it('stops at the end of the track', () => {
  expect(getPosition({ sourceMs: 59_000, elapsedMs: 5000 })).toBe(60_000);
});

it('wraps at the loop end without drift', () => {
  const elapsedMs = 10_000 * 2500 + 1000;
  expect(
    getPosition({ sourceMs: 14_000, elapsedMs, region: loop }),
  ).toBeCloseTo(11_000);
});

it('starts at the loop start from outside the region', () => {
  expect(
    getPosition({ sourceMs: 40_000, elapsedMs: 100, region: loop }),
  ).toBeCloseTo(10_200);
});
