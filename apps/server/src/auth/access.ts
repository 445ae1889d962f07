import { ApiError, idSchema, type Caller } from '@fdm/contract';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import type { Services } from '../http/api.ts';
import { callerOf, type Principal } from './tokens.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The server does not start if a route leaves this out. */
    who?: readonly Caller[];
  }
  interface FastifyRequest {
    principal: Principal | null;
  }
}

function namesAnotherPhone(request: FastifyRequest, path: string, deviceId: string): boolean {
  if (!path.startsWith('/devices/:id')) return false;
  const { id } = request.params as { id: string };
  // A malformed id is left to validation, which names the fault.
  return id !== deviceId && (idSchema.safeParse(id).data ?? deviceId) !== deviceId;
}

/** Decides who may call what, before any body is read. */
export function guardRoutes(app: FastifyInstance, { database, accessTokens, now }: Services): void {
  const declared: RouteOptions[] = [];
  app.addHook('onRoute', (route) => void declared.push(route));
  app.addHook('onReady', async () => {
    const unguarded = declared.find((route) => !route.config?.who?.length);
    if (unguarded) throw new Error(`${unguarded.method} ${unguarded.url} does not declare who may call it`);
  });

  app.decorateRequest('principal', null);
  app.addHook('onRequest', async (request) => {
    if (request.is404) return;
    const { who = [], url } = request.routeOptions.config;
    if (who.includes('anyone')) return;

    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const principal = token ? accessTokens.read(token) : null;
    if (!principal) throw new ApiError('unauthorized');
    if (!who.includes(callerOf(principal))) throw new ApiError('forbidden');

    const { companyId, sessionId, deviceId } = principal;
    if (deviceId) {
      if (namesAnotherPhone(request, url, deviceId)) throw new ApiError('not_found');
    } else if (!(await database.call<boolean>('session_is_live', companyId, sessionId, now()))) {
      throw new ApiError('unauthorized');
    }
    request.principal = principal;
  });
}
