import { createSelector } from '@reduxjs/toolkit';

import type { ListGroup } from '@app/components/GroupedList';
import type { RejectedMutation } from '@app/domain/replica/mutations';
import type { QueuedPhoto } from '@app/redux/photoQueueSlice';
import { selectStoreData } from '@app/redux/selectors';
import type { RootState } from '@app/redux/store';

import {
  type ChangeDescription,
  describeMutation,
  describePhoto,
  groupByAudit,
} from './changeDescriptions';

export type RefusedChange = { description: ChangeDescription; message: string } & (
  | { type: 'refusedMutations'; rejections: [RejectedMutation, ...RejectedMutation[]] }
  | { type: 'refusedPhoto'; photo: QueuedPhoto }
);
export type Change = { key: string } & (
  RefusedChange | { type: 'waiting'; description: ChangeDescription }
);

/** The refused changes and then the waiting ones, each under its label. */
export const selectChangeGroups = createSelector(
  [selectStoreData, (state: RootState) => state.replica],
  (data, { mutationQueue, rejectedMutations, photoQueue }): ListGroup<Change>[] => {
    const refused = groupByAudit(rejectedMutations, ({ mutation }) => mutation).map(
      (rejections): Change => {
        const { mutation, message } = rejections[0];
        const description = describeMutation(data, mutation, rejections.length);
        return { type: 'refusedMutations', key: mutation.id, description, message, rejections };
      },
    );
    const waiting = groupByAudit(mutationQueue, mutation => mutation).map((mutations): Change => {
      const description = describeMutation(data, mutations[0], mutations.length);
      return { type: 'waiting', key: mutations[0].id, description };
    });

    for (const photo of photoQueue) {
      const change = { key: photo.id, description: describePhoto(data, photo) };
      if (photo.rejectionMessage) {
        refused.push({ ...change, type: 'refusedPhoto', message: photo.rejectionMessage, photo });
      } else {
        waiting.push({ ...change, type: 'waiting' });
      }
    }
    return [
      { key: 'refused', label: 'Refused', rows: refused },
      { key: 'waiting', label: 'Waiting', rows: waiting },
    ].filter(group => group.rows.length > 0);
  },
);
