import { getResultOutline } from '../thumbnail';
import { createCurvedTimeMap, createFlatTimeMap } from '../timeMap';

test('the tallest bar has the full height', () => {
  const timeMap = createFlatTimeMap(2000, 1000);
  expect(getResultOutline([0.1, 0.4], timeMap, 2)).toEqual([0.25, 1]);
});

test('silence has no height', () => {
  const timeMap = createFlatTimeMap(2000, 1000);
  expect(getResultOutline([0, 0], timeMap, 2)).toEqual([0, 0]);
});

test('a slowed passage takes more bars', () => {
  const points = [
    { sourceTimeMs: 0, speedPercent: 50, curve: 'hold' },
    { sourceTimeMs: 1000, speedPercent: 100, curve: 'hold' },
    { sourceTimeMs: 2000, speedPercent: 100, curve: 'hold' },
  ];
  const timeMap = createCurvedTimeMap(points, 2000);
  expect(getResultOutline([1, 0.5], timeMap, 3)).toEqual([1, 1, 0.5]);
});
