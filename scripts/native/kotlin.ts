import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { run } from '../run.ts';
import { CACHE, KOTLIN, MODULE } from './paths.ts';

export type Tool = (program: string, ...args: string[]) => Promise<void>;

const PROGRAMS = ['kotlinc', 'kotlin', 'ktlint'];
const CONDA_PACKAGES = ['kotlin=2.3', 'ktlint=1.8'];

function onPath(program: string): boolean {
  return (process.env.PATH ?? '').split(delimiter).some((folder) => existsSync(join(folder, program)));
}

/** Takes the tools from PATH, or else from a conda-forge environment that it makes once. */
export async function kotlinTools(): Promise<Tool> {
  if (PROGRAMS.every(onPath)) return (program, ...args) => run(program, args, { cwd: MODULE });
  if (!onPath('micromamba')) {
    throw new Error('Put kotlinc, kotlin and ktlint on PATH, or install micromamba, which will fetch them.');
  }
  const prefix = process.env.FDM_KOTLIN_TOOLS ?? join(CACHE, 'kotlin-tools');
  if (!PROGRAMS.every((program) => existsSync(join(prefix, 'bin', program)))) {
    console.log(`Installing Kotlin and ktlint from conda-forge into ${prefix}`);
    await run('micromamba', ['create', '-q', '-y', '-p', prefix, '-c', 'conda-forge', ...CONDA_PACKAGES]);
  }
  return (...command) => run('micromamba', ['run', '-p', prefix, ...command], { cwd: MODULE });
}

export async function lintKotlin(tool: Tool): Promise<void> {
  await tool('ktlint', '--relative', 'android/src/**/*.kt', 'test/**/*.kt');
}

/** With only Kotlin's own library on the class path, an Android or Expo import in rules/ fails here. */
export async function testRules(tool: Tool, scratch: string): Promise<void> {
  const classes = join(scratch, 'classes');
  await tool('kotlinc', '-Werror', join(KOTLIN, 'rules'), 'test', '-d', classes);
  await tool('kotlin', '-classpath', classes, 'app.fleetdevice.control.rules.RulesTestKt');
}
