import axios from 'axios';

import { createNetworkError, parseResponse } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Creates a client for the routes that need no token. `adapter` overrides axios's transport. */
export function createHttpClient({ apiUrl, adapter }) {
  const instance = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    adapter,
  });

  async function sendRequest(config) {
    const response = await instance.request(config).catch(error => {
      throw createNetworkError(error.message);
    });
    return parseResponse(response);
  }

  return { sendRequest, buildUrl: (url, params) => instance.getUri({ url, params }) };
}
