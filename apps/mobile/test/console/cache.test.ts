// async-storage#617: Android cannot read back a value over 2 MB, and the fix buffer shares the same 6 MB.
import { DAY_MS } from '@fdm/contract';
import { closeCache, KEPT_OFFLINE, openCache, queryClient } from '@/lib/api/cache';
import { store } from '@/lib/storage/store';

const saved = () => store.get('console-cache');
const letItSave = () => jest.advanceTimersByTimeAsync(2000);

async function fetched(name: string, data: unknown): Promise<void> {
  await queryClient.fetchQuery({ ...KEPT_OFFLINE, queryKey: [name], queryFn: () => data });
  await jest.advanceTimersByTimeAsync(1);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await openCache('morgan');
});
afterEach(closeCache);

test('however much is viewed, the newest that fits is kept, and of a list only its first page', async () => {
  for (let phone = 0; phone < 100; phone++) await fetched(`phone ${phone}`, '漢'.repeat(50_000));
  await fetched('huge', 'x'.repeat(3_000_000));
  await fetched('fleet', { pages: ['first', 'second'], pageParams: [null, 'cursor'] });
  await letItSave();
  expect(new TextEncoder().encode((await saved())!).length).toBeLessThan(2_000_000);

  await openCache('morgan');
  expect(queryClient.getQueryData(['fleet'])).toEqual({ pages: ['first'], pageParams: [null] });
  expect(['phone 99', 'phone 0', 'huge'].map((name) => Boolean(queryClient.getQueryData([name])))).toEqual([
    true,
    false,
    false,
  ]);
});

test('a position is dropped after a week, even though the console is used every day', async () => {
  await fetched('old phone', 'a position');
  for (let day = 1; day <= 8; day++) {
    await letItSave();
    jest.setSystemTime(Date.now() + DAY_MS);
    await openCache('morgan');
    await fetched('fleet', day);
    await letItSave();
    expect((await saved())!.includes('a position')).toBe(day < 7);
  }
});

test('a save that comes due after sign-out writes nothing', async () => {
  await fetched('first', 1);
  await fetched('second', 2);
  await closeCache();
  await letItSave();
  expect(await saved()).toBeNull();
});

test('an unreadable cache is discarded', async () => {
  for (const level of ['error', 'warn'] as const)
    jest.spyOn(console, level).mockImplementationOnce(() => undefined);
  await closeCache();
  await store.set({ 'console-cache': '{"clientState":' });
  await openCache('morgan');
  await fetched('fleet', 'fresh');
  await letItSave();
  expect(await saved()).toContain('fresh');
});
