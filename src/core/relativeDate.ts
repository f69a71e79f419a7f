const MS_PER_DAY = 86_400_000;
/** Up to this age, a day and a month cannot be mistaken for those of another year. */
const MAX_DAYS_WITHOUT_YEAR = 330;

function getStartOfDayMs(timestampMs: number): number {
  return new Date(timestampMs).setHours(0, 0, 0, 0);
}

/** `Today`, `Yesterday`, or a short date in the device's locale. */
export function formatRelativeDate(timestampMs: number, nowMs: number): string {
  // Rounding absorbs the hour that a daylight-saving change adds or removes.
  const ageDays = Math.round(
    (getStartOfDayMs(nowMs) - getStartOfDayMs(timestampMs)) / MS_PER_DAY,
  );
  if (ageDays === 0) {
    return 'Today';
  }
  if (ageDays === 1) {
    return 'Yesterday';
  }
  return new Date(timestampMs).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: ageDays > MAX_DAYS_WITHOUT_YEAR ? 'numeric' : undefined,
  });
}
