/** The app's session without its screens, for tests of sync. */
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import axios, { type AxiosAdapter, AxiosError, type AxiosResponse } from 'axios';

import type { Item, Member } from '@app/api/generated';
import type { MutationDraft } from '@app/domain/replica/mutations';
import type { ReplicaState } from '@app/redux/replicaSlice';
import { selectItem } from '@app/redux/selectors';
import { Session, type SessionState } from '@app/sync/Session';
import type { Workspace } from '@app/sync/Workspace';

import type { FakeDevice } from './FakeDevice';
import type { TestStore } from './TestStore';

const WAIT_TIMEOUT_MS = 20_000;

/** Handles one request. `sendRequest` passes it to the server. */
type Fault = (sendRequest: () => Promise<AxiosResponse>) => Promise<Partial<AxiosResponse>>;

const runningSessions: Session[] = [];

afterEach(() => runningSessions.splice(0).forEach(session => session.stopSession()));

export async function waitUntil(isDone: () => unknown): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!isDone()) {
    if (Date.now() > deadline) {
      throw new Error(`Still false after ${WAIT_TIMEOUT_MS} ms: ${isDone}`);
    }
    await yieldToEventLoop();
  }
}

export const loseResponse: Fault = async sendRequest => {
  await sendRequest();
  throw new AxiosError('Simulated timeout');
};

export function failWithStatus(status: number, data: unknown = ''): Fault {
  return () => Promise.reject({ response: { status, data } });
}

export function buildSale({ id }: Pick<Item, 'id'>, quantity = 1): MutationDraft {
  return { type: 'adjustQuantity', itemId: id, delta: -quantity, reason: 'Sold' };
}

export class TestPhone {
  session!: Session;

  constructor(
    private readonly store: TestStore,
    readonly device: FakeDevice,
  ) {}

  get workspace(): Workspace {
    const state = this.session.getState();
    if (state.phase !== 'inStore') {
      throw new Error(`The session's phase is ${state.phase}, not inStore`);
    }
    return state.workspace;
  }

  get replica(): ReplicaState {
    return this.workspace.store.getState().replica;
  }

  getItem({ id }: Pick<Item, 'id'>): Item | undefined {
    return selectItem(this.workspace.store.getState(), id);
  }

  /** Ends the running app, if any, and starts it again on the same storage. */
  async launchApp(): Promise<void> {
    this.session?.stopSession();
    this.session = new Session(this.device, this.store.serverUrl);
    runningSessions.push(this.session);
    await this.session.restoreSession();
  }

  async signIn(role: Member['role']): Promise<void> {
    const { accounts } = this.store.api;
    const user = accounts.users.get(this.store[role].user.email)!;
    await this.session.signIn(accounts.getAuthentication(user));
  }

  async queueOffline(...drafts: MutationDraft[]): Promise<void> {
    this.device.setConnected(false);
    // Waits for a running cycle, which might otherwise meet a fault that is meant for `drafts`.
    await this.workspace.syncNow().catch(() => undefined);
    await this.workspace.queueMutations(drafts);
  }

  /** Reconnects, and retries without the backoff until a cycle succeeds. */
  async syncOnline(): Promise<void> {
    const { workspace } = this;
    this.device.setConnected(true);
    let attempt = workspace.syncNow();
    for (let retryCount = 0; retryCount < 10; retryCount += 1) {
      attempt = attempt.catch(() => workspace.syncNow());
    }
    await attempt;
  }

  /** Applies one fault to each of the next requests whose URL matches `urlPattern`. */
  injectFaults(urlPattern: RegExp, ...faults: Fault[]): void {
    const { client } = this.workspace;
    const nextAdapter = axios.getAdapter(client.getConfig().adapter ?? axios.defaults.adapter);
    const adapter: AxiosAdapter = async config => {
      const fault = urlPattern.test(config.url!) && faults.shift();
      const sendRequest = () => nextAdapter(config);
      return fault ? ((await fault(sendRequest)) as AxiosResponse) : sendRequest();
    };
    client.setConfig({ adapter });
  }

  waitForPhase(phase: SessionState['phase']): Promise<void> {
    return waitUntil(() => this.session.getState().phase === phase);
  }
}

/** Returns a phone on which the member with `role` has downloaded `store`. */
export async function startPhone(
  store: TestStore,
  role: Member['role'] = 'owner',
): Promise<TestPhone> {
  const phone = new TestPhone(store, await store.createDevice(role));
  await phone.launchApp();
  await phone.workspace.syncNow();
  return phone;
}
