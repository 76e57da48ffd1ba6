import {mapValues} from 'es-toolkit';
import openApiDocument from '../../../contract/openapi.json';

function resolveReferences(node) {
  if (Array.isArray(node)) return node.map(resolveReferences);
  if (typeof node !== 'object' || node === null) return node;
  return node.$ref ? resolveReferences(openApiDocument.components.schemas[node.$ref.split('/').at(-1)]) : mapValues(node, resolveReferences);
}

function buildParameterSchema(parameters = [], location) {
  const selected = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(selected.map(({name, schema}) => [name, schema])),
    required: selected.filter(({required}) => required).map(({name}) => name),
  };
}

/** Every operation of the OpenAPI document, with a JSON schema for each part of its request. */
export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, methods]) => Object.entries(methods).map(([method, operation]) => {
  const [contentType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
  return {
    operationId: operation.operationId,
    method: method.toUpperCase(),
    path,
    audience: operation['x-audience'],
    isMultipart: contentType === 'multipart/form-data',
    schemas: resolveReferences({
      params: buildParameterSchema(operation.parameters, 'path'),
      query: buildParameterSchema(operation.parameters, 'query'),
      body: content?.schema,
    }),
  };
}));
