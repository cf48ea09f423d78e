import type { ErrorCode } from '@wayword/contract/errors';

/** The server's own codes, and the ways in which a call ends without its answer. */
export type FailureCode =
  ErrorCode | 'offline' | 'unreachable' | 'timeout' | 'cancelled';

export class BackendError extends Error {
  readonly code: FailureCode;

  /** `message` is shown to the user, so it says what they can do. */
  constructor(code: FailureCode, message = '') {
    super(message);
    this.name = 'BackendError';
    this.code = code;
  }
}

export const failedWith = (error: unknown, code: FailureCode) =>
  error instanceof BackendError && error.code === code;
