/** Records for tests. Each takes the fields that matter to the test. */
import { v4 as uuidv4 } from 'uuid';

import type { Audit, AuditLine, Item, LineEntry } from '@app/api/generated';
import { createUnexpectedLine } from '@app/domain/audits/auditLines';
import { countLines } from '@app/domain/audits/counting';

export const STORE_ID = '00000000-0000-4000-8000-000000000001';
export const USER_ID = '00000000-0000-4000-8000-000000000002';
export const LOCATION_ID = '00000000-0000-4000-8000-000000000003';
export const AUDIT_ID = '00000000-0000-4000-8000-000000000004';

const TIMESTAMP = '2027-01-09T09:00:00.000Z';

let itemNumber = 0;

export function buildItem(fields: Partial<Item> = {}): Item {
  itemNumber += 1;
  return {
    id: uuidv4(),
    storeId: STORE_ID,
    productCode: `CODE-${itemNumber}`,
    productNo: `NO-${itemNumber}`,
    name: 'Signet ring',
    category: '',
    rfidTagId: null,
    barcodeId: `BARCODE-${itemNumber}`,
    metalType: 'Gold',
    karat: 18,
    colour: '',
    grossWeightG: null,
    netWeightG: null,
    stoneDetails: '',
    size: '',
    price: null,
    certificateNo: '',
    locationId: LOCATION_ID,
    quantity: 1,
    photoUrl: null,
    notes: '',
    status: 'in_stock',
    createdBy: USER_ID,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildAudit(fields: Partial<Audit> = {}): Audit {
  return {
    id: AUDIT_ID,
    storeId: STORE_ID,
    name: 'Audit',
    scopeLocationIds: [],
    status: 'open',
    startedBy: USER_ID,
    startedByEmail: 'owner@example.com',
    startedAt: TIMESTAMP,
    closedBy: null,
    closedByEmail: null,
    closedAt: null,
    appliedAt: null,
    ...countLines([]),
    ...fields,
  };
}

/** By default, a single piece that is expected and not yet counted. */
export function buildLine(fields: Partial<AuditLine> = {}): AuditLine {
  const item = buildItem();
  const line = createUnexpectedLine(buildAudit(), item.id, item, 'Showcase A');
  return {
    ...line,
    isExpected: true,
    expectedQty: 1,
    isLot: (fields.expectedQty ?? 1) > 1,
    ...fields,
  };
}

export function buildEntry(fields: Partial<LineEntry> = {}): LineEntry {
  return {
    id: uuidv4(),
    kind: 'scan',
    quantity: null,
    locationId: null,
    userId: USER_ID,
    userEmail: 'owner@example.com',
    occurredAt: TIMESTAMP,
    isLate: false,
    ...fields,
  };
}
