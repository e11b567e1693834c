import type { Item } from '@app/api/generated';

import { computeStockChange, createUnexpectedLine } from '../audits/auditLines';
import { addEntry, undoEntry } from '../audits/counting';
import { computeAdjustedStock } from '../items/quantity';
import type { AuditEntryMutation, Mutation } from './mutations';
import { type StoreData, StoreDataWriter } from './storeData';

export interface Author {
  id: string;
  email: string;
}

function recordStockChange(writer: StoreDataWriter, itemId: string): void {
  for (const [auditId, lines] of writer.auditLines) {
    const line = lines.getRecord(itemId);
    if (line && writer.audits[auditId]?.status === 'open') {
      lines.setRecord({ ...line, ...computeStockChange(line, writer.items.getRecord(itemId)) });
    }
  }
}

function changeItem(
  writer: StoreDataWriter,
  itemId: string,
  updatedAt: string,
  getChanges: (item: Item) => Partial<Item> | null,
): void {
  const item = writer.items.getRecord(itemId);
  const changes = item && getChanges(item);
  if (changes) {
    writer.items.setRecord({ ...item, ...changes, updatedAt });
    recordStockChange(writer, itemId);
  }
}

function addLocation(writer: StoreDataWriter, id: string, name: string): void {
  const sortOrders = Object.values(writer.locations).map(location => location.sortOrder);
  const sortOrder = Math.max(0, ...sortOrders) + 1;
  const storeId = writer.original.store.id;
  writer.locations = { [id]: { id, storeId, name, sortOrder }, ...writer.locations };
}

function recordEntry(writer: StoreDataWriter, mutation: AuditEntryMutation, author: Author): void {
  const { auditId, lineId, entry } = mutation;
  const audit = writer.audits[auditId];
  const lines = writer.auditLines.get(auditId);
  if (!audit || !lines) {
    return;
  }

  let line = lines.getRecord(lineId);
  if (!line && entry.kind === 'scan') {
    const item = writer.items.getRecord(lineId);
    const location = item && writer.locations[item.locationId];
    line = createUnexpectedLine(audit, lineId, item, location?.name ?? '');
  }
  if (!line) {
    return;
  }

  const isLate = audit.status !== 'open';
  if (entry.kind === 'undo') {
    lines.setRecord(undoEntry(line, entry.entryId, isLate));
    return;
  }
  const countedLine = addEntry(line, {
    id: mutation.id,
    kind: entry.kind,
    quantity: entry.kind === 'count' ? entry.quantity : null,
    locationId: entry.kind === 'scan' ? entry.locationId : null,
    userId: author.id,
    userEmail: author.email,
    occurredAt: mutation.occurredAt,
    isLate,
  });
  if (entry.kind === 'scan') {
    countedLine.scannedTag = entry.tag;
  }
  lines.setRecord(countedLine);
}

function applyMutation(writer: StoreDataWriter, mutation: Mutation, author: Author): void {
  const { occurredAt } = mutation;
  switch (mutation.type) {
    case 'createLocation':
      return addLocation(writer, mutation.locationId, mutation.name);
    case 'createItem':
      return writer.items.setRecord({
        ...mutation.item,
        storeId: writer.original.store.id,
        photoUrl: null,
        createdBy: author.id,
        createdAt: occurredAt,
        updatedAt: occurredAt,
      });
    case 'updateItem':
      return changeItem(writer, mutation.itemId, occurredAt, () => mutation.changes);
    case 'adjustQuantity':
      return changeItem(writer, mutation.itemId, occurredAt, item =>
        computeAdjustedStock(item, mutation),
      );
    case 'moveItems':
      return mutation.itemIds.forEach(itemId =>
        changeItem(writer, itemId, occurredAt, () => ({ locationId: mutation.locationId })),
      );
    case 'deleteItem':
      writer.items.deleteRecord(mutation.itemId);
      return recordStockChange(writer, mutation.itemId);
    case 'recordAuditEntry':
      return recordEntry(writer, mutation, author);
  }
}

/**
 * Predicts the store after the server has applied `mutations`. One that no longer fits, such as a
 * sale of a piece that another phone has sold, changes nothing; the server will refuse it.
 */
export function applyMutations(
  data: StoreData,
  mutations: readonly Mutation[],
  author: Author,
): StoreData {
  const writer = new StoreDataWriter(data);
  mutations.forEach(mutation => applyMutation(writer, mutation, author));
  return writer.getStoreData();
}
