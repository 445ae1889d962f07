import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '../apps/server/src/serve.ts';
import { readSettings } from '../apps/server/src/settings.ts';
import { expect, test } from './support/index.ts';

test('a real server has neither the simulated phone nor the demo’s clock', async ({ page }) => {
  const FDM_DATA_DIR = await mkdtemp(join(tmpdir(), 'fdm-serve-'));
  const { FDM_CONSOLE_DIR } = process.env;
  const server = await startServer(
    readSettings({ PORT: '0', FDM_LOG_LEVEL: 'error', FDM_DATA_DIR, FDM_CONSOLE_DIR }),
  );
  try {
    const fetched: string[] = [];
    page.on('request', (request) => fetched.push(request.url()));
    await page.goto(`${server.url}/console/simulator`);
    await expect(page.getByText('Not available')).toBeVisible();
    expect(fetched.filter((url) => /SimulatorScreen|\/demo\//.test(url))).toEqual([]);

    const clock = `${server.url}/demo/clock`;
    expect((await page.request.get(clock)).status()).toBe(404);
    expect((await page.request.post(clock, { data: { to: Date.now() } })).status()).toBe(404);
  } finally {
    await page.close();
    await server.close();
    await rm(FDM_DATA_DIR, { recursive: true, force: true });
  }
});

test('the simulated phone says so, and its settings refuse what policy holds', async ({
  handset,
  company,
}) => {
  await handset.enrol(await company.addLine('Robin Hale'), 'Fully managed');
  await expect(handset.page.getByText('Simulated', { exact: true })).toBeVisible();
  await handset.page.getByRole('radio', { name: 'Denied' }).click();
  await expect(handset.page.getByText('Android refused that change')).toBeVisible();
  await expect(handset.page.getByRole('radio', { name: 'Always' })).toBeChecked();

  const opening = handset.page.context().waitForEvent('page');
  await handset.control('Open the console');
  await expect((await opening).getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('a day passes on the simulated phone while the manager watches, still signed in', async ({
  handset,
  desk,
  company,
}) => {
  await handset.enrol(await company.addLine('Robin Hale'), 'Fully managed');
  await desk.signIn(company);
  await desk.row('Robin Hale').click();
  await handset.passTime('1 day');
  await desk.page.reload();
  await expect(desk.location).toContainText(/9[5-7] fixes/);
  await expect(desk.state('Active')).toBeVisible();
});
