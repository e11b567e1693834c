/** Quantity adjustments. `test-vectors/adjustments.json` keeps them equal to the server's. */
import type { Item, QuantityAdjustment } from '@app/api/generated';

export const MAX_QUANTITY = 9999;

export type ItemStatus = Item['status'];
type Stock = Pick<Item, 'quantity' | 'status'>;

/** Returns the stock after an adjustment, or null if the quantity would leave its range. */
export function computeAdjustedStock(
  stock: Stock,
  { delta, status }: Pick<QuantityAdjustment, 'delta' | 'status'>,
): Stock | null {
  const quantity = stock.quantity + delta;
  if (delta === 0 || quantity < 0 || quantity > MAX_QUANTITY) {
    return null;
  }
  if (quantity === 0) {
    return { quantity, status: status ?? 'sold' };
  }
  return { quantity, status: stock.status === 'sold' && delta > 0 ? 'in_stock' : stock.status };
}
