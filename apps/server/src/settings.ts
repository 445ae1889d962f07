import { isIP } from 'node:net';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { ANDROID_PACKAGE_PATTERN, DEFAULT_ANDROID_PACKAGE, isLoopback, isSafeServerUrl } from '@fdm/contract';
import { z } from 'zod';

// The same from this file and from the bundle, which lies beside src/.
const BUILT_CONSOLE = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

const PORT_HINT = 'must be a port number, from 0 to 65535';
const httpsUrl = z.url({ protocol: /^https$/, error: 'must be an https:// address' });

function isAddressOrRange(proxy: string): boolean {
  return isIP(proxy) !== 0 || z.cidrv4().or(z.cidrv6()).safeParse(proxy).success;
}

/** The driver sends everything unencrypted unless told otherwise, so leaving the machine takes a choice. */
function isLocalOrChoosesTls(databaseUrl: string): boolean {
  const { hostname, searchParams } = new URL(databaseUrl);
  const host = searchParams.get('host') ?? decodeURIComponent(hostname);
  return host === '' || host.startsWith('/') || isLoopback(host) || searchParams.has('sslmode');
}

const variables = z.object({
  PORT: z.coerce.number(PORT_HINT).int(PORT_HINT).min(0, PORT_HINT).max(65535, PORT_HINT).default(8080),
  HOST: z.string().default('127.0.0.1'),
  FDM_DATA_DIR: z.string().optional(),
  XDG_DATA_HOME: z.string().optional(),
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: 'must look like postgresql://user:password@host/database',
      abort: true,
    })
    .refine(
      isLocalOrChoosesTls,
      'names another machine, so add ?sslmode=verify-full (or sslmode=disable, on a network that you trust)',
    )
    .optional(),
  FDM_TLS_CERT: z.string().optional(),
  FDM_TLS_KEY: z.string().optional(),
  FDM_TLS_PROXY: z
    .string()
    .transform((list) => list.split(',').map((proxy) => proxy.trim()))
    .refine(
      (proxies) => proxies.every(isAddressOrRange),
      "must list the proxy's addresses or ranges, like 127.0.0.1 or 10.0.0.0/8",
    )
    .optional(),
  FDM_PUBLIC_URL: z
    .string()
    .refine(isSafeServerUrl, { error: 'must be an https:// address', abort: true })
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'must be a host alone, with no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  FDM_PUSH: z.stringbool('must be on or off').default(false),
  FDM_PUSH_ACCESS_TOKEN: z.string().optional(),
  FDM_APP_URL: httpsUrl.optional(),
  FDM_APK_URL: httpsUrl.optional(),
  FDM_APK_CHECKSUM: z
    .string()
    .regex(/^[\w-]{43}=?$/, "must be the SHA-256 of the APK's signing certificate, in URL-safe base64")
    .optional(),
  FDM_ANDROID_PACKAGE: z
    .string()
    .regex(ANDROID_PACKAGE_PATTERN, 'must be an Android package name, like com.example.agent')
    .default(DEFAULT_ANDROID_PACKAGE),
  FDM_WEB_MAPS_KEY: z.string().optional(),
  FDM_CONSOLE_DIR: z.string().default(BUILT_CONSOLE),
  FDM_LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

type Variable = keyof z.infer<typeof variables>;

/** Each variable on the left is of no use without the one on the right. */
const NEEDS: [Variable, Variable][] = [
  ['FDM_TLS_CERT', 'FDM_TLS_KEY'],
  ['FDM_TLS_KEY', 'FDM_TLS_CERT'],
  ['FDM_APK_URL', 'FDM_APK_CHECKSUM'],
  ['FDM_APK_CHECKSUM', 'FDM_APK_URL'],
  ['FDM_APK_URL', 'FDM_PUBLIC_URL'],
];

const environment = variables.superRefine((env, context) => {
  const refuse = (name: Variable, message: string): void =>
    context.addIssue({ code: 'custom', path: [name], message });
  for (const [name, needed] of NEEDS) {
    if (env[name] && !env[needed]) refuse(name, `needs ${needed} as well`);
  }
  if (!isLoopback(env.HOST) && !env.FDM_TLS_CERT && !env.FDM_TLS_PROXY) {
    refuse(
      'HOST',
      `is ${env.HOST}, and plain HTTP is served on loopback only. ` +
        'Set FDM_TLS_CERT and FDM_TLS_KEY, or FDM_TLS_PROXY to the address of a proxy that ends TLS',
    );
  }
});

export interface Settings {
  port: number;
  host: string;
  /** Holds the private cluster, which runs only when `databaseUrl` is null. */
  dataDir: string;
  databaseUrl: string | null;
  tls: { certFile: string; keyFile: string } | null;
  /** Addresses and ranges of the proxies that end TLS. Only their forwarding headers are believed. */
  tlsProxies: string[] | null;
  /** The origin at which phones reach this server. Always set when `apk` is. */
  publicUrl: string | null;
  push: boolean;
  pushAccessToken: string | null;
  appUrl: string | null;
  /** `checksum` is that of the signing certificate, so that it outlasts app updates. */
  apk: { url: string; checksum: string } | null;
  androidPackage: string;
  webMapsKey: string | null;
  /** The app's web export. */
  consoleDir: string;
  logLevel: 'debug' | 'info' | 'warn' | 'error' | 'silent';
}

/** Checks the environment, and throws one error that names every bad variable. An empty one counts as unset. */
export function readSettings(given: Record<string, string | undefined>): Settings {
  const parsed = environment.safeParse(
    Object.fromEntries(Object.entries(given).filter(([, value]) => value)),
  );
  if (!parsed.success) {
    throw new Error(
      parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'),
    );
  }
  const env = parsed.data;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.FDM_DATA_DIR ?? join(env.XDG_DATA_HOME ?? join(homedir(), '.local/share'), 'fdm')),
    databaseUrl: env.DATABASE_URL ?? null,
    tls:
      env.FDM_TLS_CERT && env.FDM_TLS_KEY ? { certFile: env.FDM_TLS_CERT, keyFile: env.FDM_TLS_KEY } : null,
    tlsProxies: env.FDM_TLS_PROXY ?? null,
    publicUrl: env.FDM_PUBLIC_URL ?? null,
    push: env.FDM_PUSH,
    pushAccessToken: env.FDM_PUSH_ACCESS_TOKEN ?? null,
    appUrl: env.FDM_APP_URL ?? null,
    apk:
      env.FDM_APK_URL && env.FDM_APK_CHECKSUM
        ? { url: env.FDM_APK_URL, checksum: env.FDM_APK_CHECKSUM }
        : null,
    androidPackage: env.FDM_ANDROID_PACKAGE,
    webMapsKey: env.FDM_WEB_MAPS_KEY ?? null,
    consoleDir: resolve(env.FDM_CONSOLE_DIR),
    logLevel: env.FDM_LOG_LEVEL,
  };
}
