/** What a preview and its result mean, in the owner's words. */
import type { ImportPreview, ImportResult } from '@app/api/generated';
import { formatCount, formatInteger } from '@app/domain/format';

export const OFFLINE_REASON = 'Importing needs a connection.';

const MAX_NAMED_COLUMN_COUNT = 3;

export function getCommitLabel({ newCount, updatedCount }: ImportPreview): string {
  if (newCount > 0) {
    return `Import ${formatCount(newCount + updatedCount, 'item')}`;
  }
  return updatedCount > 0 ? `Update ${formatCount(updatedCount, 'item')}` : 'Nothing to import';
}

/** Returns why the preview cannot be committed, or undefined if it can. */
export function findCommitBlocker(preview: ImportPreview): string | undefined {
  if (preview.decimalQuestion?.answer === null) {
    return 'First answer the question about the numbers.';
  }
  if (preview.newCount + preview.updatedCount > 0) {
    return undefined;
  }
  if (preview.invalidCount > 0) {
    return 'Check the columns and the rows with problems.';
  }
  if (preview.stockDifferenceCount > 0) {
    return 'Only quantities, statuses or locations differ.';
  }
  return preview.unchangedCount > 0
    ? 'Your stock already matches this file.'
    : 'No items were found. Check the columns.';
}

export function describeResult(result: ImportResult): { title: string; message: string } {
  const { createdCount, updatedCount } = result;
  return createdCount > 0
    ? {
        title: `${formatCount(createdCount, 'item')} added`,
        message: 'Print labels for the new pieces, and one scan will find each of them.',
      }
    : {
        title: `${formatCount(updatedCount, 'item')} updated`,
        message: 'Each item’s history shows what changed.',
      };
}

/** `Safe, Window and 3 more`, for the first `names` of a longer list. */
export function joinNames(names: string[], totalCount: number): string {
  const omittedCount = totalCount - names.length;
  return names.join(', ') + (omittedCount > 0 ? ` and ${formatInteger(omittedCount)} more` : '');
}

/** Names the columns whose values would be left out. */
export function describeIgnoredColumns({ columns }: ImportPreview): string | undefined {
  const headers = columns
    .filter(({ field, sampleValues }) => !field && sampleValues.length > 0)
    .map(({ header }) => header);
  return headers.length > 0
    ? `Not imported: ${joinNames(headers.slice(0, MAX_NAMED_COLUMN_COUNT), headers.length)}`
    : undefined;
}
