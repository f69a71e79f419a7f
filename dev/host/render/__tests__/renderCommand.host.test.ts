import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { measureFrequencyHz, measurePeak } from '../../../media/samples';
import {
  decodeWithFfmpeg,
  probeFile,
  runFfmpeg,
} from '../../../fixtures/ffmpegCli';
import { decodeWav, encodeWav } from '../../../media/wav';
import { generateTone } from '../../../testing/generateTrack';
import { BUILD_DIRECTORY } from '../../loadAddon';
import {
  describeWithRecordings,
  getRecordingPath,
  setUpTestDirectory,
} from '../../testing/hostTestSupport';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../../..');
const TO_M4A = ['--input', 'in.wav', '--output', 'out.m4a'];
const TO_WAV = ['--input', 'in.wav', '--output', 'out.wav'];

const getPath = setUpTestDirectory();

/** The test's directory is both the working and the temporary directory, so a leftover file shows. */
function getProcessOptions() {
  return {
    cwd: getPath(),
    env: { ...process.env, INIT_CWD: getPath(), TMPDIR: getPath() },
  };
}

function runRender(...commandArguments) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [path.join(BUILD_DIRECTORY, 'render.cjs'), ...commandArguments],
    { ...getProcessOptions(), encoding: 'utf8' },
  );
  return { status, stderr, report: stdout && JSON.parse(stdout) };
}

function writeTone(options) {
  fs.writeFileSync(getPath('in.wav'), encodeWav(generateTone(options)));
}

function readWavOutput() {
  return decodeWav(new Uint8Array(fs.readFileSync(getPath('out.wav'))));
}

function listFiles() {
  return fs.readdirSync(getPath()).sort();
}

test('npm run render takes paths relative to the caller and prints one JSON line', () => {
  writeTone({ durationMs: 3000, channels: 2 });

  const { status, stdout } = spawnSync(
    'npm',
    [
      '--prefix',
      PROJECT_DIRECTORY,
      'run',
      '--silent',
      'render',
      '--',
      ...TO_M4A,
      '--speed-ratio=1.5',
    ],
    { cwd: getPath(), encoding: 'utf8' },
  );

  expect(status).toBe(0);
  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toEqual([
    {
      resultCode: 'ok',
      sourceDurationMs: 3000,
      sampleRate: 44_100,
      channels: 2,
      outputDurationMs: 2000,
      importElapsedMs: expect.any(Number),
      exportElapsedMs: expect.any(Number),
    },
  ]);
  expect(listFiles()).toEqual(['in.wav', 'out.m4a']);
});

test('keeps the input and leaves no other file', () => {
  writeTone({ durationMs: 1000 });
  const inputBytes = fs.readFileSync(getPath('in.wav'));

  runRender(...TO_M4A, '--semitones=-3');

  expect(fs.readFileSync(getPath('in.wav')).equals(inputBytes)).toBe(true);
  expect(listFiles()).toEqual(['in.wav', 'out.m4a']);
});

test('--target-ms sets the declared duration', () => {
  writeTone({ durationMs: 3000 });

  runRender(...TO_M4A, '--target-ms=2510');

  expect(probeFile(getPath('out.m4a')).streams[0].duration).toBe('2.510000');
});

test('--normalize reaches the export', () => {
  writeTone({ durationMs: 1000, peak: 0.25 });

  runRender(...TO_M4A, '--normalize');

  expect(measurePeak(decodeWithFfmpeg(getPath('out.m4a')))).toBeCloseTo(
    0.89,
    1,
  );
});

test('--bitrate-kbps reaches the export', () => {
  const noise = runFfmpeg('-f lavfi -i anoisesrc=d=5:a=0.3:seed=1 -f wav');
  fs.writeFileSync(getPath('in.wav'), noise);

  runRender(...TO_M4A, '--bitrate-kbps=128');

  const [stream] = probeFile(getPath('out.m4a')).streams;
  expect(stream.bit_rate / 128_000).toBeCloseTo(1, 1);
});

test('a .wav output has no gain applied', () => {
  writeTone({ durationMs: 1000, peak: 0.25 });

  runRender(...TO_WAV, '--normalize');

  expect(measurePeak(readWavOutput().samples)).toBeCloseTo(0.25, 4);
});

test('--semitones shifts the pitch and keeps the duration', () => {
  writeTone({ durationMs: 3000 });

  runRender(...TO_WAV, '--semitones=-12');

  const { samples } = readWavOutput();
  expect(samples).toHaveLength(3 * 44_100);
  expect(
    Math.abs(measureFrequencyHz(samples.subarray(44_100, 88_200)) - 220),
  ).toBeLessThanOrEqual(1);
});

test('--preserve-formants reaches the stage', () => {
  writeTone({ durationMs: 1000 });
  runRender(...TO_WAV, '--semitones=5');
  const plainBytes = fs.readFileSync(getPath('out.wav'));

  runRender(...TO_WAV, '--semitones=5', '--preserve-formants');

  expect(fs.readFileSync(getPath('out.wav')).equals(plainBytes)).toBe(false);
});

test('--speed-map renders the integral of its curve', () => {
  writeTone({ durationMs: 4000 });
  const speedMap = [
    { sourceTimeMs: 0, speedPercent: 50, curve: 'hold' },
    { sourceTimeMs: 1000, speedPercent: 200, curve: 'linear' },
  ];

  runRender(...TO_WAV, '--speed-map', JSON.stringify(speedMap));

  expect(readWavOutput().samples).toHaveLength(3.5 * 44_100);
});

test.each([
  '--target-ms=499',
  '--target-ms=0',
  '--speed-ratio=0.49',
  '--speed-map=[{"sourceTimeMs":0,"speedPercent":201}]',
])('%s exits with target_out_of_range and no output', tempoArgument => {
  writeTone({ durationMs: 1000 });

  const { status, report } = runRender(...TO_M4A, tempoArgument);

  expect([status, report.resultCode]).toEqual([1, 'target_out_of_range']);
  expect(listFiles()).toEqual(['in.wav']);
});

test('an input that is not audio exits with unsupported_format and keeps an earlier output', () => {
  fs.writeFileSync(getPath('in.wav'), 'not audio');
  fs.writeFileSync(getPath('out.m4a'), 'earlier');

  const { status, report } = runRender(...TO_M4A);

  expect([status, report.resultCode]).toEqual([1, 'unsupported_format']);
  expect(fs.readFileSync(getPath('out.m4a'), 'utf8')).toBe('earlier');
});

test.each([
  ['missing.wav', 'out.m4a', '--input: ENOENT'],
  ['.', 'out.m4a', '--input is not a file'],
  ['in.wav', 'missing/out.m4a', '--output: ENOENT'],
  ['in.wav', './in.wav', '--output is the same file as --input'],
])(
  '--input %s --output %s prints the usage',
  (inputPath, outputPath, message) => {
    writeTone({ durationMs: 100 });

    const { status, stderr } = runRender(
      '--input',
      inputPath,
      '--output',
      outputPath,
    );

    expect(status).toBe(2);
    expect(stderr).toContain(message);
    expect(stderr).toContain('Usage:');
  },
);

test('an interrupted render leaves no file', async () => {
  writeTone({ durationMs: 300_000 });
  const commandArguments = [
    path.join(BUILD_DIRECTORY, 'render.cjs'),
    ...TO_M4A,
    '--speed-ratio=0.5',
  ];
  const child = spawn(process.execPath, commandArguments, getProcessOptions());
  const exit = once(child, 'exit');
  while (
    !fs
      .readdirSync(getPath(), { recursive: true })
      .some(name => name.endsWith('.pcm'))
  ) {
    await delay(10);
  }

  child.kill('SIGINT');

  expect(await exit).toEqual([null, 'SIGINT']);
  expect(listFiles()).toEqual(['in.wav']);
});

describeWithRecordings('a pop mix', () => {
  test('3:00 fitted to 2:30 is 150.000 s of unclipped AAC within 5% of the bitrate', () => {
    const excerpt = runFfmpeg(
      '-t 180 -c:a pcm_f32le -f wav',
      getRecordingPath('pop_mix_bad_side.mp3'),
    );
    fs.writeFileSync(getPath('in.wav'), excerpt);

    runRender(...TO_M4A, '--target-ms=150000');

    const stream = probeFile(getPath('out.m4a')).streams[0];
    expect(stream).toMatchObject({ codec_name: 'aac', duration: '150.000000' });
    expect(stream.bit_rate / 192_000).toBeCloseTo(1, 1);
    expect(
      measurePeak(decodeWithFfmpeg(getPath('out.m4a'))),
    ).toBeLessThanOrEqual(1);
  });
});
