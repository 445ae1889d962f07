export type { Faults } from './android/machine.ts';
export type { Choice, Holder, Prompt } from './android/prompts.ts';
export type { Screen } from './android/screen.ts';
export { LOCATION_ACCESS, type LocationAccess } from './android/settings.ts';
export { ANDROID_VERSIONS, PHONE_MODES, type App, type PhoneMode, type PhoneState } from './android/state.ts';
export { SimClock } from './clock.ts';
export { SimulatedPhone, type PhoneOptions } from './phone.ts';
export { seededRandom } from './random.ts';
export { fetchTransport, type SimTransport } from './transport.ts';
