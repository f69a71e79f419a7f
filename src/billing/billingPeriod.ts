import type { SubscriptionPeriod } from './BillingService';

const BILLING_PERIOD_PATTERN = /^P(\d+)([DWMY])$/;
const DAYS_PER_WEEK = 7;
const UNITS_BY_DESIGNATOR: Record<string, SubscriptionPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** Parses an ISO 8601 duration with one unit, such as `P3M`. */
export function parseBillingPeriod(billingPeriod: string): SubscriptionPeriod {
  const match = BILLING_PERIOD_PATTERN.exec(billingPeriod);
  if (match === null) {
    throw new Error(
      `billingPeriod "${billingPeriod}" is not an ISO 8601 duration with one unit.`,
    );
  }
  const count = Number(match[1]);
  const unit = UNITS_BY_DESIGNATOR[match[2]];
  // StoreKit can describe a weekly subscription as 7 days.
  if (unit === 'day' && count % DAYS_PER_WEEK === 0) {
    return { unit: 'week', count: count / DAYS_PER_WEEK };
  }
  return { unit, count };
}
