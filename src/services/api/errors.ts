import { AxiosError, isAxiosError } from 'axios';

export class ApiError extends Error {
  readonly isTimeout: boolean;

  constructor(url: string | undefined, cause: unknown) {
    super(`Request to ${url} failed: ${String(cause)}`);
    this.name = 'ApiError';
    this.isTimeout = isAxiosError(cause) && cause.code === AxiosError.ETIMEDOUT;
  }
}
