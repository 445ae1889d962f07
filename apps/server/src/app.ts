import type { FastifyInstance } from 'fastify';
import { auditRoutes } from './audit/routes.ts';
import { guardRoutes } from './auth/access.ts';
import { authRoutes } from './auth/routes.ts';
import { loadAccessTokens } from './auth/tokens.ts';
import { commandRoutes } from './commands/routes.ts';
import { WaitingRoom } from './commands/waiting-room.ts';
import type { Database } from './db/database.ts';
import { deviceRoutes } from './devices/routes.ts';
import { enrolmentRoutes } from './enrolment/routes.ts';
import { createApi, type Services } from './http/api.ts';
import { describeFault } from './http/faults.ts';
import { metaRoutes, serveOpenApi } from './http/meta-routes.ts';
import { createHttpServer, type LogStream } from './http/server.ts';
import { createUploadGate } from './http/upload-gate.ts';
import { inventoryRoutes } from './inventory/routes.ts';
import { startJobs } from './jobs/runner.ts';
import { rollPartitions } from './locations/retention.ts';
import { locationRoutes } from './locations/routes.ts';
import type { Settings } from './settings.ts';

export interface AppOptions {
  database: Database;
  settings: Settings;
  now(): Date;
  demo: boolean;
  /** Standard output by default. */
  logStream?: LogStream;
}

/** The API and its background work, not yet listening. Closing it answers held requests and stops the jobs. */
export async function buildApp({
  database,
  settings,
  now,
  demo,
  logStream,
}: AppOptions): Promise<FastifyInstance> {
  const services: Services = {
    database,
    settings,
    now,
    accessTokens: await loadAccessTokens(database.owner, now),
  };
  const app = createHttpServer(services, logStream);
  guardRoutes(app, services);
  await serveOpenApi(app);

  const api = createApi(app, services);
  const room = new WaitingRoom(database, app.log);
  const uploadGate = createUploadGate();
  metaRoutes(api, services, demo);
  authRoutes(api, services);
  enrolmentRoutes(api, services);
  deviceRoutes(api, services);
  locationRoutes(api, services, uploadGate);
  inventoryRoutes(api, uploadGate);
  commandRoutes(api, services, room);
  auditRoutes(api);

  await rollPartitions(database.owner, now().getTime()).catch((error) =>
    app.log.warn(
      { fault: describeFault(error) },
      'Partitions were not rolled; the hourly job will try again',
    ),
  );
  const jobs = await startJobs(services, app.log);
  await room.open();
  app.addHook('preClose', () => room.close());
  app.addHook('onClose', () => jobs.stop());
  return app;
}
