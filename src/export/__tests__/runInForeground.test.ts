import { FakeSystemControls } from '../../../dev/testing/FakeSystemControls';
import { runInForeground } from '../runInForeground';

function startControlledJob(system = new FakeSystemControls()) {
  const control = { system, setPaused: jest.fn(), onProgress: jest.fn() };
  const job = runInForeground(
    system,
    reportProgress => {
      control.reportProgress = reportProgress;
      const result = new Promise((resolve, reject) =>
        Object.assign(control, { resolve, reject }),
      );
      return { result, cancel() {}, setPaused: control.setPaused };
    },
    control.onProgress,
  );
  return { ...control, result: job.result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['resolve', 'reject'])(
  'the screen stays awake until the job ends with %s',
  async settle => {
    const job = startControlledJob();
    expect(job.system.isKeptAwake).toBe(true);
    job[settle]();
    await Promise.allSettled([job.result]);
    expect(job.system.isKeptAwake).toBe(false);
  },
);

test('the job pauses in the background and resumes on return', () => {
  const { system, setPaused } = startControlledJob();
  system.setForeground(false);
  expect(setPaused).toHaveBeenLastCalledWith(true);
  system.setForeground(true);
  expect(setPaused).toHaveBeenLastCalledWith(false);
});

test('a job that starts in the background is paused', () => {
  const system = new FakeSystemControls();
  system.setForeground(false);
  expect(startControlledJob(system).setPaused).toHaveBeenLastCalledWith(true);
});

test('no time is estimated from the first moments', () => {
  const { reportProgress, onProgress } = startControlledJob();
  reportProgress(0.01);
  expect(onProgress).toHaveBeenCalledWith({
    fraction: 0.01,
    remainingMs: null,
  });
});

test('the time left ignores time in the background', () => {
  const { system, reportProgress, onProgress } = startControlledJob();
  jest.advanceTimersByTime(1000);
  system.setForeground(false);
  jest.advanceTimersByTime(60_000);
  system.setForeground(true);
  jest.advanceTimersByTime(1000);
  reportProgress(0.25);
  expect(onProgress).toHaveBeenCalledWith({
    fraction: 0.25,
    remainingMs: 6000,
  });
});
