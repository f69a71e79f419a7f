import fc from 'fast-check';
import { createDefaultRegion, getLoopRegion, moveEdge, setEdge } from '../loop';
import { createFlatTimeMap } from '../timeMap';

const TRACK_MS = 60_000;
const REGION = { startMs: 10_000, endMs: 15_000 };

test('the first region is 8 s from the playhead', () => {
  expect(createDefaultRegion(10_000, TRACK_MS)).toEqual({
    startMs: 10_000,
    endMs: 18_000,
  });
});

test('the first region stays inside the track', () => {
  expect(createDefaultRegion(58_000, TRACK_MS)).toEqual({
    startMs: 52_000,
    endMs: 60_000,
  });
});

test('the first region of a short track is the whole track', () => {
  expect(createDefaultRegion(1000, 3000)).toEqual({ startMs: 0, endMs: 3000 });
});

test('the region stays on the same music when the tempo changes', () => {
  const region = getLoopRegion(
    { loopStartMs: 10_000, loopEndMs: 15_000 },
    createFlatTimeMap(TRACK_MS, 30_000),
  );
  expect(region).toEqual({ startMs: 5000, endMs: 7500 });
});

test('a faster tempo never makes the region shorter than 0.5 s', () => {
  const region = getLoopRegion(
    { loopStartMs: 10_000, loopEndMs: 10_500 },
    createFlatTimeMap(TRACK_MS, 30_000),
  );
  expect(region).toEqual({ startMs: 5000, endMs: 5500 });
});

test('a dragged edge stops 0.5 s from the other edge', () => {
  expect(moveEdge(REGION, 'start', 20_000, TRACK_MS)).toEqual({
    startMs: 14_500,
    endMs: 15_000,
  });
});

test('setting the start beyond the end moves the whole region', () => {
  expect(setEdge(REGION, 'start', 30_000, TRACK_MS)).toEqual({
    startMs: 30_000,
    endMs: 35_000,
  });
});

test('any sequence of edits leaves a region of at least 0.5 s inside the track', () => {
  const edits = fc.array(
    fc.tuple(
      fc.constantFrom(moveEdge, setEdge),
      fc.constantFrom('start', 'end'),
      fc.integer({ min: -1000, max: TRACK_MS + 1000 }),
    ),
  );
  fc.assert(
    fc.property(edits, sequence => {
      const region = sequence.reduce(
        (current, [applyEdit, edge, timeMs]) =>
          applyEdit(current, edge, timeMs, TRACK_MS),
        REGION,
      );
      expect(region.startMs).toBeGreaterThanOrEqual(0);
      expect(region.endMs).toBeLessThanOrEqual(TRACK_MS);
      expect(region.endMs - region.startMs).toBeGreaterThanOrEqual(500);
    }),
    { seed: 5 },
  );
});
