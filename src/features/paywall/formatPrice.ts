import type { Product } from '../../billing/BillingService';

/** The store's price followed by `a year` or `every 3 months`. */
export function formatPrice({ price, period }: Product): string {
  return period.count === 1
    ? `${price} a ${period.unit}`
    : `${price} every ${period.count} ${period.unit}s`;
}
