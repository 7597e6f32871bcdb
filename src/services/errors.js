/** A failed API call, in the server's error format. `status` is 0 if no server answered. */
export class ApiError extends Error {
  constructor({ status, code, message, fields = [] }) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export function createNetworkError(message) {
  return new ApiError({ status: 0, code: 'network_error', message });
}

export function isNetworkError(error) {
  return error.code === 'network_error';
}

/** Whether the request failed before the API could work on it, whatever its content. */
export function isUnreachableError(error) {
  return isNetworkError(error) || error.code === 'service_unavailable';
}

/** An account error concerns the caller and not the request, so it fails no queued write. */
export function isAccountError(error) {
  return [
    'unauthenticated',
    'account_inactive',
    'password_change_required',
    'update_required',
  ].includes(error.code);
}

/** Whether the server refused the request's content, so that repeating it cannot help. */
export function isRejection(error) {
  return [400, 403, 404, 409, 413, 422].includes(error.status) && !isAccountError(error);
}

/** Logs a caught error, unless it is an ApiError, which is an expected outcome of a request. */
export function logUnexpectedError(logger, operation, error) {
  if (!(error instanceof ApiError)) {
    logger.logError(operation, error);
  }
}

export function serialiseError({ status = 0, code = 'unexpected_error', message, fields = [] }) {
  return { status, code, message, fields };
}

/**
 * Returns the body of a successful response. A response that is not in the API's format comes from
 * the server's proxy (413, and 500 to 504), or else from a Wi-Fi portal, which is a network error.
 */
export function parseResponse({ status, data }) {
  const isJsonObject = typeof data === 'object' && data !== null;
  if (status === 204 || (status < 300 && isJsonObject)) {
    return data || null;
  }
  if (isJsonObject && typeof data.code === 'string' && Array.isArray(data.fields)) {
    throw new ApiError({ ...data, status });
  }
  if (status === 413) {
    throw new ApiError({ status, code: 'payload_too_large', message: 'A proxy refused the body' });
  }
  if (status >= 500 && status <= 504) {
    throw new ApiError({ status, code: 'service_unavailable', message: 'A proxy got no response' });
  }
  throw createNetworkError(`The response with status ${status} is not from the API`);
}
