import { ApiError } from '@app/api/errors';

/** Treats a page with status 200 from a captive portal or a proxy as no response. */
export function requireApiResponse<T extends { status: number; data: unknown }>(response: T): T {
  const isJson = typeof response.data === 'object';
  if (!isJson && response.status !== 204) {
    throw new ApiError();
  }
  return response;
}
