import { parseBillingPeriod } from '../billingPeriod';

test.each([
  ['P3D', 'day', 3],
  ['P7D', 'week', 1],
  ['P1W', 'week', 1],
  ['P6M', 'month', 6],
  ['P1Y', 'year', 1],
])('parses %s', (billingPeriod, unit, count) => {
  expect(parseBillingPeriod(billingPeriod)).toEqual({ unit, count });
});

test.each(['', 'P1Y2M', 'PT1H'])('rejects "%s"', billingPeriod => {
  expect(() => parseBillingPeriod(billingPeriod)).toThrow('billingPeriod');
});
