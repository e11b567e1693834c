/** Which line a tag belongs to, and what a line notes about its item. The server does the same. */
import { v5 as uuidv5 } from 'uuid';

import type { Audit, AuditLine, Item } from '@app/api/generated';

import { findRecordByTag } from '../items/tagIndex';
import type { Buckets } from '../replica/buckets';

type StockChange = Pick<AuditLine, 'stockChange' | 'soldQty'>;

/** Matches the tags that lines had at the start, then the items' current tags. */
export function resolveLineId(
  auditId: string,
  lines: Buckets<AuditLine>,
  items: Buckets<Item>,
  tag: string,
): string {
  return (findRecordByTag(lines, tag) ?? findRecordByTag(items, tag))?.id ?? uuidv5(tag, auditId);
}

/** `item` is undefined for an unregistered tag. */
export function createUnexpectedLine(
  audit: Audit,
  lineId: string,
  item: Item | undefined,
  locationName: string,
): AuditLine {
  const wasAdded = item && Date.parse(item.createdAt) > Date.parse(audit.startedAt);
  return {
    id: lineId,
    auditId: audit.id,
    itemId: item?.id ?? null,
    productCode: item?.productCode ?? '',
    name: item?.name ?? '',
    category: item?.category ?? '',
    metalType: item?.metalType ?? '',
    karat: item?.karat ?? null,
    colour: item?.colour ?? '',
    grossWeightG: item?.grossWeightG ?? null,
    price: item?.price ?? null,
    rfidTagId: item?.rfidTagId ?? null,
    barcodeId: item?.barcodeId ?? null,
    locationId: item?.locationId ?? null,
    locationName,
    scannedTag: null,
    isExpected: false,
    isLot: (item?.quantity ?? 0) > 1,
    expectedQty: 0,
    countedQty: 0,
    stockChange: wasAdded ? 'added' : null,
    soldQty: 0,
    entries: [],
  };
}

/** `item` is the line's item as it is now, or undefined if it was deleted. */
export function computeStockChange(line: AuditLine, item: Item | undefined): StockChange {
  if (!item) {
    return { stockChange: 'deleted', soldQty: line.soldQty };
  }
  if (!line.isExpected) {
    return { stockChange: line.stockChange, soldQty: 0 };
  }
  if (item.status === 'sold') {
    return { stockChange: 'sold', soldQty: line.expectedQty };
  }
  if (item.status !== 'in_stock') {
    return { stockChange: item.status === 'archived' ? 'archived' : null, soldQty: line.soldQty };
  }

  const soldQty = Math.max(0, line.expectedQty - item.quantity);
  if (item.locationId !== line.locationId) {
    return { stockChange: 'moved', soldQty };
  }
  return { stockChange: item.quantity === line.expectedQty ? null : 'adjusted', soldQty };
}
