/** What the user enters to change a quantity or a status, and the mutations that follow from it. */
import { z } from 'zod';

import type { Item } from '@app/api/generated';

import { formatInteger } from '../format';
import { createItemUpdate, type MutationDraft } from '../replica/mutations';
import { type ItemStatus, MAX_QUANTITY } from './quantity';

const MAX_REASON_LENGTH = 200;
const QUANTITY_MESSAGE = `Enter a whole number from 0 to ${formatInteger(MAX_QUANTITY)}`;

export const SALE_REASON = 'Sold';
export const MISSING_REASON_MESSAGE = 'Choose or type a reason';

export const adjustmentFieldsSchema = z.object({
  quantity: z
    .string()
    .trim()
    .transform(text => (/^\d+$/.test(text) ? Number(text) : NaN))
    .refine(quantity => quantity <= MAX_QUANTITY, QUANTITY_MESSAGE),
  reason: z.string().trim().max(MAX_REASON_LENGTH, `Use at most ${MAX_REASON_LENGTH} characters`),
  statusAtZero: z.custom<ItemStatus>(),
});

export type AdjustmentFormValues = z.input<typeof adjustmentFieldsSchema>;
export type Adjustment = z.output<typeof adjustmentFieldsSchema>;

export function createAdjustmentSchema(initialQuantity: number): typeof adjustmentFieldsSchema {
  return adjustmentFieldsSchema.superRefine(({ quantity, reason }, context) => {
    if (quantity === initialQuantity) {
      const message = 'Raise or lower the quantity first';
      context.addIssue({ code: 'custom', path: ['quantity'], message });
    } else if (reason === '') {
      context.addIssue({ code: 'custom', path: ['reason'], message: MISSING_REASON_MESSAGE });
    }
  });
}

/** The delta is relative to `item` as the user saw it, so another phone's sale still counts. */
export function createAdjustment(
  item: Item,
  { quantity, reason, statusAtZero }: Adjustment,
): MutationDraft {
  return {
    type: 'adjustQuantity',
    itemId: item.id,
    delta: quantity - item.quantity,
    reason,
    status: quantity === 0 ? statusAtZero : undefined,
  };
}

/** Nothing is left of a sold item, and an item that comes back is at least one piece. */
export function getQuantityForStatus(item: Item, status: ItemStatus): number {
  if (status === item.status) {
    return item.quantity;
  }
  if (status === 'sold') {
    return 0;
  }
  return status === 'in_stock' ? Math.max(item.quantity, 1) : item.quantity;
}

export function createStatusChange(item: Item, status: ItemStatus): MutationDraft[] {
  const update = createItemUpdate(item, { status });
  const quantity = getQuantityForStatus(item, status);
  if (quantity === item.quantity) {
    return [update];
  }
  return quantity === 0
    ? [createAdjustment(item, { quantity, reason: SALE_REASON, statusAtZero: status })]
    : [update, createAdjustment(item, { quantity, reason: 'Back in stock', statusAtZero: status })];
}
