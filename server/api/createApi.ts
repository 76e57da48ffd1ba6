import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import {MAX_JSON_BYTES} from '@repside/contract/limits';
import fastify, {type FastifyBaseLogger, type FastifyInstance, LogController} from 'fastify';
import {jsonSchemaTransform, jsonSchemaTransformObject, serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import {type ServerContext} from '#server/ServerContext';
import {registerAuthorization} from './authorization';
import {registerErrorHandler} from './errorHandler';
import {routes} from './routes';
import {registerWebApp} from './webApp';

const MAX_SOCKET_MESSAGE_BYTES = 1024;

const CONTENT_SECURITY_DIRECTIVES = {
  scriptSrc: [`'self'`, `'wasm-unsafe-eval'`],
  imgSrc: [`'self'`, 'data:', 'blob:'],
  mediaSrc: [`'self'`, 'blob:'],
  connectSrc: [`'self'`, 'data:', 'blob:'],
  upgradeInsecureRequests: null,
};

export async function createApi(context: ServerContext): Promise<FastifyInstance> {
  const {settings} = context;
  const logger: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: settings.TRUSTED_PROXIES,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  await app.register(helmet, {
    contentSecurityPolicy: {directives: CONTENT_SECURITY_DIRECTIVES},
    crossOriginResourcePolicy: {policy: 'same-site'},
    // The web app must keep its handle on the card processor's popup.
    crossOriginOpenerPolicy: false,
  });
  await app.register(cors, {origin: settings.APP_URL, methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'], exposedHeaders: '*', maxAge: 7200});
  await app.register(websocket, {options: {maxPayload: MAX_SOCKET_MESSAGE_BYTES}});
  await app.register(swagger, {
    openapi: {openapi: '3.1.0', info: {title: 'Repside API', version: '1.0.0'}, components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}}},
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

  registerErrorHandler(app);
  registerAuthorization(app, context);
  // Logs the route pattern, because URLs can hold tokens and search locations.
  app.addHook('onResponse', async (request, reply) => {
    request.log.info({method: request.method, route: request.routeOptions.url, statusCode: reply.statusCode, elapsedMs: Math.round(reply.elapsedTime)});
  });

  await registerWebApp(app, settings.WEB_DIRECTORY);
  for (const registerRoute of routes) registerRoute(app, context);
  return app;
}
