import { parseRenderArguments } from '../parseRenderArguments';
import { parseSpeedMap, pinEndPoint } from '../speedMapArgument';
import { UsageError } from '../UsageError';

const PATH_ARGUMENTS = ['--input', '/in.mp3', '--output', '/out.m4a'];

function parseWithPaths(...commandArguments) {
  return parseRenderArguments([...PATH_ARGUMENTS, ...commandArguments]);
}

function formatPoints(...timesMs) {
  return JSON.stringify(
    timesMs.map(sourceTimeMs => ({ sourceTimeMs, speedPercent: 150 })),
  );
}

function getPinnedTimes(timesMs, sourceDurationMs) {
  const points = parseSpeedMap(formatPoints(...timesMs));
  return pinEndPoint(points, sourceDurationMs).map(point => point.sourceTimeMs);
}

test('the defaults leave the track unchanged, at 192 kbps', () => {
  expect(parseWithPaths()).toEqual({
    inputPath: '/in.mp3',
    outputPath: '/out.m4a',
    outputFormat: 'm4a',
    tempo: { speedRatio: 1 },
    semitones: 0,
    preserveFormants: false,
    normalize: false,
    bitrateKbps: 192,
  });
});

test('accepts a negative shift after an equals sign', () => {
  expect(parseWithPaths('--semitones=-3').semitones).toBe(-3);
});

test("reads numbers as the app's fields do", () => {
  expect(
    parseWithPaths('--speed-ratio=1,25', '--semitones=−2,5'),
  ).toMatchObject({ tempo: { speedRatio: 1.25 }, semitones: -2.5 });
});

test('requires both paths', () => {
  expect(() => parseRenderArguments(['--input', 'in.mp3'])).toThrow(
    '--input and --output are required',
  );
});

test.each([
  [['--tempo', '2'], '--tempo'],
  [['extra.mp3'], 'extra.mp3'],
  [['--output', 'out.mp3'], '--output must end in .m4a or .wav'],
  [['--target-ms', '2:30'], '--target-ms must be a number'],
  [['--speed-ratio', ''], '--speed-ratio must be a number'],
  [['--target-ms', '1', '--speed-ratio', '1'], 'cannot be combined'],
  [['--semitones', '13'], '--semitones must be from -12 to 12'],
  [['--bitrate-kbps', '320'], '--bitrate-kbps must be one of'],
  [['--speed-map', '{'], 'is not JSON'],
  [['--speed-map', '{}'], 'must be an array'],
  [['--speed-map', '[null]'], '--speed-map[0] needs'],
  [['--speed-map', '[]'], 'must start with a point at sourceTimeMs 0'],
  [['--speed-map', formatPoints(0, 5, 5)], 'the same sourceTimeMs'],
])('%j is a usage error', (commandArguments, message) => {
  expect(() => parseWithPaths(...commandArguments)).toThrow(UsageError);
  expect(() => parseWithPaths(...commandArguments)).toThrow(message);
});

test('a speed map that ends early gains a point at the end', () => {
  expect(getPinnedTimes([4000, 0], 10_000)).toEqual([0, 4000, 10_000]);
});

test('a last point just past the end moves to the end', () => {
  expect(getPinnedTimes([0, 10_020], 10_000)).toEqual([0, 10_000]);
});

test('a speed map for a longer track is a usage error', () => {
  expect(() => getPinnedTimes([0, 20_000], 10_000)).toThrow(UsageError);
});
