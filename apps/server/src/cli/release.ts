import { CURRENT_RELEASE, isNewerRelease, releaseSchema } from '@fdm/contract';
import type { Command } from 'commander';
import { changeCompany, listCompanies } from '../operator/companies.ts';
import { printTable, tell } from './output.ts';
import { checked, companyOption, withDb } from './shared.ts';

export function define(release: Command): void {
  release
    .command('set')
    .description('record the platform release that a company is on')
    .addOption(companyOption())
    .argument('<release>', `numbers and dots, like ${CURRENT_RELEASE}`, checked(releaseSchema))
    .action(async (platformRelease: string, { company }: { company: string }) => {
      await withDb((db) => changeCompany(db, company, { platformRelease }));
      if (isNewerRelease(platformRelease, CURRENT_RELEASE)) {
        tell(
          `This version of the app supports up to ${CURRENT_RELEASE}, so its phones will show "Update the app".`,
        );
      }
    });

  release
    .command('list')
    .description("list each company's release")
    .action(async () =>
      printTable(
        ['company', 'name', 'release'],
        (await withDb(listCompanies)).map(({ id, name, platformRelease }) => [id, name, platformRelease]),
      ),
    );
}
