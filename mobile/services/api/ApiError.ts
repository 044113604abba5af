import type { ApiErrorBody, ApiErrorCode } from '@repair-record/core';
import { isAxiosError } from 'axios';

type Code = ApiErrorCode | 'offline';

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(readonly code: Code) {
    super(code);
  }
}

/** For replies that carry no code, such as a proxy's. */
const CODES_BY_STATUS: Record<number, Code> = {
  401: 'signed-out',
  404: 'not-found',
  413: 'too-large',
  502: 'offline',
  503: 'offline',
  504: 'offline',
};

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ApiErrorBody> | null>(error) || !error.response?.status) {
    return new ApiError('offline');
  }
  const { data, status } = error.response;
  return new ApiError(data?.code ?? CODES_BY_STATUS[status] ?? 'server-error');
}

export const hasCode = (error: unknown, ...codes: Code[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);
