/** The changes that a user can make offline. These types are stored on the phone. */
import type { Item, ItemChanges } from '@app/api/generated';

import type { ItemStatus } from '../items/quantity';

export type NewItem = Omit<Item, 'storeId' | 'photoUrl' | 'createdBy' | 'createdAt' | 'updatedAt'>;

export type AuditEntryDraft =
  | { kind: 'scan'; tag: string; locationId: string | null }
  | { kind: 'count'; quantity: number }
  | { kind: 'increment' }
  | { kind: 'undo'; entryId: string };

export type MutationDraft =
  | { type: 'createLocation'; locationId: string; name: string }
  | { type: 'createItem'; item: NewItem; reason?: string }
  | {
      type: 'updateItem';
      itemId: string;
      changes: ItemChanges;
      baseValues: ItemChanges;
      reason?: string;
    }
  | { type: 'adjustQuantity'; itemId: string; delta: number; reason: string; status?: ItemStatus }
  | { type: 'moveItems'; itemIds: string[]; locationId: string }
  | { type: 'deleteItem'; itemId: string }
  | { type: 'recordAuditEntry'; auditId: string; lineId: string; entry: AuditEntryDraft };

export type Mutation = MutationDraft & {
  /** The request's `Idempotency-Key`, or the audit entry's id. */
  id: string;
  occurredAt: string;
};

export type AuditEntryMutation = Extract<Mutation, { type: 'recordAuditEntry' }>;

export interface RejectedMutation {
  mutation: Mutation;
  /** The server's reason, in the user's words. */
  message: string;
}

/** Returns an update of the fields in which `values` differ from `item`, as the user saw it. */
export function createItemUpdate(
  item: NewItem,
  values: ItemChanges,
  reason?: string,
): MutationDraft {
  const fields = (Object.keys(values) as (keyof ItemChanges)[]).filter(
    field => values[field] !== item[field],
  );
  return {
    type: 'updateItem',
    itemId: item.id,
    changes: Object.fromEntries(fields.map(field => [field, values[field]])),
    baseValues: Object.fromEntries(fields.map(field => [field, item[field]])),
    reason,
  };
}
