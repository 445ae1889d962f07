// Checks the Android side as far as it can be checked without the Android SDK.
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { checkFace, checkResources } from './native/agreement.ts';
import { checkErasePath } from './native/erase-path.ts';
import { kotlinTools, lintKotlin, testRules } from './native/kotlin.ts';
import { CACHE } from './native/paths.ts';
import { checkClasses, checkPermissions, checkProject, prebuild } from './native/project.ts';

async function check(name: string, work: () => unknown): Promise<void> {
  try {
    await work();
    console.log(`ok    ${name}`);
  } catch (error) {
    console.error(`FAIL  ${name}\n${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}

await mkdir(CACHE, { recursive: true });
// Inside the checkout, so that the copy of the app finds its packages.
const scratch = await mkdtemp(join(CACHE, 'native-'));
try {
  await check('Kotlin and TypeScript declare the same things', checkFace);
  await check('one way leads to the erase call', checkErasePath);
  await check('every resource named exists', checkResources);
  await check('every class in the manifest exists', checkClasses);
  await check('expo prebuild and autolinking', async () => {
    const project = await prebuild(scratch);
    await check('the generated project', () => checkProject(project));
    await check('the permissions are exactly the intended ones', () => checkPermissions(project));
  });
  await check('Kotlin tools', async () => {
    const tool = await kotlinTools();
    await check('ktlint', () => lintKotlin(tool));
    await check('the plain Kotlin, compiled and tested', () => testRules(tool, scratch));
  });
} finally {
  await rm(scratch, { recursive: true, force: true });
}
