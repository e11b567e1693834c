import { hasErrorCode } from '@app/api/errors';
import * as api from '@app/api/generated';

import type { SyncContext } from './SyncContext';

/**
 * Returns the ids of the mutations that the server has applied. It will never apply the others.
 * An error status does not prove that: an earlier attempt may have succeeded, or be in transit.
 */
export async function cancelMutations(
  { client, storeId }: SyncContext,
  body: api.CancellationRequest,
): Promise<string[]> {
  try {
    const response = await api.cancelMutations({ client, path: { store_id: storeId }, body });
    return response.data.appliedIds;
  } catch (error) {
    // A discarded audit has no entries.
    if (body.auditId && hasErrorCode(error, 'not_found')) {
      return [];
    }
    throw error;
  }
}
