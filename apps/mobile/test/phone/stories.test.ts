// The agent's own stories, field cases E, L and C among them, told again through the app's real adapters.
import { commandSuite } from '../../../../packages/agent/test/suites/commands.ts';
import { enrolmentSuite } from '../../../../packages/agent/test/suites/enrolment.ts';
import { locationSuite } from '../../../../packages/agent/test/suites/location.ts';
import { fakeWorld } from '../../../../packages/agent/test/support/world.ts';

jest.mock('@fdm/agent', () => require('../support/app').agentInsideApp);
jest.spyOn(console, 'warn').mockImplementation(() => undefined);

enrolmentSuite(fakeWorld);
locationSuite(fakeWorld);
commandSuite(fakeWorld);
