import path from 'node:path';
import fastifyStatic from '@fastify/static';
import {APP_PATH_PREFIX} from '@repside/contract/links';
import {type FastifyInstance} from 'fastify';

/** Serves the app's web export. Its files have content hashes in their names, except index.html. */
export async function registerWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  const root = path.resolve(webDirectory);
  await app.register(fastifyStatic, {root, serve: false, preCompressed: true});
  const options = {config: {audience: 'public'}, schema: {hide: true}} as const;

  for (const url of ['/', `/${APP_PATH_PREFIX}`, `/${APP_PATH_PREFIX}/*`]) {
    app.get(url, options, (request, reply) => reply.sendFile('index.html'));
  }
  app.get('/favicon.ico', options, (request, reply) => reply.sendFile('favicon.ico'));
  // With these files in place, iOS and Android open https links in the installed app.
  for (const fileName of ['apple-app-site-association', 'assetlinks.json']) {
    app.get(`/.well-known/${fileName}`, options, (request, reply) =>
      reply.type('application/json').sendFile(fileName, path.join(root, '.well-known'), {contentType: false}));
  }
  for (const directory of ['_expo', 'assets']) {
    app.get<{Params: {'*': string}}>(`/${directory}/*`, options, (request, reply) =>
      reply.sendFile(request.params['*'], path.join(root, directory), {immutable: true, maxAge: '1y'}));
  }
}
