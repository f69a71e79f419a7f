import {
  FULL_VIEWPORT,
  mapXToTime,
  panViewport,
  zoomViewport,
} from '../viewport';

test('zooming keeps the time under the anchor still', () => {
  const zoomed = zoomViewport(FULL_VIEWPORT, 4, 0.25, 0.01);
  expect(mapXToTime(zoomed, 100, 60_000, 400)).toBeCloseTo(15_000);
});

test('zooming in stops at the minimum span', () => {
  expect(zoomViewport(FULL_VIEWPORT, 1000, 0.5, 0.01).span).toBe(0.01);
});

test('zooming out stops at the whole track', () => {
  expect(zoomViewport({ start: 0.5, span: 0.5 }, 0.1, 0.5, 0.01)).toEqual(
    FULL_VIEWPORT,
  );
});

test('panning stops at the end of the track', () => {
  expect(panViewport({ start: 0.5, span: 0.25 }, -10)).toEqual({
    start: 0.75,
    span: 0.25,
  });
});
