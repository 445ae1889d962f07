import swagger from '@fastify/swagger';
import { ApiError, CURRENT_RELEASE } from '@fdm/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type { Api, Services } from './api.ts';

const NO_COMPANY = '00000000-0000-0000-0000-000000000000';

/** Describes the routes that are added after it. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fleet Device Management', version: CURRENT_RELEASE },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { config: { who: ['anyone'] }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
}

export function metaRoutes(api: Api, { database, settings }: Services, demo: boolean): void {
  api.route('health', async () => {
    await database
      .inCompany(NO_COMPANY, (db) => sql`SELECT FROM companies`.execute(db))
      .catch(() => Promise.reject(new ApiError('unavailable', 'The database does not answer')));
    return { status: 'ok' as const };
  });

  api.route('clientConfig', async () => ({ demo, webMapsKey: settings.webMapsKey }));
}
