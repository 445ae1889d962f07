import {
  errorSchema,
  idParams,
  routes,
  type ApiError,
  type Route,
  type RouteName,
  type Routes,
} from '@fdm/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';
import type { AccessTokens, Principal } from '../auth/tokens.ts';
import type { Database, Lane, Scope } from '../db/database.ts';
import type { Settings } from '../settings.ts';

export interface Services {
  database: Database;
  settings: Settings;
  accessTokens: AccessTokens;
  /** The only clock that the server reads. */
  now(): Date;
}

type Parsed<R, Part extends string> = R extends Record<Part, z.ZodType> ? z.output<R[Part]> : unknown;

export interface SignedIn {
  principal: Principal;
  now: Date;
  /** `Database.inCompany`, for the caller's company and on their behalf. */
  transact<T>(work: (scope: Scope) => Promise<T | ApiError>, lane?: Lane): Promise<T>;
}

type Call<R extends Route> = {
  id: R['path'] extends `${string}:id${string}` ? string : undefined;
  query: Parsed<R, 'query'>;
  body: Parsed<R, 'body'>;
  now: Date;
  request: FastifyRequest;
  reply: FastifyReply;
} & ('anyone' extends R['who'][number] ? unknown : SignedIn);

export interface Api {
  /** Serves one route of the contract, which supplies its path, schemas and callers. */
  route<Name extends RouteName>(
    name: Name,
    handle: (call: Call<Routes[Name]>) => Promise<Parsed<Routes[Name], 'reply'>>,
    options?: Pick<RouteShorthandOptions, 'bodyLimit' | 'onRequest'>,
  ): void;
}

export function signedIn({ database, now: clock }: Services, principal: Principal): SignedIn {
  const { companyId, deviceId, userId } = principal;
  const now = clock();
  const actorId = deviceId ?? userId;
  return {
    principal,
    now,
    transact: (work, lane) =>
      database.inCompany(companyId, (db) => work({ db, companyId, actorId, now }), lane),
  };
}

function schemaOf(name: RouteName, route: Route): RouteShorthandOptions['schema'] {
  const open = route.who.includes('anyone');
  return {
    operationId: name,
    summary: route.summary,
    description: `Callers: ${route.who.join(', ')}`,
    security: open ? [] : [{ bearer: [] }],
    ...{ 'x-callers': route.who },
    ...(route.path.includes(':id') && { params: idParams }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { ...(route.reply ? { 200: route.reply } : { 204: z.undefined() }), default: errorSchema },
  };
}

export function createApi(app: FastifyInstance, services: Services): Api {
  return {
    route(name, handle, options) {
      const route: Route = routes[name];
      app.route({
        ...options,
        method: route.method,
        url: route.path,
        config: { who: route.who },
        schema: schemaOf(name, route),
        // A HEAD would run the handler, and so deliver commands or log a view, with nothing sent.
        exposeHeadRoute: name === 'health',
        async handler(request, reply) {
          const { principal, params, query, body } = request;
          const caller = principal ? signedIn(services, principal) : { now: services.now() };
          const call = { ...caller, id: (params as { id?: string }).id, query, body, request, reply };
          // The schemas and the guard have made these what the route's types say.
          const result = await handle(call as Parameters<typeof handle>[0]);
          reply.code(route.reply ? 200 : 204).header('cache-control', 'no-store');
          return route.reply ? result : reply.send();
        },
      });
    },
  };
}
