import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@repside/contract/time';
import {mapValues, pick} from 'es-toolkit';
import {TEST_START} from '#test/server/support/setUpStack';

const EXAMPLE_INSTANT = new Date(TEST_START.getTime() + 10 * DAY_MS).toISOString();

// Values for fields whose rules a JSON schema does not express.
const VALUES_BY_FIELD = {
  email: 'someone@example.com',
  handle: 'someone@example.com',
  username: 'someone_else',
  zip: '78701',
  code: '234567',
  birthDate: '1990-01-01',
  startMinute: 600,
  endMinute: 720,
  startTime: '10:00',
  endTime: '11:00',
  minutes: 60,
  jerseyNumber: '7',
  contactPhone: '',
  lastDate: '',
  repeatUntil: null,
  specialties: [],
};

export function buildExample(schema, fieldName, overrides) {
  const values = {...VALUES_BY_FIELD, ...overrides};
  const variants = schema.anyOf ?? schema.oneOf;
  if (fieldName in values) return values[fieldName];
  if (variants) return variants[0].format === 'uuid' ? null : buildExample(variants[0], fieldName, overrides);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'object') {
    const fields = pick(schema.properties, [...schema.required ?? [], ...Object.keys(overrides)]);
    return mapValues(fields, (field, name) => buildExample(field, name, overrides));
  }
  if (schema.type === 'array') return [buildExample(schema.items, '', overrides)];
  if (schema.type === 'boolean') return true;
  if (schema.type === 'integer' || schema.type === 'number') return Math.max(schema.minimum ?? 1, 0);
  const valuesByFormat = {uuid: randomUUID(), date: EXAMPLE_INSTANT.slice(0, 10), 'date-time': EXAMPLE_INSTANT, binary: new Blob(['Example'])};
  return valuesByFormat[schema.format] ?? 'Example text';
}

/** Builds `{params, query, body}` that pass the operation's validation. `overrides` gives values by field name. */
export const buildExampleInput = (operation, overrides = {}) => mapValues(operation.schemas, (schema) => schema && buildExample(schema, '', overrides));

function buildFormData(fields) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  return formData;
}

export function buildUrl(operation, {params, query}) {
  return `${operation.path.replace(/{(\w+)}/g, (match, name) => encodeURIComponent(String(params[name]).toWellFormed()))}?${new URLSearchParams(query)}`;
}

export function callOperation(stack, user, operation, input) {
  return stack.sendRequest(user, operation.method, buildUrl(operation, input), operation.isMultipart ? buildFormData(input.body) : input.body);
}
