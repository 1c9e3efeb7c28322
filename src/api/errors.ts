import {isAxiosError} from 'axios';

import type {ApiError} from './generated/model';

export interface RequestFailure extends Partial<ApiError> {
  /** Undefined when no response arrived: a network error or a timeout. */
  status?: number;
  retryAfterSeconds?: number;
}

/** `code` is undefined when something other than the API answered, such as a proxy. */
export function parseRequestFailure(error: unknown): RequestFailure {
  if (!isAxiosError<Partial<ApiError> | undefined>(error) || !error.response) {
    return {};
  }
  const {status, data, headers} = error.response;
  return {
    status,
    code: data?.code,
    errors: data?.errors,
    reviewId: data?.reviewId,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
}
