// The routes that need a connection. Queries use no tags, because invalidating a tag would delete
// the results that screens show while offline; useServerQuery refetches them instead.
import { createApi } from '@reduxjs/toolkit/query/react';

import { serialiseError } from '../services/errors';

const CACHE_LIFETIME_SECONDS = 12 * 60 * 60;

async function sendQuery(config, { extra }) {
  try {
    return { data: await extra.client.sendRequest(config) };
  } catch (error) {
    return { error: serialiseError(error) };
  }
}

function defineList(builder, url) {
  return builder.infiniteQuery({
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
    query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam } }),
  });
}

function defineRead(builder, path) {
  return builder.query({ query: id => ({ url: path.replace('{id}', id) }) });
}

/** The query's argument holds the parameters, and the `id` for the path. */
function defineReport(builder, path) {
  return builder.query({
    query: ({ id, ...params } = {}) => ({ url: path.replace('{id}', id), params }),
  });
}

/** The mutation's argument is the request body, whose `id` also fills in the path. */
function defineWrite(builder, method, path) {
  return builder.mutation({
    query: data => ({ method, url: path.replace('{id}', data.id), data }),
  });
}

/** The mutation's argument is the record's id. */
function defineCommand(builder, method, path) {
  return builder.mutation({ query: id => ({ method, url: path.replace('{id}', id) }) });
}

export const serverApi = createApi({
  baseQuery: sendQuery,
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  endpoints: builder => ({
    changePassword: defineWrite(builder, 'POST', '/auth/password'),
    updateProfile: defineWrite(builder, 'PUT', '/users/me/profile'),

    listDepartments: defineList(builder, '/departments'),
    createDepartment: defineWrite(builder, 'POST', '/departments'),
    renameDepartment: defineWrite(builder, 'PATCH', '/departments/{id}'),
    deleteDepartment: defineCommand(builder, 'DELETE', '/departments/{id}'),

    listUsers: defineList(builder, '/users'),
    getUser: defineRead(builder, '/users/{id}'),
    createUser: defineWrite(builder, 'POST', '/users'),
    updateUser: defineWrite(builder, 'PATCH', '/users/{id}'),
    resetPassword: defineWrite(builder, 'POST', '/users/{id}/password-reset'),

    getTemplate: defineRead(builder, '/templates/{id}'),
    createTemplate: defineWrite(builder, 'POST', '/templates'),
    updateTemplate: defineWrite(builder, 'PUT', '/templates/{id}'),
    archiveTemplate: defineCommand(builder, 'POST', '/templates/{id}/archive'),
    restoreTemplate: defineCommand(builder, 'POST', '/templates/{id}/restore'),
    deleteTemplate: defineCommand(builder, 'DELETE', '/templates/{id}'),

    listTeamTasks: defineList(builder, '/tasks'),
    getTask: defineRead(builder, '/tasks/{id}'),
    createAssignment: defineWrite(builder, 'POST', '/tasks'),
    moveDeadline: defineWrite(builder, 'PATCH', '/tasks/{id}'),
    cancelTasks: defineWrite(builder, 'POST', '/tasks/cancel'),

    listRules: defineList(builder, '/recurrence-rules'),
    updateRule: defineWrite(builder, 'PUT', '/recurrence-rules/{id}'),
    pauseRule: defineCommand(builder, 'POST', '/recurrence-rules/{id}/pause'),
    resumeRule: defineCommand(builder, 'POST', '/recurrence-rules/{id}/resume'),
    endRule: defineCommand(builder, 'DELETE', '/recurrence-rules/{id}'),

    listShifts: defineList(builder, '/shifts'),
    listHours: defineList(builder, '/shifts/hours'),
    addShift: defineWrite(builder, 'POST', '/shifts'),
    correctShift: defineWrite(builder, 'PUT', '/shifts/{id}'),
    voidShift: defineWrite(builder, 'POST', '/shifts/{id}/void'),

    getEfficiency: defineReport(builder, '/efficiency'),
    getFormReport: defineReport(builder, '/reports/templates/{id}'),
    getTeamDay: defineReport(builder, '/reports/team-day'),

    listReviewQueue: defineList(builder, '/reviews/queue'),
    createReview: defineWrite(builder, 'POST', '/reviews'),
    acceptCleanSubmissions: defineWrite(builder, 'POST', '/reviews/accept-clean'),
  }),
});

/** A thunk that calls an endpoint, and resolves with its data or rejects with its error. */
export function callEndpoint(endpointName, argument) {
  const options = { track: false, subscribe: false, forceRefetch: true };
  return dispatch =>
    dispatch(serverApi.endpoints[endpointName].initiate(argument, options)).unwrap();
}
