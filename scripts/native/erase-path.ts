import { basename, join } from 'node:path';
import { MOBILE, ROOT } from '../run.ts';
import { assertSameSet } from './agreement.ts';
import { filesIn, KOTLIN, read } from './paths.ts';

/** Each step on the way to Android's erase has one caller, and the agent's checks are on that way. */
export function checkErasePath(): void {
  const app = ['app', 'components', 'lib'].map((folder) => join(MOBILE, folder));
  const typeScript = [join(ROOT, 'packages/agent/src'), ...app].flatMap((folder) => [
    ...filesIn(folder, '.ts'),
    ...filesIn(folder, '.tsx'),
  ]);
  const kotlin = filesIn(KOTLIN, '.kt');
  const steps: [files: string[], call: RegExp, caller: string][] = [
    [typeScript, /(?<!DeviceControl)\.wipe\b/, 'erase.ts'],
    [typeScript, /DeviceControl\.wipe\b/, 'system.ts'],
    [kotlin, /Wiper\.wipe\b/, 'DeviceControlModule.kt'],
    [kotlin, /\.wipe = /, 'Wiper.kt'],
    [kotlin, /\.wipe(Data|Device)\b/, 'Wiper.kt'],
  ];
  for (const [files, call, caller] of steps) {
    const callers = files.filter((file) => call.test(read(file))).map((file) => basename(file));
    assertSameSet(callers, [caller], `Callers of ${call}`);
  }
}
