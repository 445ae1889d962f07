// Runs `fdm` as a process, the way an operator does. Free of vitest, so that scripts and the benchmark can use it.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from '../../../../scripts/build-server.ts';
import { ROOT } from '../../../../scripts/run.ts';

export type Env = Record<string, string>;

export interface Outcome {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface FdmProcess {
  child: ChildProcess;
  ended: Promise<Outcome>;
  /** Resolves with the first match in what it has printed, and fails if it ends without one. */
  printed(pattern: RegExp): Promise<RegExpExecArray>;
}

export interface FdmServer extends FdmProcess {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<Outcome>;
}

export class Fdm {
  private readonly running = new Set<FdmProcess>();

  constructor(
    private readonly program: string,
    private readonly buildFolder?: string,
  ) {}

  /** Bundles today's sources as a release is bundled. It stays under the root, to find the native packages. */
  static async build(entry?: string): Promise<Fdm> {
    mkdirSync(join(ROOT, '.cache'), { recursive: true });
    const folder = mkdtempSync(join(ROOT, '.cache/fdm-'));
    await buildServer(folder, entry);
    return new Fdm(join(folder, 'fdm.js'), folder);
  }

  /** No setting is inherited, so that a developer's own DATABASE_URL is never touched. */
  start(args: string[], env: Env, input = ''): FdmProcess {
    const { PATH, TMPDIR } = process.env;
    const child = spawn(process.execPath, [this.program, ...args], {
      env: { PATH, TMPDIR, PORT: '0', ...env },
    });
    const output = { stdout: '', stderr: '' };
    child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
    child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
    child.stdin.on('error', () => {}).end(input);

    const ended = once(child, 'close').then(([code]): Outcome => {
      this.running.delete(started);
      return { code, ...output };
    });
    const printed = (pattern: RegExp): Promise<RegExpExecArray> =>
      new Promise((resolve, reject) => {
        const look = (): void => {
          const match = pattern.exec(output.stdout + output.stderr);
          if (!match) return;
          for (const stream of [child.stdout, child.stderr]) stream.off('data', look);
          resolve(match);
        };
        for (const stream of [child.stdout, child.stderr]) stream.on('data', look);
        look();
        void ended.then(({ stderr }) =>
          reject(new Error(`fdm ended before printing ${pattern}:\n${stderr}`)),
        );
      });
    const started = { child, ended, printed };
    this.running.add(started);
    return started;
  }

  run(args: string[], env: Env, input?: string): Promise<Outcome> {
    return this.start(args, env, input).ended;
  }

  /** The trimmed standard output of a command that must succeed. */
  async output(args: string[], env: Env, input?: string): Promise<string> {
    const { code, stdout, stderr } = await this.run(args, env, input);
    if (code !== 0) throw new Error(`fdm ${args.join(' ')} ended with ${code}:\n${stderr}`);
    return stdout.trim();
  }

  async serve(env: Env, command: 'serve' | 'demo' = 'serve'): Promise<FdmServer> {
    const server = this.start([command], env);
    const [, url = ''] = await server.printed(/(https?:\/\/[\d.]+:\d+)[\s/]/);
    const stop = (signal: NodeJS.Signals = 'SIGTERM'): Promise<Outcome> => {
      server.child.kill(signal);
      return server.ended;
    };
    return { ...server, url, stop };
  }

  async close(): Promise<void> {
    for (const { child } of this.running) child.kill();
    await Promise.all([...this.running].map(({ ended }) => ended));
    if (this.buildFolder) rmSync(this.buildFolder, { recursive: true, force: true });
  }
}
