import { describe, expect, it } from 'vitest';
import { readSettings } from '../../src/settings.ts';

const CHECKSUM = 'a'.repeat(43);

describe('settings', () => {
  it('are private by default: loopback, no push, no map, and data outside the package', () => {
    expect(readSettings({ XDG_DATA_HOME: '/home/op/data', PORT: '', DATABASE_URL: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 8080,
      databaseUrl: null,
      dataDir: '/home/op/data/fdm',
      push: false,
      webMapsKey: null,
    });
  });

  it('reads those of a deployment', () => {
    const settings = readSettings({
      HOST: '0.0.0.0',
      FDM_TLS_PROXY: '10.0.0.0/8, ::1',
      FDM_PUBLIC_URL: 'https://fleet.example.com/',
      DATABASE_URL: 'postgresql://op@db.example.com/fdm?sslmode=verify-full',
      FDM_PUSH: 'on',
      FDM_APK_URL: 'https://fleet.example.com/agent.apk',
      FDM_APK_CHECKSUM: CHECKSUM,
    });
    expect(settings).toMatchObject({
      tlsProxies: ['10.0.0.0/8', '::1'],
      publicUrl: 'https://fleet.example.com',
      push: true,
      apk: { url: 'https://fleet.example.com/agent.apk', checksum: CHECKSUM },
    });
  });

  it.each([
    [{ PORT: 'http' }, 'PORT must be a port number'],
    [{ PORT: '70000' }, 'PORT must be a port number'],
    [{ HOST: '0.0.0.0' }, 'plain HTTP is served on loopback only'],
    [{ HOST: '::' }, 'plain HTTP is served on loopback only'],
    [{ FDM_TLS_CERT: 'cert.pem' }, 'FDM_TLS_CERT needs FDM_TLS_KEY'],
    [{ FDM_TLS_PROXY: 'true' }, "FDM_TLS_PROXY must list the proxy's addresses"],
    [{ FDM_PUBLIC_URL: 'http://fleet.example.com' }, 'FDM_PUBLIC_URL must be an https:// address'],
    [{ FDM_PUBLIC_URL: 'https://example.com/fleet' }, 'with no path'],
    [{ FDM_APK_URL: 'https://example.com/a.apk', FDM_APK_CHECKSUM: CHECKSUM }, 'needs FDM_PUBLIC_URL'],
    [{ FDM_APK_CHECKSUM: 'AB:CD' }, 'URL-safe base64'],
    [{ DATABASE_URL: 'postgresql://op@db.example.com/fdm' }, 'add ?sslmode=verify-full'],
    [{ DATABASE_URL: 'fdm' }, 'DATABASE_URL must look like'],
    [{ FDM_PUSH: 'maybe' }, 'FDM_PUSH must be on or off'],
  ])('refuses %o', (env, cause) => {
    expect(() => readSettings(env)).toThrow(cause);
  });

  it('never repeats a bad DATABASE_URL, which may hold a password', () => {
    expect(() => readSettings({ DATABASE_URL: 'mysql://op:secret@db/fdm' })).toThrow(
      /^DATABASE_URL must look like postgresql:\/\/user:password@host\/database$/,
    );
  });
});
