import { fetchTransport, SimClock } from '@fdm/simulator';
import { afterAll, beforeAll } from 'vitest';
import { World, type Backend, type NewWorld } from '../../../../packages/agent/test/support/world.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

/** One real server for the test file. Each world is a new company on it, with a clock that the server follows. */
export function realWorlds(): NewWorld {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());

  return async () => {
    const backend: Backend = {
      clock: new SimClock({ start: server.clock.time, onJump: (to) => void (server.clock.time = to) }),
      serverUrl: server.url,
      transport: fetchTransport,
      async addCompany() {
        const company = await server.addCompany();
        return {
          manager: company.manager.tokens,
          employee: company.employee.tokens,
          addLine: (msisdn, ownerLabel) => company.addLine({ msisdn, ownerLabel }),
        };
      },
    };
    return new World(backend, await backend.addCompany());
  };
}
