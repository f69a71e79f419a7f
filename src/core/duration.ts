export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_TENTH = 100;

export interface ClockParts {
  minutes: string;
  seconds: string;
}

export function roundToStep(value: number, step: number): number {
  'worklet';
  return Math.round(value / step) * step;
}

/** Tests the rounded value, so that 59.96 s counts as a minute. */
export function isUnderOneMinute(durationMs: number): boolean {
  'worklet';
  return roundToStep(durationMs, MS_PER_TENTH) < MS_PER_MINUTE;
}

export function hasTenths(durationMs: number): boolean {
  'worklet';
  return roundToStep(durationMs, MS_PER_TENTH) % MS_PER_SECOND !== 0;
}

export function getClockParts(
  durationMs: number,
  showsTenths: boolean,
): ClockParts {
  'worklet';
  const roundedMs = roundToStep(
    durationMs,
    showsTenths ? MS_PER_TENTH : MS_PER_SECOND,
  );
  const seconds = (roundedMs % MS_PER_MINUTE) / MS_PER_SECOND;
  return {
    minutes: String(Math.floor(roundedMs / MS_PER_MINUTE)),
    seconds: (seconds < 10 ? '0' : '') + seconds.toFixed(showsTenths ? 1 : 0),
  };
}

/** `m:ss` or `m:ss.s` for any duration, for axes and rulers. */
export function formatClock(durationMs: number, showsTenths: boolean): string {
  'worklet';
  const { minutes, seconds } = getClockParts(durationMs, showsTenths);
  return `${minutes}:${seconds}`;
}

/** `42.7 s` under a minute, otherwise `m:ss`. */
export function formatDuration(durationMs: number): string {
  'worklet';
  return isUnderOneMinute(durationMs)
    ? `${(roundToStep(durationMs, MS_PER_TENTH) / MS_PER_SECOND).toFixed(1)} s`
    : formatClock(durationMs, false);
}

/** As formatDuration, but `m:ss.s` when the tenths are not zero. */
export function formatPreciseDuration(durationMs: number): string {
  'worklet';
  return isUnderOneMinute(durationMs)
    ? formatDuration(durationMs)
    : formatClock(durationMs, hasTenths(durationMs));
}

/** `3:00 → 2:30`, or the source duration alone when the result is the same. */
export function formatDurationChange(
  sourceMs: number,
  resultMs: number,
): string {
  if (formatPreciseDuration(sourceMs) === formatPreciseDuration(resultMs)) {
    return formatDuration(sourceMs);
  }
  const format =
    formatDuration(sourceMs) === formatDuration(resultMs)
      ? formatPreciseDuration
      : formatDuration;
  return `${format(sourceMs)} → ${format(resultMs)}`;
}

/** `1 minute 30 seconds`, for sentences and screen readers. */
export function describeDuration(durationMs: number): string {
  'worklet';
  const roundedMs = roundToStep(durationMs, MS_PER_TENTH);
  const minutes = Math.floor(roundedMs / MS_PER_MINUTE);
  const seconds = (roundedMs % MS_PER_MINUTE) / MS_PER_SECOND;
  const minutesText = `${minutes} ${minutes === 1 ? 'minute' : 'minutes'}`;
  const secondsText = `${seconds} ${seconds === 1 ? 'second' : 'seconds'}`;
  if (minutes === 0) {
    return secondsText;
  }
  return seconds === 0 ? minutesText : `${minutesText} ${secondsText}`;
}
