import { resolveLineId } from '@app/domain/audits/auditLines';
import { deriveLocationId } from '@app/domain/locations';
import { listRecords } from '@app/domain/replica/buckets';
import { createItemUpdate, type MutationDraft } from '@app/domain/replica/mutations';
import type { StoreData } from '@app/domain/replica/storeData';

import { buildItem } from '../testing/factories';
import type { UserAction } from './scenario';

// Few values, so that phones collide. The store starts with B0 to B2.
const NEW_TAGS = ['B3', 'B4'];
const SCANNED_TAGS = ['B0', 'B1', 'B2', 'B2', ...NEW_TAGS];
const LOCATION_NAMES = ['Tray 1', 'Tray 2'];

/** Sorts by `getSortKey` first, because records are held in the order of their random ids. */
function pickValue<T>(values: T[], index: number, getSortKey: (value: T) => unknown = String) {
  const sortedValues = values.toSorted((first, second) =>
    String(getSortKey(first)).localeCompare(String(getSortKey(second))),
  );
  return sortedValues[index % values.length];
}

function createEntryDraft(
  { action, targetIndex, valueIndex }: UserAction,
  data: StoreData,
  ownMutationIds: string[],
): MutationDraft | undefined {
  const auditId = Object.values(data.audits).find(audit => audit.status === 'open')?.id;
  if (!auditId) {
    return undefined;
  }
  const draft = { type: 'recordAuditEntry', auditId } as const;
  const lines = data.auditLines[auditId]!;

  if (action === 'scan') {
    const tag = pickValue(SCANNED_TAGS, targetIndex)!;
    const lineId = resolveLineId(auditId, lines, data.items, tag);
    return { ...draft, lineId, entry: { kind: 'scan', tag, locationId: null } };
  }
  if (action === 'count') {
    const line = pickValue(listRecords(lines), targetIndex, ({ barcodeId, scannedTag, name }) => [
      barcodeId,
      scannedTag,
      name,
    ]);
    const quantity = 1 + (valueIndex % 5);
    return line && { ...draft, lineId: line.id, entry: { kind: 'count', quantity } };
  }
  const findLine = (entryId: string) =>
    listRecords(lines).find(line => line.entries.some(({ id }) => id === entryId));
  const entryId = ownMutationIds.findLast(findLine);
  return entryId
    ? { ...draft, lineId: findLine(entryId)!.id, entry: { kind: 'undo', entryId } }
    : undefined;
}

/**
 * Returns the change that `userAction` stands for on a phone that shows `data`, if it offers one.
 * `label` is unique, and identifies the change in the server's history.
 */
export function createDraft(
  userAction: UserAction,
  data: StoreData,
  { label, ownMutationIds }: { label: string; ownMutationIds: string[] },
): MutationDraft | undefined {
  const { action, targetIndex, valueIndex } = userAction;
  const locations = Object.values(data.locations);
  const locationId = pickValue(locations, valueIndex, ({ name }) => name)!.id;
  const pickItem = (index: number) =>
    pickValue(listRecords(data.items), index, ({ barcodeId, name }) => [barcodeId, name]);
  const item = pickItem(targetIndex);

  switch (action) {
    case 'scan':
    case 'count':
    case 'undo':
      return createEntryDraft(userAction, data, ownMutationIds);
    case 'sell':
      return item?.quantity
        ? { type: 'adjustQuantity', itemId: item.id, delta: -1, reason: label }
        : undefined;
    case 'receive':
      return item && { type: 'adjustQuantity', itemId: item.id, delta: 2, reason: label };
    case 'edit':
      return item && createItemUpdate(item, valueIndex % 2 ? { name: label } : { notes: label });
    case 'move':
      return (
        item && { type: 'moveItems', itemIds: [item.id, pickItem(valueIndex)!.id], locationId }
      );
    case 'createItem': {
      const barcodeId = pickValue(NEW_TAGS, targetIndex);
      return { type: 'createItem', item: buildItem({ name: label, barcodeId, locationId }) };
    }
    case 'createLocation': {
      const name = pickValue(LOCATION_NAMES, targetIndex)!;
      return {
        type: 'createLocation',
        name,
        locationId: deriveLocationId(data.store.id, name, locations),
      };
    }
    case 'deleteItem':
      // Staff get 403, as an owner does who was demoted while offline.
      return item && { type: 'deleteItem', itemId: item.id };
  }
}
