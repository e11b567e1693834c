import { v4 as uuidv4, v5 as uuidv5 } from 'uuid';
import { z } from 'zod';

import type { Location } from '@app/api/generated';

const MAX_NAME_LENGTH = 40;

export function createLocationNameSchema(otherLocations: readonly Location[]): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`)
    .refine(
      name => otherLocations.every(location => location.name.toLowerCase() !== name.toLowerCase()),
      'A location with this name already exists',
    );
}

/** Two offline phones that add the same name get the same id, and so one location. */
export function deriveLocationId(
  storeId: string,
  name: string,
  locations: readonly Location[],
): string {
  const id = uuidv5(name.trim().toLowerCase(), storeId);
  // A renamed location keeps the id of its first name.
  return locations.some(location => location.id === id) ? uuidv4() : id;
}
