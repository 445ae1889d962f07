import { createAgent, type Agent, type Prompts } from '@fdm/agent';
import { transport } from '../api/transport';
import { secrets } from '../storage/secrets';
import { store } from '../storage/store';
import { build } from './build';
import { clock } from './clock';
import { hardware } from './hardware';
import { locator } from './locator';
import { notifier } from './notifier';
import { prompts } from './prompts';
import { serverUrl } from './server-url';
import { system } from './system';

export interface Phone {
  agent: Agent;
  prompts: Prompts;
}

// Screens and background tasks run in one JavaScript context, and must share one agent and its locks.
const agent = createAgent({
  serverUrl,
  app: { version: build.version, release: build.release },
  clock,
  store,
  secrets,
  transport,
  locator,
  notifier,
  system,
  hardware,
  warn: (step, reason) => console.warn(`Agent: ${step} failed: ${reason}`),
});

/** Null where there is no phone to manage, as in a browser. */
export async function loadPhone(): Promise<Phone | null> {
  return { agent, prompts };
}
