import { v4 as generateId } from 'uuid';

import { applyAnswerChanges } from '../../src/domain/tasks';
import { findResponseError } from './openapi';

export function buildErrorResponse(status, code, fields = []) {
  return { status, data: { code, message: code, fields } };
}

/**
 * An in-memory API behind an axios adapter. It stores what it is sent and applies none of the
 * server's rules; tests choose failures through the switches.
 */
export class StandInApi {
  users = [];
  tasks = [];
  templateVersions = [];
  appliedWrites = [];
  uploadedPhotoIds = [];
  requestedRoutes = [];
  contractErrors = [];
  accessTokens = new Map();

  // Switches
  delayMs = 0;
  isOffline = false;
  clockOffsetMs = 0;
  /** Maps a record id to the error response for its writes. */
  writeErrors = new Map();
  /** Maps a route to `(request, respond) => response`, which may also throw. */
  overrides = {};

  routes = {
    'POST /auth/login': ({ body }) =>
      this.issueTokens(this.users.find(user => user.login === body.login)),
    'POST /auth/refresh': ({ body }) =>
      this.issueTokens(this.users.find(user => user.id === body.refreshToken)),
    'POST /auth/logout': () => ({ status: 204 }),
    'GET /sync': request => ({ status: 200, data: this.buildPage(request) }),
    'POST /sync': ({ body }) => ({
      status: 200,
      data: { results: body.writes.map(write => this.applyWrite(write)) },
    }),
    'POST /photos': ({ body }) => {
      this.uploadedPhotoIds.push(body.id);
      return { status: 201, data: { remoteKey: body.id } };
    },
  };

  failRoute(route, status, code) {
    this.overrides[route] = () => buildErrorResponse(status, code);
  }

  issueTokens(user) {
    if (!user) {
      return buildErrorResponse(401, 'invalid_credentials');
    }
    const accessToken = generateId();
    this.accessTokens.set(`Bearer ${accessToken}`, user);
    return { status: 200, data: { accessToken, refreshToken: user.id, user } };
  }

  buildPage({ user, params }) {
    return {
      cursor: String(this.appliedWrites.length + 1),
      hasMore: false,
      serverTime: new Date(Date.now() + this.clockOffsetMs).toISOString(),
      user,
      organisation: { id: user.orgId, name: 'Test Company', timeZone: 'UTC', active: true },
      tasks: this.tasks.filter(
        task => task.assigneeId === user.id && task.revision > Number(params.since),
      ),
      templateVersions: params.since ? [] : this.templateVersions,
      templates: [],
      users: [],
      departments: [],
      shifts: [],
      requests: [],
      removedIds: [],
    };
  }

  applyWrite(write) {
    const { writeId, recordId } = write;
    const failure = this.writeErrors.get(recordId);
    if (failure) {
      return { writeId, status: failure.status, error: failure.data, record: null };
    }
    this.appliedWrites.push(write);
    return { writeId, status: 200, error: null, record: this.updateTask(write) };
  }

  updateTask({ recordId, changes, submission }) {
    const task = this.tasks.find(({ id }) => id === recordId);
    return Object.assign(task, {
      answers: applyAnswerChanges(task.answers, changes),
      status: submission ? 'submitted' : 'draft',
      submittedAt: submission?.submittedAt ?? null,
      revision: this.appliedWrites.length + 1,
    });
  }

  buildResponse(route, request) {
    const user = this.accessTokens.get(request.headers.Authorization);
    const isAllowed = user || route.includes('/auth/');
    const response = isAllowed
      ? this.routes[route]({ ...request, user })
      : buildErrorResponse(401, 'unauthenticated');
    this.contractErrors.push(...[findResponseError(route, response)].filter(Boolean));
    return JSON.parse(JSON.stringify(response));
  }

  async handleRequest(route, request) {
    if (this.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, Math.min(this.delayMs, request.timeout)));
    }
    if (this.isOffline || this.delayMs >= request.timeout) {
      throw new Error('Network Error');
    }
    this.requestedRoutes.push(route);
    const respond = () => this.buildResponse(route, request);
    return this.overrides[route] ? this.overrides[route](request, respond) : respond();
  }

  uploadImage({ headers, fields }) {
    return this.handleRequest('POST /photos', { headers, body: fields });
  }

  httpAdapter = ({ method, url, data, ...config }) =>
    this.handleRequest(`${method.toUpperCase()} ${url}`, {
      ...config,
      body: data && JSON.parse(data),
    });
}
