import { ApiError, REQUEST_TIMEOUT_MS } from '@fdm/contract';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { transportOptions } from '../web/tls.ts';
import type { Services } from './api.ts';
import { sendError } from './errors.ts';

export type LogStream = { write(line: string): void };

const BODY_LIMIT_BYTES = 16 * 1024;

/** Fastify with our validation, errors, logs and clock, and no routes yet. */
export function createHttpServer({ settings, now }: Services, logStream?: LogStream): FastifyInstance {
  const options: FastifyServerOptions = {
    logger: { level: settings.logLevel, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    // The time allowed for sending a request, not for answering it.
    requestTimeout: 6 * REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
    ...transportOptions(settings),
  };
  const app = Fastify(options);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new ApiError('not_found'), request, reply));
  app.removeContentTypeParser('text/plain');

  // Clients give a POST with no body all sorts of content types.
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
    done();
  });
  app.addHook('preValidation', (request, _reply, done) => {
    if (request.body === undefined) request.body = {};
    done();
  });

  let closing = false;
  app.addHook('preClose', async () => void (closing = true));
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('date', now().toUTCString());
    // A kept-alive connection would hold up the shutdown.
    if (closing) reply.header('connection', 'close');
    done();
  });

  // The route's pattern, never the URL, headers or body: those hold searches, tokens and positions.
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status,
      ms: Math.round(elapsedTime),
    };
    request.log[status < 400 ? 'debug' : 'info'](line, 'Request');
    done();
  });
  return app;
}
