import { findRequestError, findResponseError, matchRoute } from './openapi';
import { buildErrorResponse, DEFAULT_ROUTES } from './standInRoutes';

/**
 * An in-memory API behind an axios adapter. It stores what it is sent and applies none of the
 * server's rules or filters; tests choose failures through the switches. A request or response
 * that openapi.json does not allow is added to `contractErrors`, which fails the test.
 */
export class StandInApi {
  revision = 1;
  timeZone = 'UTC';
  users = [];
  departments = [];
  templates = [];
  templateVersions = [];
  tasks = [];
  snapshots = [];
  recurrenceRules = [];
  shifts = [];
  techRequests = [];
  /** A test adds or replaces the routes that its screen needs. */
  routes = { ...DEFAULT_ROUTES };

  requests = [];
  appliedWrites = [];
  uploadedPhotoIds = [];
  contractErrors = [];
  accessTokens = new Map();

  // Switches
  delayMs = 0;
  isOffline = false;
  clockOffsetMs = 0;
  /** Maps a record id to the error response for its writes. */
  writeErrors = new Map();
  /** Maps a route to `(request, respond) => response`, which may throw and is not checked. */
  overrides = {};

  failRoute(route, status, code) {
    this.overrides[route] = () => buildErrorResponse(status, code);
  }

  /** Changes a record so that the next pull returns it. */
  updateRecord(record, fields) {
    this.revision += 1;
    return Object.assign(record, fields, { revision: this.revision });
  }

  listRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  recordContractError(route, error) {
    if (error) {
      this.contractErrors.push(`${route}: ${error}`);
    }
  }

  buildResponse({ route, ...request }) {
    this.recordContractError(route, !this.routes[route] && 'not among the stand-in’s routes');
    const user = this.accessTokens.get(request.headers.Authorization);
    const isAllowed = user || route.includes('/auth/');
    const response = isAllowed
      ? this.routes[route](this, { ...request, user })
      : buildErrorResponse(401, 'unauthenticated');
    this.recordContractError(route, findResponseError(route, response));
    return JSON.parse(JSON.stringify(response));
  }

  async handleRequest(request) {
    const { route, timeout = Infinity } = request;
    this.recordContractError(route, findRequestError(route, request));
    if (this.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, Math.min(this.delayMs, timeout)));
    }
    if (this.isOffline || this.delayMs >= timeout) {
      throw new Error('Network Error');
    }
    this.requests.push(request);
    const respond = () => this.buildResponse(request);
    return this.overrides[route] ? this.overrides[route](request, respond) : respond();
  }

  uploadImage({ headers, fields }) {
    return this.handleRequest({ route: 'POST /photos', headers, body: fields });
  }

  httpAdapter = ({ method, url, data, ...config }) =>
    this.handleRequest({ ...config, ...matchRoute(method, url), body: data && JSON.parse(data) });
}
