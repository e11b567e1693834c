import type {
  Audit,
  AuditLine,
  ChangePage,
  Item,
  Location,
  Member,
  PickList,
  Store,
  Tombstone,
} from '@app/api/generated';

import { type Buckets, BucketWriter, EMPTY_BUCKETS } from './buckets';

/** Everything that the phone holds of a store. */
export interface StoreData {
  store: Store;
  members: Member[];
  pickLists: PickList[];
  locations: Record<string, Location>;
  items: Buckets<Item>;
  audits: Record<string, Audit>;
  /** By audit id: the lines of the open audit and of the latest closed one. */
  auditLines: Record<string, Buckets<AuditLine>>;
}

/** Collects changes to a `StoreData`. What is not changed keeps its identity. */
export class StoreDataWriter {
  locations: StoreData['locations'];
  audits: StoreData['audits'];
  readonly items: BucketWriter<Item>;
  readonly auditLines: Map<string, BucketWriter<AuditLine>>;

  constructor(readonly original: StoreData) {
    this.locations = original.locations;
    this.audits = original.audits;
    this.items = new BucketWriter(original.items);
    this.auditLines = new Map(
      Object.entries(original.auditLines).map(([id, lines]) => [id, new BucketWriter(lines)]),
    );
  }

  getStoreData(): StoreData {
    return {
      ...this.original,
      locations: this.locations,
      audits: this.audits,
      items: this.items.getBuckets(),
      auditLines: Object.fromEntries(
        [...this.auditLines].map(([id, lines]) => [id, lines.getBuckets()]),
      ),
    };
  }
}

/** Keeps the identity of a value that every page repeats, so that screens do not render again. */
function reuseIfEqual<T>(previous: T | undefined, next: T): T {
  return previous && JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}

function listDeletedIds(page: ChangePage, recordType: Tombstone['recordType']): string[] {
  return page.tombstones
    .filter(tombstone => tombstone.recordType === recordType)
    .map(tombstone => tombstone.recordId);
}

function mergeRecords<T extends { id: string }>(
  recordsById: Record<string, T>,
  deletedIds: string[],
  changedRecords: T[],
): Record<string, T> {
  if (deletedIds.length === 0 && changedRecords.length === 0) {
    return recordsById;
  }
  const merged = { ...recordsById };
  deletedIds.forEach(id => delete merged[id]);
  changedRecords.forEach(record => (merged[record.id] = record));
  return merged;
}

/** Applies all the pages of one pull. `data` is null for a first download. */
export function applyChangePages(data: StoreData | null, pages: ChangePage[]): StoreData {
  const { store, members, pickLists, syncedAuditIds } = pages[pages.length - 1]!;
  const writer = new StoreDataWriter({
    store: reuseIfEqual(data?.store, store),
    members: reuseIfEqual(data?.members, members),
    pickLists: reuseIfEqual(data?.pickLists, pickLists),
    locations: data?.locations ?? {},
    items: data?.items ?? EMPTY_BUCKETS,
    audits: data?.audits ?? {},
    auditLines: Object.fromEntries(
      syncedAuditIds.map(id => [id, data?.auditLines[id] ?? EMPTY_BUCKETS]),
    ),
  });

  for (const page of pages) {
    writer.locations = mergeRecords(
      writer.locations,
      listDeletedIds(page, 'location'),
      page.locations,
    );
    writer.audits = mergeRecords(writer.audits, listDeletedIds(page, 'audit'), page.audits);
    listDeletedIds(page, 'item').forEach(id => writer.items.deleteRecord(id));
    page.items.forEach(item => writer.items.setRecord(item));
    page.auditLines.forEach(line => writer.auditLines.get(line.auditId)?.setRecord(line));
  }
  return writer.getStoreData();
}
