import { v4 as uuidv4 } from 'uuid';

import type * as api from '@app/api/generated';
import { findDuplicates, findRuleViolations } from '@app/domain/items/itemRules';
import { computeAdjustedStock } from '@app/domain/items/quantity';
import { normalizeTag } from '@app/domain/items/tags';
import type { Author } from '@app/domain/replica/applyMutations';
import { BucketWriter, getRecord, listRecords } from '@app/domain/replica/buckets';
import type { NewItem } from '@app/domain/replica/mutations';

import { FakeApiError, requireFound } from './errors';
import type { FakeStore } from './FakeStore';

const ITEM_DEFAULTS = {
  category: '',
  karat: null,
  colour: '',
  grossWeightG: null,
  netWeightG: null,
  stoneDetails: '',
  size: '',
  price: null,
  certificateNo: '',
  quantity: 1,
  notes: '',
};

/** A store's items, as `user` reads and changes them. */
export class FakeItems {
  constructor(
    private readonly store: FakeStore,
    private readonly user: Author,
  ) {}

  listItems(): api.Item[] {
    return listRecords(this.store.data.items);
  }

  getItem(itemId: string): api.Item {
    return requireFound(getRecord(this.store.data.items, itemId), 'item');
  }

  createItem({ occurredAt, reason, ...fields }: api.ItemCreate): api.Item {
    const item: NewItem = {
      id: uuidv4(),
      ...ITEM_DEFAULTS,
      ...fields,
      rfidTagId: normalizeTag(fields.rfidTagId ?? '') || null,
      barcodeId: normalizeTag(fields.barcodeId ?? '') || null,
      status: fields.status ?? (fields.quantity === 0 ? 'sold' : 'in_stock'),
    };
    this.validateItem(item);
    this.store.applyMutation(this.user, { type: 'createItem', item, reason, occurredAt });
    return this.getItem(item.id);
  }

  updateItem(itemId: string, changes: api.ItemChanges): api.Item {
    this.validateItem({ ...this.getItem(itemId), ...changes });
    this.store.applyMutation(this.user, { type: 'updateItem', itemId, changes, baseValues: {} });
    return this.getItem(itemId);
  }

  changePhoto(itemId: string, hasPhoto: boolean): api.Item {
    const items = new BucketWriter(this.store.data.items);
    const photoUrl = hasPhoto ? `/items/${itemId}/photo?version=${uuidv4()}` : null;
    items.setRecord({ ...this.getItem(itemId), photoUrl });
    this.store.changeData({ items: items.getBuckets() });
    return this.getItem(itemId);
  }

  adjustQuantity(itemId: string, { delta, reason, status }: api.QuantityAdjustment): api.Item {
    if (!computeAdjustedStock(this.getItem(itemId), { delta })) {
      throw new FakeApiError(409, 'quantity_out_of_range', 'There is none left in stock.');
    }
    this.store.applyMutation(this.user, {
      type: 'adjustQuantity',
      itemId,
      delta,
      reason,
      status: status ?? undefined,
    });
    return this.getItem(itemId);
  }

  moveItems({ itemIds, locationId }: api.ItemMove): api.ItemMoveResult {
    this.requireLocation(locationId);
    const movedItems = this.listItems().filter(
      item => itemIds.includes(item.id) && item.locationId !== locationId,
    );
    this.store.applyMutation(this.user, { type: 'moveItems', itemIds, locationId });
    return { movedCount: movedItems.length };
  }

  deleteItem(itemId: string): void {
    this.store.applyMutation(this.user, { type: 'deleteItem', itemId: this.getItem(itemId).id });
  }

  private requireLocation(locationId: string): void {
    if (!this.store.data.locations[locationId]) {
      throw new FakeApiError(
        422,
        'validation_failed',
        'This location no longer exists',
        'locationId',
      );
    }
  }

  private validateItem(item: NewItem): void {
    const [violation] = findRuleViolations(item);
    if (violation) {
      throw new FakeApiError(422, 'validation_failed', violation.message, violation.field);
    }
    this.requireLocation(item.locationId);
    const [duplicate] = findDuplicates(this.store.data.items, item);
    if (duplicate) {
      const code = duplicate.field.startsWith('product') ? 'duplicate_value' : 'duplicate_tag';
      throw new FakeApiError(409, code, duplicate.message, duplicate.field);
    }
  }
}
