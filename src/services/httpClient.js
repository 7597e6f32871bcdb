import axios from 'axios';

import { version as appVersion } from '../../package.json';
import { createNetworkError, parseResponse } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;
export const APP_HEADERS = { 'X-App-Version': appVersion };

/**
 * A route of the API, from endpoints.js. Its arguments are one object that holds the path's
 * parameters together with the query's or the body's fields.
 *
 * @template Args, Result
 * @typedef {{method: string, path: string, types?: [Args, Result]}} Endpoint
 */

function buildRequest({ method, path }, args) {
  const fields = { ...args };
  const url = path.replace(/\{(\w+)\}/g, (_, name) => {
    delete fields[name];
    return args[name];
  });
  const hasBody = method !== 'GET' && Object.keys(fields).length > 0;
  return hasBody ? { method, url, data: fields } : { method, url, params: fields };
}

/** Creates a client for the routes that need no token. `adapter` overrides axios's transport. */
export function createHttpClient({ apiUrl, adapter }) {
  const instance = axios.create({
    baseURL: apiUrl,
    headers: APP_HEADERS,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    adapter,
  });

  /** @type {<Args, Result>(endpoint: Endpoint<Args, Result>, args: Args, headers?: object) => Promise<Result>} */
  async function sendRequest(endpoint, args, headers) {
    const response = await instance
      .request({ ...buildRequest(endpoint, args), headers })
      .catch(error => {
        throw createNetworkError(error.message);
      });
    return parseResponse(response);
  }

  return {
    sendRequest,
    buildUrl: (endpoint, args) => instance.getUri(buildRequest(endpoint, args)),
  };
}
