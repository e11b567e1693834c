import { createSelector } from '@reduxjs/toolkit';

import type { Audit, AuditLine, Item, Member, PickList, Store } from '@app/api/generated';
import { type Buckets, countRecords, getRecord } from '@app/domain/replica/buckets';
import type { StoreData } from '@app/domain/replica/storeData';

import type { RootState } from './store';

export const selectIsDownloaded = (state: RootState): boolean =>
  state.replica.optimisticState !== null;

/** For screens inside the store's navigator, which mounts once the store is downloaded. */
export function selectStoreData(state: RootState): StoreData {
  if (!state.replica.optimisticState) {
    throw new Error('selectStoreData was called before the first download');
  }
  return state.replica.optimisticState;
}

export const selectStore = (state: RootState): Store => selectStoreData(state).store;

export const selectCurrencyNote = (state: RootState): string => selectStore(state).currencyNote;

export const selectMembers = (state: RootState): Member[] => selectStoreData(state).members;

const NO_VALUES: string[] = [];

export const selectPickListValues = (state: RootState, kind: PickList['kind']): string[] =>
  selectStoreData(state).pickLists.find(pickList => pickList.kind === kind)?.values ?? NO_VALUES;

export const selectLocationsById = (state: RootState): StoreData['locations'] =>
  selectStoreData(state).locations;

export const selectLocations = createSelector([selectLocationsById], locationsById =>
  Object.values(locationsById).sort((first, second) => first.sortOrder - second.sortOrder),
);

export const selectLocationName = (state: RootState, locationId: string): string =>
  selectLocationsById(state)[locationId]?.name ?? 'Deleted location';

export const selectItems = (state: RootState): Buckets<Item> => selectStoreData(state).items;

export const selectItem = (state: RootState, itemId: string): Item | undefined =>
  getRecord(selectItems(state), itemId);

export const selectItemCount = createSelector([selectItems], countRecords);

/** Newest first. */
export const selectAudits = createSelector(
  [(state: RootState) => selectStoreData(state).audits],
  auditsById =>
    Object.values(auditsById).sort(
      (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
    ),
);

export const selectAudit = (state: RootState, auditId: string): Audit | undefined =>
  selectStoreData(state).audits[auditId];

export const selectOpenAudit = (state: RootState): Audit | undefined =>
  selectAudits(state).find(audit => audit.status === 'open');

/** Undefined for an audit older than the latest closed one, whose lines are fetched on demand. */
export const selectAuditLines = (
  state: RootState,
  auditId: string,
): Buckets<AuditLine> | undefined => selectStoreData(state).auditLines[auditId];

export const selectIsOffline = ({ syncStatus }: RootState): boolean =>
  !syncStatus.isDeviceConnected || !syncStatus.isServerReachable;

const countRejectedPhotos = ({ replica }: RootState): number =>
  replica.photoQueue.filter(photo => photo.rejectionMessage).length;

export const selectWaitingCount = (state: RootState): number =>
  state.replica.mutationQueue.length + state.replica.photoQueue.length - countRejectedPhotos(state);

export const selectRejectedCount = (state: RootState): number =>
  state.replica.rejectedMutations.length + countRejectedPhotos(state);
