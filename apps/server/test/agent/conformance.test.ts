import { conformanceSuite } from '../../../../packages/simulator/test/conformance.ts';
import { realWorlds } from './real-world.ts';

conformanceSuite(realWorlds());
