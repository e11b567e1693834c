/** An error whose messages are written for the user. */
export class UserFacingError extends Error {
  constructor(
    message: string,
    /** A message per invalid field. */
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : 'Something went wrong. Try again.';
}
