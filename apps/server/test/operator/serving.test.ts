import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startServer } from '../../src/serve.ts';
import { readSettings } from '../../src/settings.ts';
import type { Env } from '../support/fdm.ts';
import { scratchFile, scratchFolder } from '../support/operator.ts';
import { useServer } from '../support/suite.ts';

const PAGE = '<!doctype html><title>Console</title>';
const SCRIPT = '_expo/static/js/web/entry-0123.js';

const folder = scratchFolder();
const FDM_CONSOLE_DIR = join(folder, 'console');
mkdirSync(join(FDM_CONSOLE_DIR, SCRIPT, '..'), { recursive: true });
writeFileSync(join(folder, 'outside.txt'), 'private');
writeFileSync(join(FDM_CONSOLE_DIR, 'index.html'), PAGE);
writeFileSync(join(FDM_CONSOLE_DIR, SCRIPT), 'start()');
writeFileSync(join(FDM_CONSOLE_DIR, `${SCRIPT}.br`), brotliCompressSync('start()'));

const suite = useServer();

async function serve(env: Env = {}, demo = false): Promise<string> {
  const settings = readSettings({
    PORT: '0',
    FDM_LOG_LEVEL: 'silent',
    DATABASE_URL: suite.server.databaseUrl,
    FDM_CONSOLE_DIR,
    ...env,
  });
  const server = await startServer(settings, { demo });
  onTestFinished(server.close);
  return server.url;
}

describe('the console', () => {
  it('is served at every screen address, and never in place of a missing file or route', async () => {
    const url = await serve();
    for (const path of ['/', '/console', '/console/', '/console/devices/1f0c']) {
      const reply = await fetch(url + path);
      expect(await reply.text()).toBe(PAGE);
      expect(reply.headers.get('cache-control')).toContain('max-age=0');
    }
    for (const path of ['/console/_expo/static/js/web/gone.js', '/nothing']) {
      const reply = await fetch(url + path);
      expect([reply.status, await reply.json()]).toMatchObject([404, { error: 'not_found' }]);
    }
    for (const path of ['/console/..%2Foutside.txt', '/console/%00.js']) {
      expect([400, 403, 404]).toContain((await fetch(url + path)).status);
    }
  });

  it('has its scripts compressed beforehand and cached for good', async () => {
    const script = `${await serve()}/console/${SCRIPT}`;
    for (const [accepted, encoding] of [
      ['gzip, br', 'br'],
      ['identity', null],
    ]) {
      const reply = await fetch(script, { headers: { 'accept-encoding': accepted! } });
      expect(await reply.text()).toBe('start()');
      expect(reply.headers.get('content-encoding')).toBe(encoding);
      expect(reply.headers.get('content-type')).toContain('javascript');
      expect(reply.headers.get('cache-control')).toContain('immutable');
      expect(reply.headers.get('vary')).toMatch(/accept-encoding/i);
    }
  });

  it('may load nothing from elsewhere, and be framed by nobody', async () => {
    const { headers } = await fetch(`${await serve()}/console/`);
    const policy = headers.get('content-security-policy')!;
    expect(policy.split(';')).toEqual(
      expect.arrayContaining(["script-src 'self'", "frame-ancestors 'none'"]),
    );
    expect(policy).not.toMatch(/https?:/);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('strict-transport-security')).toContain('max-age=');
  });

  it("allows Google's map only with a key, and its own frame only in the demo", async () => {
    const { headers } = await fetch(`${await serve({ FDM_WEB_MAPS_KEY: 'key' }, true)}/console/`);
    expect(headers.get('content-security-policy')).toContain("script-src 'self' https://maps.googleapis.com");
    expect(headers.get('content-security-policy')).toContain("frame-ancestors 'self'");
  });
});

describe('TLS', () => {
  it('is served directly, with no plain HTTP beside it', async () => {
    const [FDM_TLS_CERT, FDM_TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
    const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=fdm -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...request.split(' '), '-out', FDM_TLS_CERT, '-keyout', FDM_TLS_KEY], {
      stdio: 'pipe',
    });
    const url = await serve({ FDM_TLS_CERT, FDM_TLS_KEY });

    const reply = await new Promise<IncomingMessage>((resolve, reject) =>
      get(`${url}/health`, { ca: readFileSync(FDM_TLS_CERT) }, resolve).on('error', reject),
    );
    expect(reply.resume().statusCode).toBe(200);
    await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();
  });

  it('names the settings when the certificate cannot be used', async () => {
    const file = scratchFile('cert.pem', 'not a certificate');
    await expect(serve({ FDM_TLS_CERT: file, FDM_TLS_KEY: file })).rejects.toThrow(
      'matching pair of PEM files',
    );
  });

  async function statuses(url: string, protocol?: string): Promise<number[]> {
    const headers = {
      authorization: `Bearer ${suite.company.manager.tokens.accessToken}`,
      ...(protocol && { 'x-forwarded-proto': protocol }),
    };
    const paths = ['/client-config', '/devices', '/console/', '/health'];
    return Promise.all(paths.map(async (path) => (await fetch(url + path, { headers })).status));
  }

  it('behind a proxy, answers only what reached the proxy encrypted, and health probes', async () => {
    const url = await serve({ FDM_TLS_PROXY: '127.0.0.1' });
    expect(await statuses(url, 'https')).toEqual([200, 200, 200, 200]);
    expect(await statuses(url, 'http')).toEqual([403, 403, 403, 200]);
    expect(await statuses(url)).toEqual([403, 403, 403, 200]);
  });

  it('believes forwarding headers from the declared proxy alone', async () => {
    expect(await statuses(await serve({ FDM_TLS_PROXY: '127.0.0.9' }), 'https')).toEqual([
      403, 403, 403, 200,
    ]);
  });
});
