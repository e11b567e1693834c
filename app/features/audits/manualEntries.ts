/** The entries that a user makes by hand. */
import { z } from 'zod';

import type { AuditLine } from '@app/api/generated';
import { undoEntry } from '@app/domain/audits/counting';
import { formatInteger } from '@app/domain/format';
import { MAX_QUANTITY } from '@app/domain/items/quantity';
import type { AuditEntryDraft } from '@app/domain/replica/mutations';

export interface ManualEntry {
  entry: AuditEntryDraft;
  /** What the entry did, in the user's words. */
  outcome: string;
  /** What Undo records, if it is not an undo of `entry`. Null if it cannot be undone. */
  inverse?: AuditEntryDraft | null;
}

const QUANTITY_MESSAGE = `Enter a whole number from 0 to ${formatInteger(MAX_QUANTITY)}`;

export const typedQuantitySchema = z
  .string()
  .trim()
  .regex(/^\d+$/, QUANTITY_MESSAGE)
  .transform(Number)
  .refine(quantity => quantity <= MAX_QUANTITY, QUANTITY_MESSAGE);

export const INCREMENT: ManualEntry = { entry: { kind: 'increment' }, outcome: 'Counted 1 more' };

export const REMOVAL: ManualEntry = {
  entry: { kind: 'count', quantity: 0 },
  outcome: 'Removed from the audit',
};

export function createCount(quantity: number): ManualEntry {
  return { entry: { kind: 'count', quantity }, outcome: `Count set to ${formatInteger(quantity)}` };
}

export function createUndo(entryId: string): ManualEntry {
  return { entry: { kind: 'undo', entryId }, outcome: 'Undone', inverse: null };
}

/** Ticks or unticks a single piece. */
export function createToggle(line: AuditLine): ManualEntry {
  const lastEntry = line.entries.at(-1);
  if (line.countedQty === 0 || !lastEntry) {
    return { ...INCREMENT, outcome: 'Ticked as found' };
  }
  const outcome = 'Marked as not found';
  // A count of 0 would also cancel an earlier scan that another phone has not sent yet.
  return lastEntry.kind === 'increment' && undoEntry(line, lastEntry.id, false).countedQty === 0
    ? { ...createUndo(lastEntry.id), outcome, inverse: INCREMENT.entry }
    : { ...createCount(0), outcome };
}
