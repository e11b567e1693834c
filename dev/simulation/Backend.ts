import { type ApiClient, createApiClient } from '@app/api/client';
import * as api from '@app/api/generated';
import { applyChangePages, type StoreData } from '@app/domain/replica/storeData';

import logins from '../logins.json';
import { buildItem } from '../testing/factories';
import { PHONE_COUNT } from './scenario';

const INITIAL_QUANTITIES = [1, 2, 5];

interface Account {
  authentication: api.Authentication;
  client: ApiClient;
}

export interface ServerRecords {
  /** What a new phone would download. */
  data: StoreData;
  /** Oldest first. */
  events: api.ItemEvent[];
  /** Of every audit. */
  entries: api.LineEntry[];
}

/** Reaches the real server without faults. Scenarios share its accounts, since bcrypt is slow. */
export class Backend {
  private store: api.Store | null = null;

  private constructor(
    readonly url: string,
    private readonly owner: Account,
    private readonly staff: Account[],
  ) {}

  static async createAccounts(serverUrl: string): Promise<Backend> {
    const [owner, ...staff] = await Promise.all(
      Array.from({ length: PHONE_COUNT }, async (_, index) => {
        const body = { email: `user${index}@example.com`, password: logins.password };
        // The server may still be starting, so only Jest's timeout applies.
        const { data } = await api.signUp({
          client: createApiClient({ serverUrl }),
          body,
          timeout: 0,
        });
        const client = createApiClient({ serverUrl, getToken: () => data.token });
        return { authentication: data, client };
      }),
    );
    return new Backend(serverUrl, owner!, staff);
  }

  /** Replaces the store by one with a few items and an open audit. The first member is the owner. */
  async resetStore(): Promise<{ members: api.Authentication[]; items: api.Item[] }> {
    await this.deleteStore();
    const { client } = this.owner;
    this.store = (await api.createStore({ client, body: { name: 'Simulation' } })).data;
    const { id: storeId, inviteCode } = this.store;
    for (const account of this.staff) {
      await api.joinStore({ client: account.client, body: { inviteCode: inviteCode! } });
    }

    const options = this.getStoreOptions();
    const location = (await api.createLocation({ ...options, body: { name: 'Safe' } })).data;
    await api.createLocation({ ...options, body: { name: 'Showcase' } });
    const items = [];
    for (const [index, quantity] of INITIAL_QUANTITIES.entries()) {
      const body = buildItem({ locationId: location.id, barcodeId: `B${index}`, quantity });
      items.push((await api.createItem({ ...options, body })).data);
    }
    await api.startAudit({ client, body: { storeId, name: 'Audit' } });

    const members = [this.owner, ...this.staff].map(({ authentication: { token, user } }) => ({
      token,
      user: { ...user, storeId },
    }));
    return { members, items };
  }

  async fetchRecords(): Promise<ServerRecords> {
    const options = this.getStoreOptions();
    const page = (await api.listChanges(options)).data;
    const events = (await api.listStoreEvents(options)).data.results.reverse();
    const entries = [];
    for (const audit of page.audits) {
      const lines = (await api.listAuditLines({ ...options, path: { audit_id: audit.id } })).data;
      entries.push(...lines.results.flatMap(line => line.entries));
    }
    return { data: applyChangePages(null, [page]), events, entries };
  }

  private getStoreOptions() {
    return { client: this.owner.client, path: { store_id: this.store!.id } };
  }

  private async deleteStore(): Promise<void> {
    if (!this.store) {
      return;
    }
    const { client, path } = this.getStoreOptions();
    for (const { authentication } of this.staff) {
      await api.removeMember({ client, path: { ...path, user_id: authentication.user.id } });
    }
    await api.deleteStore({ client, path, query: { name: this.store.name } });
  }
}
