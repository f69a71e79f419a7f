import type { Entitlement } from '../billing/BillingService';
import type { SqlExecutor } from '../device/SqlDatabase';
import { insertRows } from './sqlRows';

export async function selectEntitlement(
  executor: SqlExecutor,
): Promise<Entitlement | null> {
  const [row] = await executor.execute('SELECT * FROM entitlements');
  if (!row) {
    return null;
  }
  return {
    productId: row.product_id as string,
    isPro: row.is_pro === 1,
    purchaseToken: row.purchase_token as string,
    verifiedAt: row.verified_at as number,
  };
}

export async function replaceEntitlement(
  transaction: SqlExecutor,
  entitlement: Entitlement | null,
): Promise<void> {
  await transaction.execute('DELETE FROM entitlements');
  if (entitlement) {
    await insertRows(transaction, 'entitlements', [
      {
        product_id: entitlement.productId,
        is_pro: Number(entitlement.isPro),
        purchase_token: entitlement.purchaseToken,
        verified_at: entitlement.verifiedAt,
      },
    ]);
  }
}
