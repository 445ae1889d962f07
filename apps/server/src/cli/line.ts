import { msisdnSchema } from '@fdm/contract';
import type { Command } from 'commander';
import { nameSchema } from '../operator/fields.ts';
import { importLines, readLines } from '../operator/line-import.ts';
import { addLine, listLines, relabelLine } from '../operator/lines.ts';
import { printTable } from './output.ts';
import { checked, companyOption, tellImported, withDb } from './shared.ts';

export function define(line: Command): void {
  line
    .command('add')
    .description('register a line, and print its id')
    .addOption(companyOption())
    .requiredOption('--msisdn <number>', 'the number, with its country code', checked(msisdnSchema))
    .requiredOption('--label <label>', 'whose phone it is', checked(nameSchema))
    .action(async ({ company, msisdn, label }: { company: string; msisdn: string; label: string }) =>
      console.log(await withDb((db) => addLine(db, { companyId: company, msisdn, ownerLabel: label }))),
    );

  line
    .command('list')
    .description("list a company's lines")
    .addOption(companyOption())
    .action(async ({ company }: { company: string }) => {
      const lines = await withDb((db) => listLines(db, company));
      printTable(
        ['id', 'number', 'label', 'device'],
        lines.map(({ id, msisdn, ownerLabel, deviceId }) => [id, msisdn, ownerLabel, deviceId]),
      );
    });

  line
    .command('set')
    .description('relabel a line, and the phone enrolled on it')
    .argument('<line>', "the line's id or number")
    .requiredOption('--label <label>', 'the new label', checked(nameSchema))
    .action((which: string, { label }: { label: string }) => withDb((db) => relabelLine(db, which, label)));

  line
    .command('import')
    .description('register every line in a CSV file, or none if a row is at fault')
    .addOption(companyOption())
    .argument('<file>', 'UTF-8 CSV with the columns number and label')
    .option('--add-plus', 'read 447400123456 as +447400123456, where a spreadsheet dropped the plus')
    .action(async (file: string, { company, addPlus }: { company: string; addPlus?: boolean }) => {
      const lines = readLines(file, { addPlus });
      tellImported('line', lines.length, await withDb((db) => importLines(db, company, lines)));
    });
}
