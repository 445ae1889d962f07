import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { ApiError, routes } from '@fdm/contract';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings.ts';

interface TransportOptions {
  https: { cert: Buffer; key: Buffer } | null;
  trustProxy: string[] | false;
}

/** Fastify's options for serving TLS itself or standing behind a proxy that does. */
export function transportOptions({ tls, tlsProxies }: Settings): TransportOptions {
  try {
    const https = tls && { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) };
    if (https) createSecureContext(https);
    return { https, trustProxy: tlsProxies ?? false };
  } catch (cause) {
    throw new Error(
      `FDM_TLS_CERT and FDM_TLS_KEY must be a matching pair of PEM files: ${(cause as Error).message}`,
      {
        cause,
      },
    );
  }
}

/** Behind a proxy, refuses what came round it or reached it unencrypted. Load balancers may still probe health. */
export function refusePlainHttp(app: FastifyInstance): void {
  app.addHook('onRequest', async (request) => {
    if (request.protocol !== 'https' && request.routeOptions.url !== routes.health.path) {
      throw new ApiError('forbidden', 'This server answers over HTTPS only');
    }
  });
}
