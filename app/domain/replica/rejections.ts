/** Which refused changes belong together, and how they are queued again. */
import type { Mutation, MutationDraft, RejectedMutation } from './mutations';

/** Identifies the record that `mutation` changes. For an item it is the item's id. */
function getRecordKey(mutation: Mutation): string {
  switch (mutation.type) {
    case 'createItem':
      return mutation.item.id;
    case 'updateItem':
    case 'adjustQuantity':
    case 'deleteItem':
      return mutation.itemId;
    case 'moveItems':
      // The move of a whole tray belongs to none of its items.
      return mutation.itemIds.length === 1 ? mutation.itemIds[0]! : mutation.id;
    case 'createLocation':
      return mutation.locationId;
    case 'recordAuditEntry':
      // A line has the id of its item, but is another record.
      return `${mutation.auditId}/${mutation.lineId}`;
  }
}

/** Returns the refused changes of one item, in the order in which they were refused. */
export function listItemRejections(
  rejections: readonly RejectedMutation[],
  itemId: string,
): RejectedMutation[] {
  return rejections.filter(({ mutation }) => getRecordKey(mutation) === itemId);
}

/** Returns `rejection` and the other refused changes of its record, in order. */
export function listRelatedRejections(
  rejections: readonly RejectedMutation[],
  rejection: RejectedMutation,
): RejectedMutation[] {
  const recordKey = getRecordKey(rejection.mutation);
  return rejections.filter(({ mutation }) => getRecordKey(mutation) === recordKey);
}

/** Returns the mutations of `related` to queue again, with `corrections` in place of `refused`. */
export function replaceRefusedMutation(
  related: readonly RejectedMutation[],
  refused: Mutation,
  corrections: MutationDraft[],
): MutationDraft[] {
  // The corrected change keeps its time, so that history shows it before those that followed it.
  const datedCorrections = corrections.map(draft =>
    draft.type === refused.type ? { ...draft, occurredAt: refused.occurredAt } : draft,
  );
  return related.flatMap(({ mutation }) =>
    mutation.id === refused.id ? datedCorrections : [mutation],
  );
}
