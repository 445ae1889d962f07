import { extname } from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Settings } from '../settings.ts';

export const CONSOLE_PATH = '/console';

/** The export puts a hash of the content in these files' names. */
const HASHED_FILE = /^(_expo\/static|assets)\//;

/** What Google's JavaScript map loads, beyond the console's own files. */
const GOOGLE_MAP = {
  script: ['https://maps.googleapis.com', 'https://maps.gstatic.com', "'unsafe-eval'", 'blob:'],
  style: ['https://fonts.googleapis.com'],
  font: ['https://fonts.gstatic.com'],
  data: ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com', 'data:', 'blob:'],
  image: ['https://*.googleusercontent.com'],
  frame: ['https://*.google.com'],
  worker: ['blob:'],
};

interface ConsoleOptions {
  settings: Settings;
  /** The demo shows the console inside a frame, as a phone. Nothing else may frame it. */
  demo: boolean;
}

function contentSecurityPolicy({ settings, demo }: ConsoleOptions): Record<string, string[]> {
  const map = (kind: keyof typeof GOOGLE_MAP): string[] => (settings.webMapsKey ? GOOGLE_MAP[kind] : []);
  return {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", ...map('script')],
    // react-native-web writes its style sheet at run time.
    styleSrc: ["'self'", "'unsafe-inline'", ...map('style')],
    fontSrc: ["'self'", ...map('font')],
    imgSrc: [...new Set(["'self'", 'data:', ...map('data'), ...map('image')])],
    frameSrc: ["'self'", ...map('frame')],
    connectSrc: ["'self'", ...map('data')],
    workerSrc: ["'self'", ...map('worker')],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: [demo ? "'self'" : "'none'"],
  };
}

/** Serves the app's web export. Any path that is not a file is one of its screens. */
export async function webConsole(app: FastifyInstance, options: ConsoleOptions): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentSecurityPolicy(options) },
    frameguard: { action: options.demo ? 'sameorigin' : 'deny' },
    // Google checks a restricted map key against the page's origin.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(serveStatic, { root: options.settings.consoleDir, serve: false, preCompressed: true });

  const open = { config: { who: ['anyone'] as const }, schema: { hide: true } };
  for (const path of ['/', CONSOLE_PATH]) {
    app.get(path, open, (_request, reply) => reply.redirect(`${CONSOLE_PATH}/`));
  }
  app.get<{ Params: { '*': string } }>(`${CONSOLE_PATH}/*`, open, (request, reply) => {
    const path = request.params['*'];
    return send(reply, extname(path) ? path : 'index.html');
  });
}

function send(reply: FastifyReply, file: string): FastifyReply {
  return reply
    .header('vary', 'accept-encoding')
    .sendFile(file, HASHED_FILE.test(file) ? { maxAge: '1y', immutable: true } : { maxAge: 0 });
}
