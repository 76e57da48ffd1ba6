import multipart from '@fastify/multipart';
import {MAX_FILE_BYTES, MEGABYTE} from '@repside/contract/limits';
import {type FastifyInstance, type FastifyRequest} from 'fastify';
import {RequestError} from '#server/RequestError';

async function readParts(request: FastifyRequest): Promise<Record<string, unknown>> {
  const entries: [string, unknown][] = [];
  for await (const part of request.parts()) entries.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value]);
  return Object.fromEntries(entries);
}

/** Lets the routes of `scope` take a multipart body with one file, which becomes a Buffer in `request.body`. */
export async function registerMultipartParser(scope: FastifyInstance): Promise<void> {
  await scope.register(multipart, {limits: {fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024}});
  scope.addHook('preValidation', async (request) => {
    request.body = await readParts(request).catch((error: unknown) => {
      if (error instanceof scope.multipartErrors.RequestFileTooLargeError) throw new RequestError('too_large', `That file is over ${MAX_FILE_BYTES / MEGABYTE} MB`);
      throw new RequestError('invalid_input', 'The file didn’t arrive whole. Try again.');
    });
  });
}
