// Plain JavaScript, because it runs before anything is installed. It installs, then hands over to tasks.ts.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, realpathSync } from 'node:fs';

const read = (file) => JSON.parse(readFileSync(file, 'utf8'));
const [task, ...args] = process.argv.slice(2);

// npm runs `prepare` after every install in a checkout too, but only an install from git needs the build.
if (task === 'prepare' && realpathSync(process.env.npm_config_local_prefix) === process.cwd()) process.exit();

const oldestNode = read('package.json').engines.node.replace('>=', '');
if (process.versions.node.localeCompare(oldestNode, 'en', { numeric: true }) < 0) {
  console.error(`error: Node ${oldestNode} or newer is needed, and this is ${process.versions.node}.`);
  process.exit(1);
}

const RECORD = 'node_modules/.package-lock.json';
const installed = existsSync(RECORD) ? read(RECORD).packages : null;
const missing = ([path, { version, optional, devOptional }]) =>
  path.includes('node_modules/') && !optional && !devOptional && installed[path]?.version !== version;

if (!installed || Object.entries(read('package-lock.json').packages).some(missing)) {
  console.error('Installing packages. This takes a minute or two, once.');
  const install = installed ? ['install', '--no-save'] : ['ci'];
  const flags = [
    '--include=dev',
    '--no-dry-run',
    '--no-global',
    '--no-audit',
    '--no-fund',
    '--loglevel=error',
  ];
  if (spawnSync('npm', [...install, ...flags], { stdio: ['ignore', 2, 2] }).status !== 0) {
    console.error('error: npm could not install the packages.');
    process.exit(1);
  }
}

(await import('tsx/esm/api')).register();
await (await import('./tasks.ts')).runTask(task, args);
