import { v4 as uuidv4 } from 'uuid';

import type * as api from '@app/api/generated';
import { createLocationNameSchema } from '@app/domain/locations';
import type { Author } from '@app/domain/replica/applyMutations';
import { listRecords } from '@app/domain/replica/buckets';

import { FakeApiError, requireFound } from './errors';
import type { FakeStore } from './FakeStore';

/** A store's locations, as `user` changes them. */
export class FakeLocations {
  constructor(
    private readonly store: FakeStore,
    private readonly user: Author,
  ) {}

  createLocation({ id, name }: api.LocationCreate): api.Location {
    const locationId = id ?? uuidv4();
    if (!this.store.data.locations[locationId]) {
      this.requireUniqueLocationName(locationId, name);
      this.store.applyMutation(this.user, { type: 'createLocation', locationId, name });
    }
    return this.store.data.locations[locationId]!;
  }

  renameLocation(locationId: string, name: string): api.Location {
    const { locations } = this.store.data;
    const location = { ...requireFound(locations[locationId], 'location'), name };
    this.requireUniqueLocationName(locationId, name);
    this.store.changeData({ locations: { ...locations, [locationId]: location } });
    return location;
  }

  deleteLocation(locationId: string): void {
    const { [locationId]: location, ...locations } = this.store.data.locations;
    const { name } = requireFound(location, 'location');
    if (listRecords(this.store.data.items).some(item => item.locationId === locationId)) {
      throw new FakeApiError(409, 'location_in_use', `Move the items out of ${name} first.`);
    }
    this.store.changeData({ locations });
  }

  private requireUniqueLocationName(locationId: string, name: string): void {
    const otherLocations = Object.values(this.store.data.locations).filter(
      ({ id }) => id !== locationId,
    );
    const issue = createLocationNameSchema(otherLocations).safeParse(name).error?.issues[0];
    if (issue) {
      throw issue.code === 'custom'
        ? new FakeApiError(409, 'duplicate_value', issue.message, 'name')
        : new FakeApiError(422, 'validation_failed', issue.message, 'name');
    }
  }
}
