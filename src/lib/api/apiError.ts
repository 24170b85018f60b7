export const NETWORK_ERROR_CODE = 'network_error';

/** A failed request. `code` is the server's problem code, or `network_error` when no response arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;

  constructor(code: string, status: number | null, detail: string) {
    super(detail);
    this.code = code;
    this.status = status;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, NETWORK_ERROR_CODE);
}
