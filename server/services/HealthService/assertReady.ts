import {UNAVAILABLE_MESSAGE} from '@repside/contract/errors';
import {RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';

export async function assertReady({pool, logger}: ServerContext): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    logger.warn({err: error}, 'readiness check failed');
    throw new RequestError('unavailable', UNAVAILABLE_MESSAGE);
  }
}
