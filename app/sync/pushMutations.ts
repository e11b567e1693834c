import type { ApiClient } from '@app/api/client';
import * as api from '@app/api/generated';
import type { AuditEntryMutation, Mutation, RejectedMutation } from '@app/domain/replica/mutations';

const MAX_ENTRIES_PER_REQUEST = 500;

/** The mutations that one request carries. */
export type MutationBatch = [Exclude<Mutation, AuditEntryMutation>] | AuditEntryBatch;
type AuditEntryBatch = [AuditEntryMutation, ...AuditEntryMutation[]];

function isAuditEntryBatch(batch: MutationBatch | undefined): batch is AuditEntryBatch {
  return batch?.[0].type === 'recordAuditEntry';
}

/** Keeps the order, and puts consecutive entries of one audit in one batch. */
export function groupIntoBatches(mutations: Mutation[]): MutationBatch[] {
  const batches: MutationBatch[] = [];
  for (const mutation of mutations) {
    const lastBatch = batches.at(-1);
    if (mutation.type !== 'recordAuditEntry') {
      batches.push([mutation]);
    } else if (
      isAuditEntryBatch(lastBatch) &&
      lastBatch[0].auditId === mutation.auditId &&
      lastBatch.length < MAX_ENTRIES_PER_REQUEST
    ) {
      lastBatch.push(mutation);
    } else {
      batches.push([mutation]);
    }
  }
  return batches;
}

function toApiEntry(mutation: AuditEntryMutation): api.EntryBatch['scans'][number] {
  const { id, occurredAt, lineId, entry } = mutation;
  // The server resolves the line of a scan or an undo itself.
  return entry.kind === 'scan' || entry.kind === 'undo'
    ? { ...entry, id, occurredAt }
    : { ...entry, id, occurredAt, lineId };
}

// No Idempotency-Key: a retried batch may have grown, so the server ignores known entry ids.
async function pushAuditEntries(
  client: ApiClient,
  batch: AuditEntryBatch,
): Promise<RejectedMutation[]> {
  const response = await api.recordAuditEntries({
    client,
    path: { audit_id: batch[0].auditId },
    body: { scans: batch.map(toApiEntry) },
  });
  const { rejectedEntries } = response.data;
  const messagesById = new Map(rejectedEntries.map(({ id, message }) => [id, message]));
  return batch.flatMap(mutation => {
    const message = messagesById.get(mutation.id);
    return message ? [{ mutation, message }] : [];
  });
}

function pushMutation(
  client: ApiClient,
  storeId: string,
  mutation: Exclude<Mutation, AuditEntryMutation>,
): Promise<{ status: number; data: unknown }> {
  const { occurredAt } = mutation;
  const options = {
    client,
    headers: { 'Idempotency-Key': mutation.id },
    path: { store_id: storeId },
  };
  const getItemOptions = (itemId: string) => ({
    ...options,
    path: { ...options.path, item_id: itemId },
  });

  switch (mutation.type) {
    case 'createLocation':
      return api.createLocation({
        ...options,
        body: { id: mutation.locationId, name: mutation.name },
      });
    case 'createItem': {
      const { item, reason } = mutation;
      return api.createItem({ ...options, body: { ...item, reason, occurredAt } });
    }
    case 'updateItem': {
      const { itemId, changes, baseValues, reason } = mutation;
      const body = { changes, baseValues, reason, occurredAt };
      return api.updateItem({ ...getItemOptions(itemId), body });
    }
    case 'adjustQuantity': {
      const { itemId, delta, reason, status } = mutation;
      const body = { delta, reason, status, occurredAt };
      return api.adjustQuantity({ ...getItemOptions(itemId), body });
    }
    case 'moveItems': {
      const { itemIds, locationId } = mutation;
      return api.moveItems({ ...options, body: { itemIds, locationId, occurredAt } });
    }
    case 'deleteItem':
      return api.deleteItem(getItemOptions(mutation.itemId));
  }
}

/** Sends one request, and returns the entries that the server refused individually. */
export async function pushBatch(
  client: ApiClient,
  storeId: string,
  batch: MutationBatch,
): Promise<RejectedMutation[]> {
  if (isAuditEntryBatch(batch)) {
    return pushAuditEntries(client, batch);
  }
  await pushMutation(client, storeId, batch[0]);
  return [];
}
