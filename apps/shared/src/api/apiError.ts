import { isAxiosError } from 'axios';
import type { ErrorResponse } from './schema.gen';

/** A failed request, in a form that Redux can store. */
export interface ApiError extends Partial<ErrorResponse> {
  /** The HTTP status, or 0 when no response arrived. */
  status: number;
  retryAfterSeconds?: number;
}

/** Converts an axios failure and rethrows any other error. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    throw error;
  }
  if (!error.response) {
    return { status: 0, code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network' };
  }
  const { status, data, headers } = error.response;
  return {
    status,
    code: data?.code,
    message: data?.message,
    fields: data?.fields,
    reviewId: data?.reviewId,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error;
}
