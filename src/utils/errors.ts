import type { Schemas } from '../types/api';

export const TRANSPORT_ERROR_CODES = [
  'network_unavailable',
  'request_timeout',
  'server_failure',
  'unexpected_response',
] as const;

/** The request got no answer from our API, so it may or may not have been applied. */
export type TransportErrorCode = (typeof TRANSPORT_ERROR_CODES)[number];

type DeviceErrorCode =
  | 'task_already_assigned'
  | 'server_not_found'
  | 'camera_denied'
  | 'camera_unavailable'
  | 'photo_too_large'
  | 'download_failed';

export type ErrorCode = Schemas['ErrorCode'] | TransportErrorCode | DeviceErrorCode;

/** An expected failure. `message` is for developers; `describeError` words `code` for the user. */
export class CodedError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** A definite refusal: a 4xx response with our API's error body. */
export class RefusalError extends CodedError {
  constructor(
    readonly status: number,
    code: Schemas['ErrorCode'],
    message: string,
  ) {
    super(code, message);
  }
}

export class TransportError extends CodedError {
  constructor(
    code: TransportErrorCode,
    message: string,
    readonly status?: number,
  ) {
    super(code, message);
  }
}

/** Reads the code of an `CodedError`, or of the plain copy of one that RTK Query stores. */
export function getErrorCode(error: unknown): string | undefined {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && typeof error.code === 'string' ? error.code : undefined;
}

export function isUnauthorized(error: unknown): error is RefusalError {
  return error instanceof RefusalError && error.status === 401;
}

export function isTransportErrorCode(code: string | null | undefined): boolean {
  return TRANSPORT_ERROR_CODES.some(transportCode => transportCode === code);
}

/** Resolves to null on success, or to the code of the error. */
export async function captureErrorCode(operation: () => Promise<void>): Promise<string | null> {
  try {
    await operation();
    return null;
  } catch (error) {
    if (error instanceof CodedError) {
      return error.code;
    }
    console.error(error);
    return 'unknown_error';
  }
}
