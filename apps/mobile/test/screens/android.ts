// The whole app under its real router and Android prompts, with a simulated phone's agent and the fake API.
import type { HttpRequest } from '@fdm/agent';
import type { Role } from '@fdm/contract';
import type { PhoneOptions } from '@fdm/simulator';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { usePhoneState } from '@/lib/hooks/use-phone';
import { signOut } from '@/lib/stores/session';
import { DeviceControl } from '../../modules/device-control';
import { fakeWorld, type TestPhone } from '../../../../packages/agent/test/support/world';

let mockPhone: TestPhone;
let world: Awaited<ReturnType<typeof fakeWorld>>;
const appStateListeners = new Set<(state: AppStateStatus) => void>();

jest.mock('@/lib/phone/runtime', () => ({
  loadPhone: async () => ({ agent: mockPhone.agent, prompts: require('@/lib/phone/prompts').prompts }),
}));
jest.mock('@/lib/api/transport', () => ({
  transport: (request: HttpRequest) => mockPhone.world.backend.transport(request),
}));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => undefined }) }));
jest.mock('react-native-maps', () => ({}));
export const android = jest.mocked(DeviceControl);
export const foreground = jest.mocked(Location.requestForegroundPermissionsAsync);
export const background = jest.mocked(Location.requestBackgroundPermissionsAsync);
export const notifications = jest.mocked(Notifications.requestPermissionsAsync);

// The router's test kit brings Reanimated's own stand-in, which lacks this.
Object.assign(require('react-native-reanimated'), { useReducedMotion: () => true });

beforeEach(async () => {
  jest.useRealTimers();
  jest.clearAllMocks();
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  world = await fakeWorld();
  await AsyncStorage.clear();
});

afterEach(() => act(signOut));

/** Not enrolled. Its holder has granted nothing, unless `allowed` says otherwise. */
export function newPhone(options: Partial<PhoneOptions>): TestPhone {
  return (mockPhone = world.newPhone({ allowed: false, apiLevel: 33, ...options }));
}

export async function enrolledPhone(options: Partial<PhoneOptions>): Promise<TestPhone> {
  const phone = newPhone(options);
  await phone.enrol(await world.addLine());
  return phone;
}

/** Starts the app as its icon does. Storage outlasts this, and what was in memory does not. */
export function openApp(): void {
  mockPhone.kill();
  mockPhone.openApp();
  usePhoneState.setState(usePhoneState.getInitialState(), true);
  renderRouter('./app');
}

/** The user leaves for Settings, changes something that Android does not announce, and comes back. */
export async function visitSettings(change: () => void): Promise<void> {
  const become = (state: AppStateStatus) =>
    act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await become('background');
  change();
  await become('active');
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function heading(name: string): Promise<unknown> {
  return screen.findByRole('heading', { name });
}

export async function signIn(role: Role): Promise<void> {
  const { email } = world.api.addUser(world.companyId, role, 'Sam Field', 'password');
  await type('Email', email);
  await type('Password', 'password');
  await press('Sign in');
}
