import { commandSuite } from '../../../../packages/agent/test/suites/commands.ts';
import { enrolmentSuite } from '../../../../packages/agent/test/suites/enrolment.ts';
import { locationSuite } from '../../../../packages/agent/test/suites/location.ts';
import { realWorlds } from './real-world.ts';

const newWorld = realWorlds();

enrolmentSuite(newWorld);
locationSuite(newWorld);
commandSuite(newWorld);
