import type { ApiError } from '@app/api/errors';

const MAX_SERVER_ERROR_COUNT = 3;

/** Decides whether a failed request of a queue should be cancelled or sent again. */
export class RefusalDetector {
  private failingRequestId: string | null = null;
  private serverErrorCount = 0;

  isRefusal(requestId: string, error: ApiError): boolean {
    // After a 401 the request waits for the same user to sign in again.
    if (error.status === undefined || error.isTemporary || error.status === 401) {
      return false;
    }
    if (error.status < 500) {
      // `not_a_member` concerns the whole queue, and the workspace handles it.
      return error.code !== 'not_a_member';
    }
    this.serverErrorCount = requestId === this.failingRequestId ? this.serverErrorCount + 1 : 1;
    this.failingRequestId = requestId;
    return this.serverErrorCount >= MAX_SERVER_ERROR_COUNT;
  }
}
