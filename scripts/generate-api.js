// Writes server/openapi.json, and from it the app's API types, endpoints and size limits.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');

const ENDPOINTS_HEADER = `// Generated from server/openapi.json by \`npm run generate:api\`. Do not edit.
/** @import { operations } from './api' */
/** @import { Endpoint } from './httpClient' */
/** @import { Schemas } from '../domain/types' */
`;

function convertToCamelCase(text) {
  return text.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
}

function getSchemaName(content = {}) {
  return Object.values(content)[0]?.schema?.$ref?.split('/').at(-1);
}

function buildArgumentsType({ operationId, parameters = [], requestBody }) {
  const types = parameters
    .filter(parameter => parameter.in === 'path')
    .map(({ name }) => `{${convertToCamelCase(name)}: string}`);
  if (parameters.some(parameter => parameter.in === 'query')) {
    types.push(`operations['${operationId}']['parameters']['query']`);
  }
  if (requestBody) {
    types.push(`Schemas['${getSchemaName(requestBody.content)}']`);
  }
  return types.join(' & ') || 'void';
}

function buildEndpointSource(path, method, operation) {
  const resultName = getSchemaName((operation.responses[200] ?? operation.responses[201])?.content);
  const resultType = resultName ? `Schemas['${resultName}']` : 'null';
  return `
/** @type {Endpoint<${buildArgumentsType(operation)}, ${resultType}>} */
export const ${operation.operationId} = { method: '${method.toUpperCase()}', path: '${convertToCamelCase(path)}' };
`;
}

const options = { stdio: 'inherit' };

execFileSync('.venv/bin/python', ['-m', 'tickwell', 'export-openapi', 'openapi.json'], {
  ...options,
  cwd: 'server',
});
execFileSync(
  'openapi-typescript',
  ['server/openapi.json', '--default-non-nullable=false', '--output', 'src/services/api.d.ts'],
  options,
);

const openapi = JSON.parse(fs.readFileSync('server/openapi.json', 'utf8'));
const endpointSources = Object.entries(openapi.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) =>
    buildEndpointSource(path, method, operation),
  ),
);
fs.writeFileSync('src/services/endpoints.js', ENDPOINTS_HEADER + endpointSources.join(''));
fs.writeFileSync('src/domain/limits.json', `${JSON.stringify(openapi['x-limits'], null, 2)}\n`);
