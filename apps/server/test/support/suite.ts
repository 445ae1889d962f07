import { ApiError, type AuditEvent } from '@fdm/contract';
import { afterAll, beforeAll, beforeEach, expect, vi } from 'vitest';
import type { TestCompany } from './callers.ts';
import { startTestServer, type TestServer } from './server.ts';

interface Suite {
  server: TestServer;
  company: TestCompany;
}

/** One server for the file, and a new company for each test. No request may end in a 500. */
export function useServer(env?: Record<string, string>): Suite {
  const suite = {} as Suite;
  beforeAll(async () => void (suite.server = await startTestServer({ env })));
  beforeEach(async () => void (suite.company = await suite.server.addCompany()));
  afterAll(async () => {
    await suite.server.close();
    expect(suite.server.logs.filter((line) => /"level":50.*Request failed/.test(line))).toEqual([]);
  });
  return suite;
}

export async function refusal(call: Promise<unknown>): Promise<ApiError> {
  const outcome = await call.catch((error: unknown) => error);
  expect(outcome).toBeInstanceOf(ApiError);
  return outcome as ApiError;
}

/** The error's code, or 'ok'. */
export function outcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    (error: ApiError) => error.code,
  );
}

/** For what happens in the background. The limit is only there to end a failing test. */
export function eventually(check: () => unknown): Promise<void> {
  return vi.waitFor(async () => void (await check()), { timeout: 60_000 });
}

/** Oldest first. */
export async function auditTrail(
  { manager }: TestCompany,
  action?: AuditEvent['action'],
): Promise<AuditEvent[]> {
  const { items } = await manager.call('listAuditEvents', { query: { limit: 200 } });
  return items.filter((event) => !action || event.action === action).reverse();
}
