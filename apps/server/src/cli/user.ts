import { text } from 'node:stream/consumers';
import { newPasswordSchema, ROLES, type Role } from '@fdm/contract';
import { Argument, Option, type Command } from 'commander';
import { listDevices } from '../operator/devices.ts';
import { nameSchema, newEmailSchema, roleSchema } from '../operator/fields.ts';
import { importUsers, readPeople } from '../operator/user-import.ts';
import {
  addUser,
  changeUser,
  listUsers,
  randomPassword,
  resetPassword,
  setDisabled,
} from '../operator/users.ts';
import { printDevices } from './device.ts';
import { printTable, tell } from './output.ts';
import { checked, companyOption, requireSome, tellImported, withDb } from './shared.ts';

interface Details {
  email: string;
  name: string;
  role: Role;
}

interface PasswordSource {
  passwordStdin?: boolean;
}

const userArgument = (): Argument => new Argument('<user>', "the user's id or email");
const passwordOption = (): Option =>
  new Option('--password-stdin', 'read the password from standard input, instead of making one');
const detailOptions = (): Option[] => [
  new Option('--email <email>', 'what they sign in with').argParser(checked(newEmailSchema)),
  new Option('--name <name>', 'the name that others see').argParser(checked(nameSchema)),
  new Option('--role <role>', ROLES.join(' or ')).argParser(checked(roleSchema)),
];

/** Runs `use` with the password given or a new one, which is shown once it has been stored. */
async function withPassword(source: PasswordSource, use: (password: string) => Promise<void>): Promise<void> {
  if (source.passwordStdin) {
    if (process.stdin.isTTY) tell('Type the password, then Enter and Ctrl-D.');
    const password = (await text(process.stdin)).replace(/\r?\n$/, '');
    if (/[\r\n]/.test(password)) throw new Error('The password on standard input must be one line.');
    return use(checked(newPasswordSchema)(password));
  }
  const password = randomPassword();
  await use(password);
  tell(`Password (shown only this once): ${password}`);
}

export function define(user: Command): void {
  const add = user.command('add').description('add a user, and print their id').addOption(companyOption());
  for (const option of detailOptions()) add.addOption(option.makeOptionMandatory());
  add
    .addOption(passwordOption())
    .action(({ company, email, name, role, ...source }: Details & PasswordSource & { company: string }) =>
      withPassword(source, async (password) =>
        console.log(
          await withDb((db) => addUser(db, { companyId: company, email, displayName: name, role, password })),
        ),
      ),
    );

  user
    .command('list')
    .description("list every user, or one company's")
    .addOption(companyOption().makeOptionMandatory(false))
    .action(async ({ company }: { company?: string }) => {
      const users = await withDb((db) => listUsers(db, company));
      printTable(
        ['id', 'email', 'name', 'role', 'disabled', 'company'],
        users.map((each) => [
          each.id,
          each.email,
          each.displayName,
          each.role,
          each.disabledAt,
          each.companyId,
        ]),
      );
    });

  const set = user
    .command('set')
    .description("change a user's email, name or role; a new role signs them out")
    .addArgument(userArgument());
  for (const option of detailOptions()) set.addOption(option);
  set.action((who: string, options: Partial<Details>) => {
    const { email, name, role } = requireSome(options);
    return withDb((db) => changeUser(db, who, { email, displayName: name, role }));
  });

  user
    .command('password')
    .description('give a user a new password, and sign them out everywhere')
    .addArgument(userArgument())
    .addOption(passwordOption())
    .action((who: string, source: PasswordSource) =>
      withPassword(source, (password) => withDb((db) => resetPassword(db, who, password))),
    );

  user
    .command('disable')
    .description('sign a user out for good, void their unused codes, and list their enrolled phones')
    .addArgument(userArgument())
    .action(disable);

  user
    .command('enable')
    .description('let a disabled user sign in again')
    .addArgument(userArgument())
    .action(async (who: string) => void (await withDb((db) => setDisabled(db, who, false))));

  user
    .command('import')
    .description('add every user in a CSV file, or none if a row is at fault')
    .addOption(companyOption())
    .argument('<file>', 'UTF-8 CSV with the columns email, name and, optionally, role')
    .option('--passwords <file>', 'where to write their first passwords (default: FILE-passwords.csv)')
    .action(importFile);
}

async function disable(who: string): Promise<void> {
  const devices = await withDb(async (db) => {
    const { companyId, id } = await setDisabled(db, who, true);
    return listDevices(db, { companyId, userId: id });
  });
  const enrolled = devices.filter(({ retiredAt }) => !retiredAt);
  if (enrolled.length === 0) return tell(`${who} is disabled, and has no enrolled phone.`);
  tell(`${who} is disabled. These phones of theirs keep reporting until a fleet manager retires them:`);
  printDevices(enrolled);
}

async function importFile(file: string, options: { company: string; passwords?: string }): Promise<void> {
  const people = readPeople(file);
  const passwordsFile = options.passwords ?? `${file.replace(/\.(csv|tsv|txt)$/i, '')}-passwords.csv`;
  const result = await withDb((db) =>
    importUsers(db, {
      companyId: options.company,
      file,
      people,
      passwordsFile,
      onProgress: (done, total) => tell(`Hashing passwords: ${done} of ${total}`),
    }),
  );
  tellImported('user', people.length, result);
  if (result.added > 0) tell(`Their first passwords are in ${passwordsFile}. Hand them out, then delete it.`);
}
