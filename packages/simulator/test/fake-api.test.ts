import { fakeWorld } from '../../agent/test/support/world.ts';
import { conformanceSuite } from './conformance.ts';

conformanceSuite(fakeWorld);
