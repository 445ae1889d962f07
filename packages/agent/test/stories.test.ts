import { commandModelSuite } from './suites/command-model.ts';
import { commandSuite } from './suites/commands.ts';
import { enrolmentSuite } from './suites/enrolment.ts';
import { locationSuite } from './suites/location.ts';
import { fakeWorld } from './support/world.ts';

// The server's tests run these same suites against the real API.
enrolmentSuite(fakeWorld);
locationSuite(fakeWorld);
commandSuite(fakeWorld);
commandModelSuite(fakeWorld, 10);
