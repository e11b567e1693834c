import type { Audit } from '@app/api/generated';

/** An empty `scopeLocationIds` means all locations. */
export function isLocationInScope({ scopeLocationIds }: Audit, locationId: string): boolean {
  return scopeLocationIds.length === 0 || scopeLocationIds.includes(locationId);
}
