import {type ZipRecord} from '#server/data/zipTable';
import {createFieldError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';

export function requireZip({zipTable}: ServerContext, zip: string): ZipRecord {
  const record = zipTable.get(zip);
  if (!record) throw createFieldError('zip', 'We couldn’t find that ZIP code');
  return record;
}
