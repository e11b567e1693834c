import { v4 as uuidv4 } from 'uuid';

import type * as api from '@app/api/generated';
import { createUnexpectedLine, resolveLineId } from '@app/domain/audits/auditLines';
import { isLocationInScope } from '@app/domain/audits/auditScope';
import { countLines, getLineResult, isLineListed } from '@app/domain/audits/counting';
import { normalizeTag } from '@app/domain/items/tags';
import type { Author } from '@app/domain/replica/applyMutations';
import { BucketWriter, EMPTY_BUCKETS, listRecords } from '@app/domain/replica/buckets';
import type { AuditEntryDraft } from '@app/domain/replica/mutations';

import { FakeApiError, requireFound } from './errors';
import type { FakeStore } from './FakeStore';

type ApiEntry = api.EntryBatch['scans'][number];

/** A store's audits, as `user` reads and changes them. */
export class FakeAudits {
  constructor(
    private readonly store: FakeStore,
    private readonly user: Author,
  ) {}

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
    for (const item of listRecords(this.store.data.items)) {
      if (isLocationInScope(audit, item.locationId) && item.status === 'in_stock') {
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
}
