// What a compiler would notice if Kotlin, its resources and TypeScript were built together.
import assert from 'node:assert/strict';
import { basename, dirname, join } from 'node:path';
import { LOCK_MEANS, POLICY_CONTROLS } from '@fdm/contract';
import ts from 'typescript';
import { MOBILE, ROOT } from '../run.ts';
import { captures, filesIn, KOTLIN, MAIN, MODULE, read } from './paths.ts';

export function assertSameSet(actual: readonly string[], expected: readonly string[], what: string): void {
  const extra = actual.filter((name) => !expected.includes(name));
  const missing = expected.filter((name) => !actual.includes(name));
  assert(extra.length + missing.length === 0, `${what}: unexpected [${extra}], missing [${missing}]`);
}

function between(text: string, from: string, to: string): string {
  const start = text.indexOf(from);
  assert(start >= 0, `The Kotlin no longer has "${from}"`);
  return text.slice(start, text.indexOf(to, start));
}

export function checkFace(): void {
  const files = [join(MODULE, 'index.ts'), join(ROOT, 'packages/agent/src/ports.ts')];
  const program = ts.createProgram(files, { moduleResolution: ts.ModuleResolutionKind.Bundler, types: [] });
  const checker = program.getTypeChecker();
  const exported = files.flatMap((file) => {
    const source = program.getSourceFile(file);
    const module = source && checker.getSymbolAtLocation(source);
    return module ? checker.getExportsOfModule(module) : [];
  });
  const membersOf = (type: string): ts.Symbol[] => {
    const symbol = exported.find(({ name }) => name === type);
    assert(symbol, `TypeScript no longer exports ${type}`);
    return checker.getDeclaredTypeOfSymbol(symbol).getProperties();
  };
  const namesOf = (type: string): string[] => membersOf(type).map(({ name }) => name);

  const module = read(KOTLIN, 'DeviceControlModule.kt');
  const inKotlin = [...module.matchAll(/AsyncFunction\("(\w+)"\)\s+Coroutine\s+\{(.*?)->/g)].map(
    ([, name, parameters = '']) => `${name}(${captures(parameters, /(\w+):/g).join(' ')})`,
  );
  const inTypeScript = membersOf('DeviceControlModule').map((member) => {
    const parameters = checker.getTypeOfSymbol(member).getCallSignatures()[0]?.getParameters() ?? [];
    return `${member.name}(${parameters.map(({ name }) => name).join(' ')})`;
  });
  assertSameSet(inKotlin, inTypeScript, "The Kotlin module's functions");

  for (const record of ['LockPlan', 'WipePlan']) {
    const fields = captures(between(module, `class ${record}(`, ': Record'), /@Field var (\w+)/g);
    assertSameSet(fields, namesOf(record), `${record}'s fields`);
  }
  const facts = between(read(KOTLIN, 'Facts.kt'), 'fun toMap', 'fun granted');
  assertSameSet(captures(facts, /"(\w+)" to/g), namesOf('SystemFacts'), 'The facts');
  const controls = captures(read(KOTLIN, 'Controls.kt'), /(?<=name == |^ +)"(\w+)"(?= to|\))/gm);
  assertSameSet(controls, POLICY_CONTROLS, 'The policy controls');
  assertSameSet(
    captures(read(KOTLIN, 'rules/SavedLock.kt'), /const val \w+ = "(\w+)"/g),
    LOCK_MEANS,
    'Lock means',
  );

  const face = read(MODULE, 'index.ts');
  const task = /WAKE_TASK = ['"](.+)['"]/g;
  assertSameSet(captures(read(KOTLIN, 'Waker.kt'), task), captures(face, task), "The wake task's name");
  assertSameSet(
    captures(module, /\bName\("(\w+)"\)/g),
    captures(face, /Module>\('(\w+)'\)/g),
    "The module's name",
  );
}

/** Each resource that is named exists, and each that exists is named. */
export function checkResources(): void {
  const resources = filesIn(join(MAIN, 'res'), '.xml');
  const defined = resources.flatMap((file) => {
    const [kind, text] = [basename(dirname(file)), read(file)];
    if (kind.startsWith('values')) {
      return [...text.matchAll(/<(string|color|bool|style) name="(\w+)"/g)].map(
        ([, type, name]) => `${type}/${name}`,
      );
    }
    return [`${kind}/${basename(file, '.xml')}`, ...captures(text, /@\+(id\/\w+)/g)];
  });
  const inKotlin = filesIn(KOTLIN, '.kt').flatMap((file) => captures(read(file), /\bR\.(\w+\.\w+)/g));
  const inXml = [
    ...resources,
    join(MAIN, 'AndroidManifest.xml'),
    join(MOBILE, 'plugins/with-device-control.ts'),
  ].flatMap((file) => captures(read(file), /@(\w+\/\w+)/g));
  assertSameSet([...inKotlin.map((name) => name.replace('.', '/')), ...inXml], defined, 'Resources in use');
}
