import type { AxiosError, AxiosResponse } from 'axios';

import { ApiError } from './errors';
import type { ErrorResponse } from './generated';
import { type Client, createClient } from './generated/client';

export type ApiClient = Client;

const REQUEST_TIMEOUT_MS = 15_000;
/** For uploads, imports and exports. */
export const TRANSFER_TIMEOUT_MS = 120_000;

interface ApiClientOptions {
  serverUrl: string;
  getToken?: () => string;
  /** Called when the server refuses the current token. */
  onUnauthorized?: () => void;
}

export function createAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** Treats a page with status 200 from a captive portal or a proxy as no response. */
function requireJson(response: AxiosResponse): AxiosResponse {
  if (typeof response.data !== 'object' && response.status !== 204) {
    throw new ApiError();
  }
  return response;
}

/** Creates a client for the generated functions. Its requests reject with `ApiError`. */
export function createApiClient({
  serverUrl,
  getToken,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const client = createClient({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
    auth: getToken,
  });

  client.instance.interceptors.response.use(requireJson, (error: AxiosError<ErrorResponse>) => {
    if (getToken && error.response?.status === 401) {
      // A request that left before the token was replaced says nothing about the new token.
      const { Authorization } = createAuthorizationHeader(getToken());
      if (error.config?.headers.Authorization === Authorization) {
        onUnauthorized?.();
      }
    }
    throw new ApiError(error.response?.status, error.response?.data);
  });
  return client;
}
