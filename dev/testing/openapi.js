// Checks the stand-in API's traffic against the server's OpenAPI file. A route is "GET /sync".
import Ajv from 'ajv/dist/2020';

import document from '../../server/openapi.json';

const AJV_OPTIONS = { strict: false, validateFormats: false };
const bodyValidator = new Ajv(AJV_OPTIONS).addSchema(document, 'openapi');
// A query's values are strings on the wire, whatever their type.
const queryValidator = new Ajv({ ...AJV_OPTIONS, coerceTypes: true }).addSchema(
  document,
  'openapi',
);

function getOperation(route) {
  const [method, path] = route.split(' ');
  return document.paths[path]?.[method.toLowerCase()];
}

function findBodyError(content, body) {
  const reference = content?.['application/json']?.schema.$ref;
  return reference && !bodyValidator.validate(`openapi${reference}`, body)
    ? JSON.stringify(bodyValidator.errors)
    : null;
}

function findParameterError(route, name, value) {
  const [method, path] = route.split(' ');
  const { parameters = [] } = getOperation(route);
  const index = parameters.findIndex(
    parameter => parameter.in === 'query' && parameter.name === name,
  );
  if (index === -1) {
    return `unknown query parameter ${name}`;
  }
  const pointer = `#/paths/${path.replaceAll('/', '~1')}/${method.toLowerCase()}/parameters/${index}/schema`;
  return queryValidator.validate(`openapi${pointer}`, value)
    ? null
    : `${name}: ${queryValidator.errorsText()}`;
}

/** Returns the route that `url` belongs to, and the id in its path if it has one. */
export function matchRoute(method, url) {
  const paths = url in document.paths ? [url] : Object.keys(document.paths);
  for (const path of paths) {
    const match = new RegExp(`^${path.replace(/\{\w+\}/g, '([^/]+)')}$`).exec(url);
    if (match) {
      return { route: `${method.toUpperCase()} ${path}`, id: match[1] };
    }
  }
  return { route: `${method.toUpperCase()} ${url}` };
}

/** Returns why the server would refuse the request's shape, or null. */
export function findRequestError(route, { params = {}, body }) {
  const operation = getOperation(route);
  if (!operation) {
    return 'unknown route';
  }
  const parameterErrors = Object.entries(params)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => findParameterError(route, name, value));
  return parameterErrors.find(Boolean) ?? findBodyError(operation.requestBody?.content, body);
}

/** Returns why the server could not have sent the response, or null. */
export function findResponseError(route, { status, data }) {
  const { responses } = getOperation(route);
  const response = responses[status] ?? responses[`${String(status)[0]}XX`];
  return response ? findBodyError(response.content, data) : `undeclared status ${status}`;
}
