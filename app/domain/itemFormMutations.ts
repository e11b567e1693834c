import type { Item } from '@app/api/generated';

import { createAdjustment } from './adjustments';
import type { Buckets } from './buckets';
import type { ItemFormOutput, ItemFormTarget } from './itemForm';
import { createItemUpdate, type MutationDraft, type NewItem } from './mutations';
import { findRecordByTag } from './tagIndex';
import { createTagTransfer, omitTags, type Tags } from './tagReuse';

function getTags({ barcodeId, rfidTagId }: Tags): Tags {
  return { barcodeId, rfidTagId };
}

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
  const { quantity, reason, statusAtZero, reusedTags, ...enteredFields } = values;
  const soldItems = listReusedTagOwners(itemId, values, items);
  const isTagReused = soldItems.length > 0;

  // A reused tag arrives in an update of its own, because only an update carries a reason.
  const tagsBeforeTransfer = baseItem ? getTags(baseItem) : omitTags(values, soldItems);
  const fields = isTagReused ? { ...enteredFields, ...tagsBeforeTransfer } : enteredFields;
  const status = quantity === 0 ? statusAtZero : 'in_stock';
  const item: NewItem = { ...fields, id: itemId, quantity, status };

  const drafts: MutationDraft[] = baseItem
    ? [createItemUpdate(baseItem, fields), createAdjustment(baseItem, values)]
    : [{ type: 'createItem', item }];
  const transfer = isTagReused ? createTagTransfer(soldItems, item, getTags(values)) : [];
  return [...drafts, ...transfer].filter(hasEffect);
}
