/** Remembers the server's address and the signed-in user between launches. */
import type { User } from '@app/api/generated';
import type { Device } from '@app/device/types';

const SERVER_URL_KEY = 'serverUrl';
const ACCOUNT_KEY = 'account';

export interface Credentials {
  user: User;
  token: string;
  /** When the phone received `token`, in milliseconds by its own clock. */
  tokenReceivedAt: number;
}

export interface StoredSession {
  /** Null unless the user has changed the build's default. */
  serverUrl: string | null;
  credentials: Credentials | null;
}

export async function readStoredSession(device: Device): Promise<StoredSession> {
  const values = await device.storage.getMany([SERVER_URL_KEY, ACCOUNT_KEY]);
  const account = values[ACCOUNT_KEY];
  // The Keychain outlives an uninstall, so a token without an account is ignored.
  const token = account && (await device.tokenStorage.readToken());
  return {
    serverUrl: values[SERVER_URL_KEY] ?? null,
    credentials: token ? { ...JSON.parse(account), token } : null,
  };
}

export function writeServerUrl(device: Device, serverUrl: string): Promise<void> {
  return device.storage.setMany({ [SERVER_URL_KEY]: serverUrl });
}

export async function writeCredentials(device: Device, credentials: Credentials): Promise<void> {
  const { token, ...account } = credentials;
  await device.tokenStorage.writeToken(token);
  await device.storage.setMany({ [ACCOUNT_KEY]: JSON.stringify(account) });
}

/** Like `writeCredentials`, but an interruption never pairs the token with another user's account. */
export async function replaceCredentials(device: Device, credentials: Credentials): Promise<void> {
  await device.storage.removeMany([ACCOUNT_KEY]);
  await writeCredentials(device, credentials);
}

/** Either deletion signs the user out. On a full phone, SQLite may refuse even a deletion. */
export async function deleteCredentials(device: Device): Promise<void> {
  const results = await Promise.allSettled([
    device.tokenStorage.deleteToken(),
    device.storage.removeMany([ACCOUNT_KEY]),
  ]);
  if (results.every(({ status }) => status === 'rejected')) {
    throw new Error(`Neither the token nor the key ${ACCOUNT_KEY} could be deleted`);
  }
}
