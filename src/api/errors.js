import { isAxiosError } from 'axios';

const RETRYABLE_CLIENT_STATUSES = [408, 429];

export function isNetworkError(error) {
  return isAxiosError(error) && !error.response;
}

export function isNotFoundError(error) {
  return error?.response?.status === 404;
}

/** Returns true if the same request can succeed later. Every other failure is final. */
export function isRetryableError(error) {
  const status = error.response?.status;
  return isNetworkError(error) || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
}

export function getErrorCode(error) {
  return isNetworkError(error) ? 'network_error' : (error.response?.data ?? error).code;
}

/** Returns the error codes by dotted field path, such as `slots.0.localStart`. */
export function getFieldErrorCodes(error) {
  return error?.response?.data?.fields ?? {};
}
