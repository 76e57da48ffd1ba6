import {errorBodySchema} from '@repside/contract/errors';
import {pick} from 'es-toolkit';
import {type FastifyInstance, type FastifyReply, type FastifyRequest, type FastifySchema} from 'fastify';
import {z} from 'zod';
import {type ServerContext} from '#server/ServerContext';
import {type Session, type Viewer} from '#server/services/AuthService/sessions';
import {type Audience} from './authorization';
import {registerMultipartParser} from './multipartParser';

export type Route = (app: FastifyInstance, context: ServerContext) => void;

type Caller<A extends Audience> = A extends 'public' ? unknown : A extends 'session' ? {session: Session} : {session: Session; viewer: Viewer};

interface RouteInput<Params, Query, Body> {
  context: ServerContext;
  params: Params;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

interface RouteDefinition<A extends Audience, Params, Query, Body, Response> {
  /** The function's name in the generated client. */
  operationId: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  audience: A;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Properties that the schema does not list are removed from the reply. Without `response` or `produces`, the reply is 204. */
  response?: z.ZodType<Response>;
  /** The content type of a reply that is not JSON; `handle` returns its string, Buffer or stream. */
  produces?: string;
  /** The body is multipart/form-data; declare its file with `uploadedFileSchema`. */
  isMultipart?: boolean;
  /** Overrides the default limit on a JSON body, in bytes. */
  bodyLimit?: number;
  handle(input: RouteInput<Params, Query, Body> & Caller<A>): NoInfer<Response> | Promise<NoInfer<Response>>;
}

export function defineRoute<const A extends Audience, Params, Query, Body, Response>(
  definition: RouteDefinition<A, Params, Query, Body, Response>,
): Route {
  const {operationId, method, url, audience, params, query, body, response, produces, isMultipart, bodyLimit} = definition;
  const statusCode = response || produces ? 200 : 204;
  const successSchema = produces ? {content: {[produces]: {schema: z.unknown()}}} : response ?? z.undefined();
  const schema: FastifySchema & {'x-audience': Audience} = {
    operationId,
    'x-audience': audience,
    security: audience === 'public' ? [] : [{bearer: []}],
    response: {[statusCode]: successSchema, default: errorBodySchema},
    ...(params && {params}),
    ...(query && {querystring: query}),
    ...(body && {body}),
    ...(isMultipart && {consumes: ['multipart/form-data']}),
  };

  const registerRoute: Route = (app, context) => {
    app.route({
      method,
      url,
      schema,
      bodyLimit,
      config: {audience},
      async handler(request, reply) {
        const {session} = request;
        // The authorization hook and the schemas have already established the types that `handle` declares.
        const input: unknown = {context, request, reply, session, viewer: session?.viewer, ...pick(request, ['params', 'query', 'body'])};
        const result = await definition.handle(input as RouteInput<Params, Query, Body> & Caller<A>);
        if (produces) reply.type(produces);
        return statusCode === 204 ? reply.code(204).send() : result;
      },
    });
  };
  if (!isMultipart) return registerRoute;
  return (app, context) => void app.register(async (scope) => {
    await registerMultipartParser(scope);
    registerRoute(scope, context);
  });
}
