/**
 * A failed API call. `code` is the server's error code, or one of the client's own: `offline`
 * (the server is unreachable), `timeout`, and `invalid_response` (the reply is not the API's).
 */
export class ApiError extends Error {
  readonly code: string;
  /** The HTTP status, or null if no response arrived. */
  readonly status: number | null;

  constructor(code: string, message: string, status: number | null = null) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
  }
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.code === "offline" || error.code === "timeout");
}
