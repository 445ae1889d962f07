// react-native-maps#5611: Android crashes when a map mounts in a build that has no key.
import { REQUEST_TIMEOUT_MS, type Device } from '@fdm/contract';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { fakeWorld } from '../../../../packages/agent/test/support/world.ts';
import { LocationCard } from '../../components/device/LocationCard';
import { build } from '../../lib/phone/build';

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  const nothing = () => null;
  return {
    __esModule: true,
    default: () => <View testID="google-map" />,
    Circle: nothing,
    Marker: nothing,
    Polyline: nothing,
  };
});
jest.mock('../../lib/hooks/use-devices', () => ({ useTrail: () => ({}) }));

let device: Device;

beforeAll(async () => {
  const phone = await (await fakeWorld()).addPhone({ position: { lat: 51.5, lng: -0.12 } });
  device = await phone.detail();
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function showLocation(): void {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <LocationCard device={device} tall={false} />
    </QueryClientProvider>,
  );
}

function expectPositionInWords(): void {
  expect(screen.getByText(/^51\.\d+, -0\.1\d+$/)).toBeOnTheScreen();
  expect(screen.getByText(/Fix taken .*\d:\d\d/)).toBeOnTheScreen();
}

test('with no key, no map is mounted, and the position and its time are shown', () => {
  showLocation();
  expect(screen.queryByTestId('google-map')).toBeNull();
  expectPositionInWords();
});

test('with a key and no tiles, the map is given up, and the position and its time stay', () => {
  jest.replaceProperty(build, 'hasMapsKey', true);
  showLocation();
  expect(screen.getByTestId('google-map')).toBeOnTheScreen();
  expectPositionInWords();

  act(() => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));
  expect(screen.queryByTestId('google-map')).toBeNull();
  expectPositionInWords();
});
