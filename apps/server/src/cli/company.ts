import type { Command } from 'commander';
import { z } from 'zod';
import { addCompany, changeCompany, listCompanies } from '../operator/companies.ts';
import { nameSchema } from '../operator/fields.ts';
import { printTable } from './output.ts';
import { checked, parseId, requireSome, withDb } from './shared.ts';

const CAP_HINT = 'A cap is a whole number from 1 to 1000000';
const parseCap = checked(z.coerce.number(CAP_HINT).int(CAP_HINT).min(1, CAP_HINT).max(1_000_000, CAP_HINT));

export function define(company: Command): void {
  company
    .command('add')
    .description('add a company, and print its id')
    .argument('<name>', "the company's name", checked(nameSchema))
    .action(async (name: string) => console.log(await withDb((db) => addCompany(db, name))));

  company
    .command('list')
    .description('list the companies')
    .action(async () =>
      printTable(
        ['id', 'name', 'release', 'erase_cap', 'retire_cap'],
        (await withDb(listCompanies)).map((each) => [
          each.id,
          each.name,
          each.platformRelease,
          each.eraseCapPerHour,
          each.retireCapPerHour,
        ]),
      ),
    );

  company
    .command('set')
    .description("change a company's name or limits")
    .argument('<id>', "the company's id", parseId)
    .option('--name <name>', 'a new name', checked(nameSchema))
    .option('--erase-cap <count>', 'how many phones its managers may erase in an hour', parseCap)
    .option('--retire-cap <count>', 'how many phones its managers may retire in an hour', parseCap)
    .action((id: string, options: { name?: string; eraseCap?: number; retireCap?: number }) => {
      const { name, eraseCap, retireCap } = requireSome(options);
      return withDb((db) =>
        changeCompany(db, id, { name, eraseCapPerHour: eraseCap, retireCapPerHour: retireCap }),
      );
    });
}
