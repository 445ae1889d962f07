import { describe } from 'vitest';
import { commandModelSuite, overtakingSuite } from '../../../../packages/agent/test/suites/command-model.ts';
import { weekSuite } from '../../../../packages/agent/test/suites/week.ts';
import { fakeWorld } from '../../../../packages/agent/test/support/world.ts';
import { realWorlds } from './real-world.ts';

describe('in memory', () => {
  commandModelSuite(fakeWorld, 150);
  overtakingSuite(fakeWorld, 50);
  weekSuite(fakeWorld, 4);
});

describe('on the real server', () => {
  const newWorld = realWorlds();
  commandModelSuite(newWorld, 8);
  weekSuite(newWorld, 1);
});
