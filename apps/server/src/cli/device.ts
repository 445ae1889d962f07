import type { Command } from 'commander';
import { listDevices, purgeDevice } from '../operator/devices.ts';
import { printTable } from './output.ts';
import { companyOption, parseId, withDb } from './shared.ts';

export function printDevices(devices: Awaited<ReturnType<typeof listDevices>>): void {
  printTable(
    ['id', 'number', 'label', 'model', 'last_check_in', 'retired'],
    devices.map((each) => [
      each.id,
      each.msisdn,
      each.ownerLabel,
      each.model,
      each.lastCheckInAt,
      each.retiredAt,
    ]),
  );
}

export function define(device: Command): void {
  device
    .command('list')
    .description("list a company's phones, retired ones included")
    .addOption(companyOption())
    .action(async ({ company }: { company: string }) =>
      printDevices(await withDb((db) => listDevices(db, { companyId: company }))),
    );

  device
    .command('purge')
    .description("delete a retired phone's fixes and app list, for good")
    .argument('<id>', 'the id shown by "fdm device list"', parseId)
    .action(async (id: string) => {
      const { fixes, appLists } = await withDb((db) => purgeDevice(db, id));
      console.log(`Fixes deleted: ${fixes}. App lists deleted: ${appLists}.`);
    });
}
