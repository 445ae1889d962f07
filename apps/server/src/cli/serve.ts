import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Command } from 'commander';
import { addFirstManager, type FirstManager } from '../operator/first-run.ts';
import { startServer, type RunningServer } from '../serve.ts';
import { readSettings } from '../settings.ts';
import { CONSOLE_PATH } from '../web/console.ts';
import { tell } from './output.ts';
import { runUntilSignal } from './signals.ts';

export function define(command: Command, invocation: string): void {
  command
    .addHelpText(
      'after',
      '\nOn an empty database, makes a first company and manager and prints the password, once.',
    )
    .action(() => runUntilSignal(() => serve(invocation)));
}

async function serve(invocation: string): Promise<RunningServer> {
  const settings = readSettings(process.env);
  const server = await startServer(settings);
  try {
    // Only once the port is ours: a start that fails must not use up the one showing of the password.
    const manager = await addFirstManager(server.database.owner);
    if (manager) console.log(welcome(manager, invocation));
  } catch (error) {
    await server.close();
    throw error;
  }
  if (!existsSync(join(settings.consoleDir, 'index.html'))) {
    tell(`warning: ${settings.consoleDir} holds no web export, so only the API is served.`);
  }
  console.log(`Fleet Device Management is listening on ${server.url}
  Console:  ${settings.publicUrl ?? server.url}${CONSOLE_PATH}
  Data:     ${settings.databaseUrl ? 'the database in DATABASE_URL' : settings.dataDir}`);
  return server;
}

function welcome({ companyId, email, password }: FirstManager, fdm: string): string {
  return `The database was empty, so it now has a company and a manager. The password is shown only this once.
  Company:  ${companyId}
  Email:    ${email}
  Password: ${password}

Next, in another terminal, name the company, register a line and add the employee who will enrol it:
  ${fdm} company set ${companyId} --name "Your company"
  ${fdm} line add --company ${companyId} --msisdn +447400123456 --label "Sam Reed"
  ${fdm} user add --company ${companyId} --email sam@example.com --name "Sam Reed" --role device_user
`;
}
