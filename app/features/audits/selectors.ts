import { createSelector } from '@reduxjs/toolkit';

import { listRecords } from '@app/domain/replica/buckets';
import {
  selectIsOffline,
  selectItemCount,
  selectItems,
  selectOpenAudit,
} from '@app/redux/selectors';
import type { RootState } from '@app/redux/store';

/** Why no audit can start now, in the user's words. */
export function selectStartBlockedReason(state: RootState): string | undefined {
  if (selectOpenAudit(state)) {
    return 'Close the open audit before starting another.';
  }
  if (selectItemCount(state) === 0) {
    return 'Add an item to your stock before starting an audit.';
  }
  return selectIsOffline(state) ? 'Starting an audit needs a connection.' : undefined;
}

/** By location id, how many lines an audit would expect. */
export const selectInStockCounts = createSelector([selectItems], items => {
  const counts = new Map<string, number>();
  for (const { status, locationId } of listRecords(items)) {
    if (status === 'in_stock') {
      counts.set(locationId, (counts.get(locationId) ?? 0) + 1);
    }
  }
  return counts;
});
