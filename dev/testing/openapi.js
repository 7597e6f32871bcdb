import Ajv from 'ajv/dist/2020';

import document from '../../server/openapi.json';

const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema(document, 'openapi');

/** Returns why `data` is not a valid response of `route` ("GET /sync"), or null if it is. */
export function findResponseError(route, { status, data }) {
  const [method, path] = route.split(' ');
  const responses = document.paths[path]?.[method.toLowerCase()]?.responses;
  const response = responses?.[status] ?? responses?.[`${String(status)[0]}XX`];
  if (!response) {
    return `openapi.json declares no ${status} response for ${route}`;
  }
  const reference = response.content?.['application/json'].schema.$ref;
  return !reference || ajv.validate(`openapi${reference}`, data)
    ? null
    : `${route}: ${ajv.errorsText()}`;
}
