import { v5 as uuidv5 } from 'uuid';

import { type ApiClient, createApiClient } from '@app/api/client';
import {
  type Authentication,
  changePassword,
  deleteAccount,
  type PasswordChange,
  refreshToken,
  type User,
} from '@app/api/generated';
import type { Device } from '@app/device/types';
import { createSerialQueue } from '@app/domain/serialTask';
import { openPersistentStore } from '@app/redux/store';

import {
  type Credentials,
  deleteCredentials,
  readStoredSession,
  replaceCredentials,
  writeCredentials,
  writeServerUrl,
} from './storedSession';
import { Workspace } from './Workspace';

const TOKEN_RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

export type SessionState =
  | { phase: 'opening' }
  | { phase: 'storageFailed' }
  | { phase: 'signedOut'; wasTokenRefused: boolean }
  | { phase: 'withoutStore'; wasMember: boolean }
  | { phase: 'inStore'; workspace: Workspace };

/** One sign-in. Its client keeps its own token, so a late request never carries another user's. */
interface Account {
  credentials: Credentials;
  client: ApiClient;
  /** True while this phone's own request revokes its token, when a 401 is expected. */
  isRevokingToken: boolean;
}

/** Who is signed in, on which server, and the workspace of that user's store. */
export class Session {
  private state: SessionState = { phase: 'opening' };
  private account: Account | null = null;
  private readonly enqueueTransition = createSerialQueue();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly device: Device,
    public serverUrl: string,
  ) {}

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getUser(): User | undefined {
    return this.account?.credentials.user;
  }

  /** Returns the signed-in user's client, or an anonymous one. */
  getClient(): ApiClient {
    return this.account?.client ?? createApiClient({ serverUrl: this.serverUrl });
  }

  /** Continues as the user of the last launch. Needs no network. */
  async restoreSession(): Promise<void> {
    await this.changeState(async workspace => {
      await workspace?.context.stopSaving();
      const { serverUrl, credentials } = await readStoredSession(this.device);
      this.serverUrl = serverUrl ?? this.serverUrl;
      this.account = credentials && this.createAccount(credentials);
      return this.account
        ? this.openAccount(this.account)
        : { phase: 'signedOut', wasTokenRefused: false };
    });
  }

  /** Call only while signed out. */
  async changeServerUrl(serverUrl: string): Promise<void> {
    await writeServerUrl(this.device, serverUrl);
    this.serverUrl = serverUrl;
    this.setState({ phase: 'signedOut', wasTokenRefused: false });
  }

  async signIn({ token, user }: Authentication): Promise<void> {
    await replaceCredentials(this.device, { user, token, tokenReceivedAt: Date.now() });
    await this.restoreSession();
  }

  /** Call after the user has created or joined a store. */
  async enterStore(storeId: string): Promise<void> {
    await this.updateCredentials(({ user }) => ({ user: { ...user, storeId } }));
    await this.restoreSession();
  }

  changePassword(body: PasswordChange): Promise<void> {
    return this.revokeToken(async client => {
      const { data } = await changePassword({ client, body });
      await this.replaceToken(data.token);
    });
  }

  /** Sends what is queued first, since nobody can send it afterwards. */
  async deleteAccount(password: string): Promise<void> {
    await this.getWorkspace()?.syncNow();
    await this.revokeToken(async client => {
      await deleteAccount({ client, body: { password } });
      await this.leaveStore();
      await this.signOut();
    });
  }

  /** Queued changes stay on the phone, and are sent when the same user signs in again. */
  async signOut({ wasTokenRefused = false } = {}): Promise<void> {
    this.account = null;
    await this.changeState(async workspace => {
      // In this order, an interrupted sign-out never leaves a cache that nobody will erase.
      await workspace?.eraseCache();
      await deleteCredentials(this.device);
      return { phase: 'signedOut', wasTokenRefused };
    });
  }

  /** Erases the store's data from the phone, once the user is no longer its member. */
  async leaveStore(): Promise<void> {
    if (!this.account || this.state.phase !== 'inStore') {
      return;
    }
    const user = { ...this.account.credentials.user, storeId: null };
    await this.changeState(async workspace => {
      await workspace?.eraseAllData();
      // If this write fails, the next launch gets `not_a_member` again.
      await this.updateCredentials(() => ({ user })).catch(() => undefined);
      return { phase: 'withoutStore', wasMember: true };
    });
  }

  /** Stops all background work. */
  stopSession(): void {
    const workspace = this.getWorkspace();
    workspace?.stopSyncing();
    workspace?.context.stopSaving();
  }

  private getWorkspace(): Workspace | null {
    return this.state.phase === 'inStore' ? this.state.workspace : null;
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }

  /** Closes the current workspace, then enters the state that `transition` returns. Serial. */
  private changeState(
    transition: (closedWorkspace: Workspace | null) => Promise<SessionState>,
  ): Promise<void> {
    return this.enqueueTransition(async () => {
      const workspace = this.getWorkspace();
      workspace?.stopSyncing();
      this.setState({ phase: 'opening' });
      this.setState(await transition(workspace).catch(() => ({ phase: 'storageFailed' }) as const));
      this.getWorkspace()?.startSyncing();
    });
  }

  private createAccount(credentials: Credentials): Account {
    const client = createApiClient({
      serverUrl: this.serverUrl,
      getToken: () => account.credentials.token,
      onUnauthorized: () => {
        if (account === this.account && !account.isRevokingToken) {
          this.signOut({ wasTokenRefused: true });
        }
      },
    });
    const account: Account = { credentials, client, isRevokingToken: false };
    return account;
  }

  private async updateCredentials(
    getChanges: (credentials: Credentials) => Partial<Credentials>,
  ): Promise<void> {
    const { account } = this;
    if (account) {
      account.credentials = { ...account.credentials, ...getChanges(account.credentials) };
      await writeCredentials(this.device, account.credentials);
    }
  }

  private replaceToken(token: string): Promise<void> {
    return this.updateCredentials(() => ({ token, tokenReceivedAt: Date.now() }));
  }

  private async revokeToken(sendRequest: (client: ApiClient) => Promise<void>): Promise<void> {
    const { account } = this;
    if (account) {
      account.isRevokingToken = true;
      await sendRequest(account.client).finally(() => (account.isRevokingToken = false));
    }
  }

  private async openAccount(account: Account): Promise<SessionState> {
    const { device, serverUrl } = this;
    const { user } = account.credentials;
    if (!user.storeId) {
      return { phase: 'withoutStore', wasMember: false };
    }

    const storageKey = uuidv5(`${serverUrl}/stores/${user.storeId}/members/${user.id}`, uuidv5.URL);
    const context = {
      ...(await openPersistentStore(device.storage, `${storageKey}/replica`, user)),
      device,
      serverUrl,
      storageKey,
      storeId: user.storeId,
      client: account.client,
      getToken: () => account.credentials.token,
    };
    const workspace: Workspace = new Workspace(context, user, {
      onSynced: () => this.renewTokenIfDue(account),
      onMembershipEnded: () => workspace === this.getWorkspace() && this.leaveStore(),
    });
    return { phase: 'inStore', workspace };
  }

  private async renewTokenIfDue(account: Account): Promise<void> {
    const { token, tokenReceivedAt } = account.credentials;
    if (Math.abs(Date.now() - tokenReceivedAt) < TOKEN_RENEWAL_INTERVAL_MS) {
      return;
    }
    try {
      const { data } = await refreshToken({ client: account.client });
      // A password change in the meantime has revoked the renewed token too.
      if (account === this.account && account.credentials.token === token) {
        await this.replaceToken(data.token);
      }
    } catch {
      // The old token is valid for weeks yet, and the next sync tries again.
    }
  }
}
