import type { Author } from '@app/domain/replica/applyMutations';

import { FakeAudits } from './FakeAudits';
import { FakeItems } from './FakeItems';
import { FakeLocations } from './FakeLocations';
import type { FakeStore } from './FakeStore';

/** One user's access to a store. Routes call this, and tests call it to arrange data. */
export class FakeMember {
  readonly locations: FakeLocations;
  readonly items: FakeItems;
  readonly audits: FakeAudits;

  constructor(
    readonly store: FakeStore,
    readonly user: Author,
  ) {
    this.locations = new FakeLocations(store, user);
    this.items = new FakeItems(store, user);
    this.audits = new FakeAudits(store, user);
  }
}
