import { UserFacingError } from '@app/domain/errors';

import type { ErrorResponse } from './generated';

const TEMPORARY_STATUSES = [408, 429, 502, 503, 504];

/** A failed request. `message` and `fields` are in the user's words. */
export class ApiError extends UserFacingError {
  /** Undefined if no response arrived. */
  readonly status: number | undefined;
  readonly code: ErrorResponse['code'] | undefined;

  constructor(status?: number, body?: Partial<ErrorResponse>) {
    const defaultMessage =
      status === undefined
        ? 'The server can’t be reached. Check your connection and try again.'
        : 'The server had a problem. Try again in a moment.';
    super(body?.message ?? defaultMessage, body?.fields ?? {});
    this.status = status;
    this.code = body?.code;
  }

  /** The same request may succeed later. */
  get isTemporary(): boolean {
    return this.status === undefined || TEMPORARY_STATUSES.includes(this.status);
  }
}

export function hasErrorCode(error: unknown, code: ErrorResponse['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isTemporaryError(error: unknown): boolean {
  return error instanceof ApiError && error.isTemporary;
}
