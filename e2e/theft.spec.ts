import type { DemoCompany, RegisteredLine } from '../apps/server/src/demo/company.ts';
import type { Desk } from './support/desk.ts';
import type { Handset } from './support/handset.ts';
import { expect, test } from './support/index.ts';

const MESSAGE = 'Stolen from Northfield Logistics. Call 0161 496 0000.';

interface Cast {
  handset: Handset;
  desk: Desk;
  company: DemoCompany;
}

/** Lost, located, sent an erase while offline, and retired. */
async function loseAndRetire({
  handset,
  desk,
  company,
}: Cast): Promise<{ id: string; line: RegisteredLine }> {
  const line = await company.addLine('Robin Hale');
  const { id } = await handset.enrol(line, 'Fully managed');
  const position = async () => (await company.manager.call('getDevice', { id })).position!;
  await desk.signIn(company);
  await desk.row('Robin Hale').click();

  await desk.markLost(MESSAGE);
  await expect(handset.layer('Lock overlay')).toContainText(MESSAGE);
  await expect(desk.state('Lost')).toBeVisible();
  await expect(desk.command('Lock', 'Done')).toBeVisible();
  await expect(desk.command('Locate', 'Done')).toBeVisible();

  // A phone that lies still reports after 2 minutes, and the manager's screen follows one that moves.
  const first = await position();
  await handset.passTime('2 min');
  expect((await position()).takenAt > first.takenAt).toBe(true);
  await handset.control('Walk 300 m');
  await handset.passTime('2 min');
  const moved = await position();
  expect(Math.hypot(moved.lat - first.lat, moved.lng - first.lng)).toBeGreaterThan(0.002);
  await expect(desk.location).toContainText(`${moved.lat.toFixed(5)}, ${moved.lng.toFixed(5)}`);

  await handset.toggle('Airplane mode', true);
  await desk.erase('Robin Hale');
  await expect(desk.state('Wiping')).toBeVisible();
  await expect(desk.command('Erase', 'Queued')).toBeVisible();
  await desk.retire();
  await expect(desk.state('Retired')).toBeVisible();
  await expect(desk.state('Erase waiting')).toBeVisible();
  return { id, line };
}

test('a stolen phone is erased when it reconnects, though its line has gone to a new one', async ({
  handset,
  addHandset,
  desk,
  company,
}) => {
  const { id, line } = await loseAndRetire({ handset, desk, company });
  const replacement = await addHandset();
  const renewed = await replacement.enrol(line, 'Fully managed');
  await desk.page.goto('/console/fleet');
  await expect(desk.row('Robin Hale').filter({ hasText: 'Retired' })).toContainText('Erase waiting');
  await expect(desk.row('Robin Hale').filter({ hasText: 'Active' })).toBeVisible();

  await handset.toggle('Airplane mode', false);
  await expect(handset.layer('Erased')).toContainText('This phone was erased');
  await handset.passTime('2 min');
  await desk.open(id);
  await expect(desk.status).toContainText(/Erase started on the phone at .*\d\d:\d\d; silent since/);
  await expect(desk.command('Erase', 'Done')).toBeVisible();

  await expect(replacement.heading('Compliant')).toBeVisible();
  expect((await company.manager.call('listCommands', { id: renewed.id })).items).toEqual([]);
});

test('a stolen phone that is away for 8 days misses its erase, and stays locked', async ({
  handset,
  desk,
  company,
  addPhone,
}) => {
  const { id, line } = await loseAndRetire({ handset, desk, company });
  const renewed = await addPhone(line);
  const lastCheckInAt = async () => (await company.manager.call('getDevice', { id })).lastCheckInAt;
  const wentDarkAt = await lastCheckInAt();

  await handset.passTime('8 days');
  await handset.toggle('Airplane mode', false);
  await expect.poll(lastCheckInAt).not.toBe(wentDarkAt);
  await handset.passTime('15 min');
  await expect(handset.layer('Lock overlay')).toContainText(MESSAGE);
  await expect(handset.layer('Erased')).toBeHidden();

  await desk.open(id);
  await expect(desk.command('Erase', 'Expired')).toBeVisible();
  for (const state of ['Retired', 'Locked', 'Erase expired']) await expect(desk.state(state)).toBeVisible();

  // It can still be sent a new erase, which the phone that now has its line does not get.
  await desk.erase('Robin Hale');
  await handset.passTime('15 min');
  await expect(handset.layer('Erased')).toBeVisible();
  expect((await company.manager.call('listCommands', { id: renewed.id })).items).toEqual([]);
});
