import { execFileSync } from 'node:child_process';
import path from 'node:path';

const { SHARED_DIRECTORY = '' } = process.env;
const RENDER_COMMAND =
  'npm run --silent render -- --input {input} --output {output} --speed-ratio {speed} --semitones={semitones}';

const describeWithScorer = SHARED_DIRECTORY ? describe : describe.skip;

function scoreCase(speed: number, semitones: number) {
  const scorerPath = path.join(SHARED_DIRECTORY, 'stretch-score', 'score.mjs');
  const options = [`--cases=${speed}:${semitones}`, '--source-seconds=10'];
  const output = execFileSync(
    process.execPath,
    [scorerPath, ...options, RENDER_COMMAND],
    { encoding: 'utf8' },
  );
  return JSON.parse(output);
}

function getLargestMagnitude(...values: number[]) {
  return Math.max(...values.map(Math.abs));
}

describeWithScorer('the render command, scored as a black box', () => {
  it.each([
    [0.5, 0],
    [1.2, 2],
    [1, -12],
  ])(
    'meets the accuracy limits at speed %d and %d semitones',
    (speed, semitones) => {
      const score = scoreCase(speed, semitones);

      expect(score).toMatchObject({
        durationErrorMs: 0,
        doubledClickCount: 0,
        droppedClickCount: 0,
      });
      expect(
        getLargestMagnitude(
          score.startMarkerMs,
          score.middleMarkerMs,
          score.endMarkerMs,
        ),
      ).toBeLessThanOrEqual(2);
      expect(
        getLargestMagnitude(score.pitchErrorCents, score.bassPitchErrorCents),
      ).toBeLessThanOrEqual(2);
      expect(score.sidebandDb).toBeLessThanOrEqual(-33);
      expect(score.preEchoDb).toBeLessThanOrEqual(-20);
      expect(Math.abs(score.levelChangeDb)).toBeLessThanOrEqual(1);
    },
  );
});
