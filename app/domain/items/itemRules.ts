/** Item rules that span fields or items. `test-vectors/item-rules.json` keeps them equal to the server's. */
import type { Item } from '@app/api/generated';

import { type Bucket, type Buckets, listBucketRecords, memoizeByBucket } from '../replica/buckets';
import type { NewItem } from '../replica/mutations';
import { isGold } from './metals';
import { findRecordByTag } from './tagIndex';

export interface RuleViolation {
  field: keyof NewItem;
  message: string;
}

export interface Duplicate extends RuleViolation {
  otherItem: Item;
}

type RuleFields = 'rfidTagId' | 'barcodeId' | 'metalType' | 'karat' | 'grossWeightG' | 'netWeightG';
type IdentifierFields = 'id' | 'rfidTagId' | 'barcodeId' | 'productCode' | 'productNo';

export function findRuleViolations(item: Pick<Item, RuleFields>): RuleViolation[] {
  const violations: RuleViolation[] = [];
  if (item.rfidTagId === null && item.barcodeId === null) {
    violations.push({
      field: 'barcodeId',
      message: 'A tag is required: add a barcode or an RFID tag',
    });
  }
  if (isGold(item.metalType) !== (item.karat !== null)) {
    const message = item.karat === null ? 'Gold needs a karat' : 'Only gold has a karat';
    violations.push({ field: 'karat', message });
  }
  if (item.grossWeightG !== null && (item.netWeightG ?? 0) > item.grossWeightG) {
    violations.push({ field: 'netWeightG', message: 'Can’t be more than the gross weight' });
  }
  return violations;
}

const getItemsByCode = memoizeByBucket((bucket: Bucket<Item>) => {
  const createIndex = (field: 'productCode' | 'productNo') =>
    new Map(listBucketRecords(bucket).map(item => [item[field].toLowerCase(), item]));
  return { productCode: createIndex('productCode'), productNo: createIndex('productNo') };
});

export function findDuplicates(
  items: Buckets<Item>,
  item: Pick<Item, IdentifierFields>,
): Duplicate[] {
  const findByTag = (tag: string | null) => (tag ? findRecordByTag(items, tag) : undefined);
  const findByCode = (field: 'productCode' | 'productNo') => {
    const code = item[field].toLowerCase();
    return items.map(bucket => getItemsByCode(bucket)[field].get(code)).find(Boolean);
  };
  const matches = [
    ['rfidTagId', 'Tag', findByTag(item.rfidTagId)],
    ['barcodeId', 'Tag', findByTag(item.barcodeId)],
    ['productCode', 'Product code', findByCode('productCode')],
    ['productNo', 'Product no.', findByCode('productNo')],
  ] as const;

  return matches.flatMap(([field, label, otherItem]) =>
    otherItem && otherItem.id !== item.id
      ? [{ field, otherItem, message: `${label} already on item ${otherItem.productCode}` }]
      : [],
  );
}
