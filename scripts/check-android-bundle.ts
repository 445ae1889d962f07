// Exports the Android bundle, which catches imports that only the web accepts, and checks what went into it.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expoExport } from './run.ts';

const DEMO_ONLY = /(packages|@fdm)\/simulator\/|^\/(apps\/mobile\/)?demo\//;
const AGENT = /(packages|@fdm)\/agent\//;

const folder = mkdtempSync(join(tmpdir(), 'fdm-android-'));
try {
  await expoExport('android', folder, ['--no-bytecode', '--source-maps']);
  const sources = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources);

  if (!sources.some((source) => AGENT.test(source))) throw new Error('The Android bundle lacks the agent');
  const strays = sources.filter((source) => DEMO_ONLY.test(source));
  if (strays.length > 0) throw new Error(`The Android bundle holds demo code:\n${strays.join('\n')}`);
  console.log(
    `The Android bundle has ${sources.length} modules: the agent is in it, and the simulator is not.`,
  );
} finally {
  rmSync(folder, { recursive: true, force: true });
}
