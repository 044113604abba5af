import type { ApiErrorBody, ApiErrorCode } from '@repair-record/core';
import { isAxiosError, isCancel } from 'axios';

type Code = ApiErrorCode | 'offline' | 'cancelled';

/** Why the server is `offline`. A request that just gets no answer could be either. */
export type Outage = 'no-connection' | 'server-down';

/** `connected` is false only when the device knows that it is on no network. */
export const deviceNetwork = { connected: true };

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: Code,
    readonly outage?: Outage,
  ) {
    super(code);
  }
}

/** For replies that carry no code, such as a proxy's. */
const CODES_BY_STATUS: Record<number, Code> = {
  401: 'signed-out',
  404: 'not-found',
  413: 'too-large',
};
const GATEWAY_STATUSES = [502, 503, 504];

export function toApiError(error: unknown): ApiError {
  if (isCancel(error)) return new ApiError('cancelled');
  if (!isAxiosError<Partial<ApiErrorBody> | null>(error) || !error.response?.status) {
    return new ApiError('offline', deviceNetwork.connected ? undefined : 'no-connection');
  }
  const { data, status } = error.response;
  if (!data?.code && GATEWAY_STATUSES.includes(status))
    return new ApiError('offline', 'server-down');
  return new ApiError(data?.code ?? CODES_BY_STATUS[status] ?? 'server-error');
}

export const hasCode = (error: unknown, ...codes: Code[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);
