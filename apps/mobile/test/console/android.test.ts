// The manager's screens under Android's preset, with the styles that Android gets. A browser shows none of this.
import type { Line } from '@fdm/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { createElement } from 'react';
import { Modal, Share, StyleSheet } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { queryClient } from '@/lib/api/cache';
import { build } from '@/lib/phone/build';
import { useAppearance } from '@/lib/stores/appearance';
import { PALETTES } from '@/lib/theme/palette';
import { heading, newPhone, openApp, press, signIn } from '../screens/android';
import { CodeCards } from '@/components/lines/CodeCards';
import { DOUBLE_TAP_MS } from '@/components/ui/Dialog';

// Replaces the empty stand-in of the file above with one that keeps what it is given.
jest.doMock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MapView extends Component {
    animateToRegion = () => undefined;
    render = () => createElement('MapView', { ...this.props, testID: 'map' });
  }
  const shapes = { Circle: 'Circle', Marker: 'Marker', Polyline: 'Polyline' };
  return { __esModule: true, default: MapView, PROVIDER_GOOGLE: 'google', ...shapes };
});
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

let css: string;

beforeAll(async () => {
  process.env.NATIVEWIND_OS = 'android';
  const tailwind = require('tailwindcss')(require('../../tailwind.config.js'));
  ({ css } = await require('postcss')(tailwind).process('@tailwind utilities;', { from: undefined }));
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
  useAppearance.setState({ choice: 'light' });
});

async function openDevice() {
  const { world } = newPhone({ mode: 'unmanaged' });
  const phone = await world.addPhone();
  const { position } = await phone.detail();
  openApp();
  await signIn('fleet_manager');
  await press(/Sam Field/, 'link');
  await screen.findByText(/Fix taken/);
  return { phone, position: position! };
}

const styleOf = (text: string) => StyleSheet.flatten(screen.getByText(text).props.style);
const pressBackButton = () => act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

test('with no key there is no map, every dialog opens and closes with Back, and a lock is sent', async () => {
  const { phone } = await openDevice();
  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByLabelText(/^Drawing of the position/)).toBeOnTheScreen();

  for (const action of ['Unlock', 'Message', 'Erase', 'Mark lost', 'Retire', 'Lock with message']) {
    await press(action);
    if (action === 'Lock with message')
      fireEvent.changeText(screen.getByPlaceholderText(/^For example/), 'Call the depot');
    await pressBackButton();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  }
  expect(await phone.history()).toEqual([]);

  await press('Lock with message');
  await act(async () => jest.advanceTimersByTime(DOUBLE_TAP_MS));
  await press(/^Lock$/);
  await screen.findByText('Not locked yet');
  expect(await phone.history()).toMatchObject([{ type: 'lock', payload: { message: 'Call the depot' } }]);
  await press(/Queued/);
  await heading('Lock command');
  await press('Back');
  await press('Installed apps', 'tab');
  await screen.findByText(/Snapshot taken/);
  await press('Back');
  await heading('Fleet');
  expect([...getWarnings()]).toEqual([]);
});

test("with a key, Google's map gets the marker and the circle, and replaces the drawing once it has tiles", async () => {
  const key = jest.replaceProperty(build, 'hasMapsKey', true);
  const { position } = await openDevice();
  const map = screen.getByTestId('map');
  const here = { latitude: position.lat, longitude: position.lng };
  const shape = (name: string) => within(map).UNSAFE_getByType(name as never).props;
  expect(map.props.provider).toBe('google');
  expect(shape('Marker').coordinate).toEqual(here);
  expect(shape('Circle')).toMatchObject({ center: here, radius: position.accuracyM });

  expect(screen.getByLabelText(/^Drawing of the position/)).toBeOnTheScreen();
  fireEvent(map, 'mapLoaded');
  expect(screen.queryByLabelText(/^Drawing of the position/)).toBeNull();
  key.restore();
});

test('fonts and colours reach Android, in a dialog too, and follow the theme', async () => {
  await openDevice();
  await press('Erase');
  expect(styleOf('Erase this phone')).toMatchObject({
    color: PALETTES.light.ink,
    fontFamily: 'Inter_600SemiBold',
    fontSize: 17,
    lineHeight: 24,
  });
  await act(async () => useAppearance.setState({ choice: 'dark' }));
  expect(styleOf('Erase this phone').color).toBe(PALETTES.dark.ink);
  expect(styleOf('Device info').color).toBe(PALETTES.dark.ink);
});

test("an enrolment code goes to Android's share sheet, with the link to the app", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const line = { ownerLabel: 'Isla', msisdn: '+447700900137' } as Line;
  const code = {
    code: '012345',
    expiresAt: '2099-01-01T00:00:00Z',
    appUrl: 'https://a.example',
    setupQr: '{}',
  };
  render(
    createElement(QueryClientProvider, { client: queryClient }, createElement(CodeCards, { line, code })),
  );
  expect(screen.getByLabelText('Set-up QR code')).toBeOnTheScreen();
  await press('Share');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/https:\/\/a\.example\n.*\+44 7700 900137 with the code 012345/),
  });
});
