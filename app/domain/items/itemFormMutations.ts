import type { Item } from '@app/api/generated';

import type { Buckets } from '../replica/buckets';
import { createItemUpdate, type MutationDraft, type NewItem } from '../replica/mutations';
import { createAdjustment } from './adjustments';
import type { ItemFormOutput, ItemFormTarget } from './itemForm';
import { findRecordByTag } from './tagIndex';
import { createTagRelease, formatTagReuseReason } from './tagReuse';

function listReusedTagOwners(itemId: string, values: ItemFormOutput, items: Buckets<Item>): Item[] {
  const owners = values.reusedTags
    .filter(tag => tag === values.barcodeId || tag === values.rfidTagId)
    .flatMap(tag => findRecordByTag(items, tag) ?? []);
  return [...new Set(owners)].filter(owner => owner.id !== itemId);
}

function hasEffect(draft: MutationDraft): boolean {
  if (draft.type === 'updateItem') {
    return Object.keys(draft.changes).length > 0;
  }
  return draft.type !== 'adjustQuantity' || draft.delta !== 0;
}

/** Returns the mutations that save the item form, in order. An unchanged form has none. */
export function createItemFormMutations(
  { itemId, baseItem }: ItemFormTarget,
  values: ItemFormOutput,
  items: Buckets<Item>,
): MutationDraft[] {
  const { quantity, reason, statusAtZero, reusedTags, barcodeId, rfidTagId, ...details } = values;
  const tags = { barcodeId, rfidTagId };
  const status = quantity === 0 ? statusAtZero : 'in_stock';
  const item: NewItem = { ...details, ...tags, id: itemId, quantity, status };

  // The releases come first, because the server refuses a tag that another item still has.
  const soldItems = listReusedTagOwners(itemId, values, items);
  const releases = soldItems.map(soldItem => createTagRelease(soldItem, item));
  const reuseReason = formatTagReuseReason(soldItems);
  if (!baseItem) {
    return [...releases, { type: 'createItem', item, reason: reuseReason }];
  }

  // A reason applies to every field of its update, so reused tags get an update of their own.
  const updates = reuseReason
    ? [createItemUpdate(baseItem, details), createItemUpdate(baseItem, tags, reuseReason)]
    : [createItemUpdate(baseItem, { ...details, ...tags })];
  return [...releases, ...updates, createAdjustment(baseItem, values)].filter(hasEffect);
}
