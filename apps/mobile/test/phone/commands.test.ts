import { fakeWorld } from '../../../../packages/agent/test/support/world.ts';
import { latestApp } from '../support/app';

jest.mock('@fdm/agent', () => require('../support/app').agentInsideApp);
jest.spyOn(console, 'warn').mockImplementation(() => undefined);

test('a push to a closed app locks the phone and shows a notification', async () => {
  const phone = await (await fakeWorld()).addPhone();
  phone.kill();
  expect(await phone.command('lock', { message: 'Call 555 0100' })).toMatchObject({
    state: 'done',
    result: { heldBy: 'pin', shownAs: ['held_overlay', 'lock_screen_text', 'notification'] },
  });
  expect(phone.state.lock?.plan.message).toBe('Call 555 0100');
  expect(phone.callsTo('notifier.show')).toHaveLength(1);
});

test('C2: the manager sees Android’s reason for a refused erase, without Expo’s wrapping', async () => {
  const phone = await (await fakeWorld()).addPhone();
  phone.faults.wipe = 'throws';
  const { state, error } = await phone.command('erase');
  expect(state).toBe('failed');
  expect(error).toMatch(/^[\w ]+: SecurityException: Factory reset is not allowed on this phone$/);
});

test('an app on screen checks in when the network returns, and not on other changes', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  phone.openApp();
  await phone.agent.refresh();
  latestApp().appState.currentState = 'active';
  const checkInsAfter = async (isInternetReachable: boolean) => {
    latestApp().reportNetwork({ isConnected: true, isInternetReachable });
    await world.clock.settle();
    return phone.routesCalled.filter((route) => route === 'checkIn').length;
  };

  expect(await checkInsAfter(true)).toBe(0);
  expect(await checkInsAfter(false)).toBe(0);
  expect(await checkInsAfter(true)).toBe(1);
  expect(await checkInsAfter(true)).toBe(1);

  latestApp().appState.currentState = 'background';
  expect(await checkInsAfter(false)).toBe(1);
  expect(await checkInsAfter(true)).toBe(1);
});

test('a movement event that carries only an error is ignored', async () => {
  const phone = await (await fakeWorld()).addPhone();
  phone.openApp();
  await phone.agent.refresh();
  await latestApp().tasks.get('fdm.movement')!({ data: {} });
  expect(phone.traffic).toEqual([]);
});
