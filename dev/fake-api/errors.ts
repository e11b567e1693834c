import type { ErrorResponse } from '@app/api/generated';

export class FakeApiError extends Error {
  readonly body: ErrorResponse;

  constructor(
    readonly status: number,
    code: ErrorResponse['code'],
    message: string,
    field?: string,
  ) {
    super(message);
    this.body = { code, message, ...(field && { fields: { [field]: message } }) };
  }
}

export function requireFound<T>(record: T | undefined, recordName: string): T {
  if (!record) {
    throw new FakeApiError(404, 'not_found', `This ${recordName} no longer exists.`);
  }
  return record;
}
