import { v4 as uuidv4 } from 'uuid';

import type * as api from '@app/api/generated';
import type { Author } from '@app/domain/applyMutations';
import { createUnexpectedLine, resolveLineId } from '@app/domain/auditLines';
import { BucketWriter, EMPTY_BUCKETS, getRecord, listRecords } from '@app/domain/buckets';
import { countLines, getLineResult, isLineListed } from '@app/domain/counting';
import { findDuplicates, findRuleViolations } from '@app/domain/itemRules';
import { createLocationNameSchema } from '@app/domain/locations';
import type { AuditEntryDraft, NewItem } from '@app/domain/mutations';
import { computeAdjustedStock } from '@app/domain/quantity';
import { normalizeTag } from '@app/domain/tags';

import { FakeApiError, requireFound } from './errors';
import type { FakeStore } from './FakeStore';

type ApiEntry = api.EntryBatch['scans'][number];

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

/** What a member can do to a store's stock. Routes call this, and tests call it to arrange data. */
export class FakeMember {
  constructor(
    readonly store: FakeStore,
    readonly user: Author,
  ) {}

  createLocation({ id, name }: api.LocationCreate): api.Location {
    const locationId = id ?? uuidv4();
    if (!this.store.data.locations[locationId]) {
      this.requireUniqueLocationName(locationId, name);
      this.store.applyMutation(this.user, { type: 'createLocation', locationId, name });
    }
    return this.store.data.locations[locationId]!;
  }

  renameLocation(locationId: string, name: string): api.Location {
    const { locations } = this.store.data;
    const location = { ...requireFound(locations[locationId], 'location'), name };
    this.requireUniqueLocationName(locationId, name);
    this.store.changeData({ locations: { ...locations, [locationId]: location } });
    return location;
  }

  deleteLocation(locationId: string): void {
    const { [locationId]: location, ...locations } = this.store.data.locations;
    const { name } = requireFound(location, 'location');
    if (this.listItems().some(item => item.locationId === locationId)) {
      throw new FakeApiError(409, 'location_in_use', `Move the items out of ${name} first.`);
    }
    this.store.changeData({ locations });
  }

  listItems(): api.Item[] {
    return listRecords(this.store.data.items);
  }

  getItem(itemId: string): api.Item {
    return requireFound(getRecord(this.store.data.items, itemId), 'item');
  }

  createItem({ occurredAt, ...fields }: api.ItemCreate): api.Item {
    const item: NewItem = {
      id: uuidv4(),
      ...ITEM_DEFAULTS,
      ...fields,
      rfidTagId: normalizeTag(fields.rfidTagId ?? '') || null,
      barcodeId: normalizeTag(fields.barcodeId ?? '') || null,
      status: fields.status ?? (fields.quantity === 0 ? 'sold' : 'in_stock'),
    };
    this.validateItem(item);
    this.store.applyMutation(this.user, { type: 'createItem', item, occurredAt });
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

  getAudit(auditId: string): api.Audit {
    return requireFound(this.store.data.audits[auditId], 'audit');
  }

  startAudit({
    id = uuidv4(),
    name = 'Audit',
    scopeLocationIds = [],
  }: Partial<api.AuditCreate> = {}): api.Audit {
    const { audits, auditLines, locations } = this.store.data;
    const openAudit = Object.values(audits).find(audit => audit.status === 'open');
    if (openAudit) {
      const message = `“${openAudit.name}” is still open. Close it before starting another audit.`;
      throw new FakeApiError(409, 'audit_already_open', message);
    }

    const audit: api.Audit = {
      id,
      name,
      scopeLocationIds,
      storeId: this.store.id,
      status: 'open',
      startedBy: this.user.id,
      startedByEmail: this.user.email,
      startedAt: new Date().toISOString(),
      closedBy: null,
      closedByEmail: null,
      closedAt: null,
      appliedAt: null,
      ...countLines([]),
    };
    const lines = new BucketWriter<api.AuditLine>(EMPTY_BUCKETS);
    for (const item of this.listItems()) {
      const isInScope = scopeLocationIds.length === 0 || scopeLocationIds.includes(item.locationId);
      if (isInScope && item.status === 'in_stock') {
        const line = createUnexpectedLine(audit, item.id, item, locations[item.locationId]!.name);
        lines.setRecord({
          ...line,
          isExpected: true,
          expectedQty: item.quantity,
          stockChange: null,
        });
      }
    }
    this.store.changeData({ auditLines: { ...auditLines, [id]: lines.getBuckets() } });
    return this.saveAudit(audit);
  }

  recordEntries(auditId: string, entries: ApiEntry[]): api.EntryBatchResult {
    const audit = this.getAudit(auditId);
    for (const apiEntry of entries) {
      const { id = uuidv4(), occurredAt } = apiEntry;
      if (!this.store.receivedEntryIds.has(id)) {
        this.store.receivedEntryIds.add(id);
        const [lineId, entry] = this.resolveEntry(auditId, apiEntry);
        this.store.applyMutation(this.user, {
          type: 'recordAuditEntry',
          id,
          occurredAt,
          auditId,
          lineId,
          entry,
        });
      }
    }
    return { ...this.saveAudit(audit), rejectedEntries: [] };
  }

  closeAudit(auditId: string): api.Audit {
    return this.saveAudit({
      ...this.getOpenAudit(auditId),
      status: 'closed',
      closedAt: new Date().toISOString(),
      closedBy: this.user.id,
      closedByEmail: this.user.email,
    });
  }

  /** Marks the audit applied and changes no item: corrections are the real server's alone. */
  applyAudit(auditId: string): api.Audit {
    return this.saveAudit({
      ...this.getAudit(auditId),
      status: 'applied',
      appliedAt: new Date().toISOString(),
    });
  }

  discardAudit(auditId: string): void {
    const audits = { ...this.store.data.audits };
    delete audits[this.getOpenAudit(auditId).id];
    this.store.changeData({ audits });
  }

  listLines(auditId: string): api.AuditLineWithResult[] {
    const { status } = this.getAudit(auditId);
    return listRecords(this.store.data.auditLines[auditId]!)
      .filter(isLineListed)
      .map(line => ({
        ...line,
        result: getLineResult(line, status),
        scannedBy: line.entries.at(-1)?.userId ?? null,
        scannedAt: line.entries.at(-1)?.occurredAt ?? null,
      }));
  }

  private resolveEntry(auditId: string, entry: ApiEntry): [lineId: string, entry: AuditEntryDraft] {
    const { items, auditLines } = this.store.data;
    const lines = auditLines[auditId]!;
    if ('tag' in entry) {
      const tag = normalizeTag(entry.tag);
      return [
        resolveLineId(auditId, lines, items, tag),
        { kind: 'scan', tag, locationId: entry.locationId ?? null },
      ];
    }
    if (entry.kind === 'undo') {
      const undoneLine = listRecords(lines).find(line =>
        line.entries.some(({ id }) => id === entry.entryId),
      );
      return [undoneLine?.id ?? '', entry];
    }
    return [entry.lineId, entry];
  }

  private getOpenAudit(auditId: string): api.Audit {
    const audit = this.getAudit(auditId);
    if (audit.status !== 'open') {
      throw new FakeApiError(409, 'audit_not_open', 'This audit is already closed.');
    }
    return audit;
  }

  private saveAudit(audit: api.Audit): api.Audit {
    const { audits, auditLines } = this.store.data;
    const countedAudit = { ...audit, ...countLines(auditLines[audit.id]!) };
    this.store.changeData({ audits: { ...audits, [audit.id]: countedAudit } });
    return countedAudit;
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

  private requireUniqueLocationName(locationId: string, name: string): void {
    const otherLocations = Object.values(this.store.data.locations).filter(
      ({ id }) => id !== locationId,
    );
    const issue = createLocationNameSchema(otherLocations).safeParse(name).error?.issues[0];
    if (issue) {
      throw issue.code === 'custom'
        ? new FakeApiError(409, 'duplicate_value', issue.message, 'name')
        : new FakeApiError(422, 'validation_failed', issue.message, 'name');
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
