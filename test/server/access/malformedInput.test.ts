import {MAX_FILE_BYTES, MEGABYTE} from '@repside/contract/limits';
import {set, sortBy} from 'es-toolkit/compat';
import {expect, test} from 'vitest';
import {buildExampleInput, buildUrl, callOperation} from './exampleInput';
import {OPERATIONS} from './operations';
import {findSampleRecord, setUpSampleStack} from './sampleRecords';

const stack = setUpSampleStack();

const MALFORMED_VALUES = [
  null, true, [], {}, -1, 0.5, 2 ** 31, 1e300, '', ' ', 'x'.repeat(5000), 'a\u0000b', '\ud800', `%_\\'"`, '__proto__', 'constructor',
  '0000-01-01', '9999-12-31', '2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:00', '1|2', '1e30|x|y',
];
const MALFORMED_BODIES = ['', '{', 'null', '[]', '"text"', '{"__proto__":{}}', `${'['.repeat(20_000)}${']'.repeat(20_000)}`];

// Deletions go last, so that the other operations still find their records.
const operations = sortBy(OPERATIONS, ({method}) => method === 'DELETE');
const bodyOperations = operations.filter(({schemas}) => schemas.body);

function listFieldPaths(schema, parentPath) {
  const {properties = {}, items} = (schema.anyOf ?? schema.oneOf)?.[0] ?? schema;
  const fields = items ? [[0, items]] : Object.entries(properties);
  return fields.flatMap(([key, fieldSchema]) => [[...parentPath, key], ...listFieldPaths(fieldSchema, [...parentPath, key])]);
}

const listInputPaths = ({schemas}) => Object.entries(schemas).flatMap(([part, schema]) => (schema ? listFieldPaths(schema, [part]) : []));

async function sendRawBody(operation, payload, contentType = 'application/json') {
  const {owner, values} = await findSampleRecord(stack, operation);
  const headers = {authorization: `Bearer ${owner.token}`, 'content-type': contentType};
  const url = buildUrl(operation, buildExampleInput(operation, values));
  return (await stack.server.api.inject({method: operation.method, url, headers, payload})).statusCode;
}

test.each(bodyOperations)('$operationId refuses a body that is not a JSON object', async (operation) => {
  const statusCodes = await Promise.all(MALFORMED_BODIES.map((payload) => sendRawBody(operation, payload)));
  expect(new Set(statusCodes)).toEqual(new Set([400]));
});

test.each(bodyOperations)('$operationId refuses a damaged multipart body', async (operation) => {
  const payload = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut off';
  const contentTypes = ['multipart/form-data', 'multipart/form-data; boundary=x'];
  expect(await Promise.all(contentTypes.map((contentType) => sendRawBody(operation, payload, contentType)))).toEqual([400, 400]);
});

test.each(bodyOperations)('$operationId refuses an oversize body', async (operation) => {
  const {owner, values} = await findSampleRecord(stack, operation);
  const body = operation.isMultipart ? {file: new Blob([Buffer.alloc(MAX_FILE_BYTES + 1)])} : {text: 'x'.repeat(2 * MEGABYTE)};
  expect((await callOperation(stack, owner, operation, {...buildExampleInput(operation, values), body})).status).toBe(413);
});

test.each(operations.filter((operation) => listInputPaths(operation).length > 0))('$operationId has no server error for any malformed field', async (operation) => {
  const {owner, values} = await findSampleRecord(stack, operation);
  const failures = [];
  for (const fieldPath of listInputPaths(operation)) {
    for (const value of MALFORMED_VALUES) {
      const {status} = await callOperation(stack, owner, operation, set(buildExampleInput(operation, values), fieldPath, value));
      if (status === 429) await stack.context.pool.query('delete from rate_limits');
      if (status >= 500) failures.push(`${fieldPath.join('.')} = ${JSON.stringify(value).slice(0, 30)}`);
    }
  }
  expect(failures).toEqual([]);
});
