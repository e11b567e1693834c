import type { Item, Member } from '@app/api/generated';
import { writeCredentials } from '@app/sync/storedSession';

import { FakeApi } from '../fake-api/FakeApi';
import type { FakeMember } from '../fake-api/FakeMember';
import logins from '../logins.json';
import { buildItem } from './factories';
import { FakeDevice } from './FakeDevice';

const runningApis: FakeApi[] = [];

afterEach(() => runningApis.splice(0).forEach(api => api.stop()));

/** A store on a fake API, with an owner, a staff member and the location "Showcase A". */
export class TestStore {
  /** Changes made through `owner` or `staff` reach the app as if from another phone. */
  readonly owner: FakeMember;
  readonly staff: FakeMember;
  readonly locationId: string;

  constructor(
    readonly api: FakeApi,
    readonly serverUrl: string,
  ) {
    const { accounts } = api;
    const signUp = (email: string) => accounts.signUp({ email, password: logins.password });
    this.owner = accounts.createStore(signUp(logins.ownerEmail), {
      name: 'Test Jewellers',
      currencyNote: 'EUR',
    });
    this.staff = accounts.joinStore(
      signUp(logins.staffEmail),
      this.owner.store.data.store.inviteCode!,
    );
    this.locationId = this.owner.locations.createLocation({ name: 'Showcase A' }).id;
  }

  createItem(fields: Partial<Item> = {}): Item {
    const item = buildItem({ locationId: this.locationId, ...fields });
    return this.owner.items.createItem({ ...item, occurredAt: fields.createdAt });
  }

  /** Returns a phone on which the member with `role` is signed in, or nobody if it is null. */
  async createDevice(role: Member['role'] | null = 'owner'): Promise<FakeDevice> {
    const { accounts } = this.api;
    const device = new FakeDevice((_url, handlers) => this.api.openSocket(handlers));
    if (role) {
      const authentication = accounts.getAuthentication(accounts.users.get(this[role].user.email)!);
      await writeCredentials(device, { ...authentication, tokenReceivedAt: Date.now() });
    }
    return device;
  }
}

export async function createTestStore(): Promise<TestStore> {
  const api = new FakeApi();
  runningApis.push(api);
  return new TestStore(api, await api.start());
}
