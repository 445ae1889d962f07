import type { Phone } from './runtime';

/** A browser is no phone, unless this page is the screen of the demo's simulated one. */
export async function loadPhone(): Promise<Phone | null> {
  if (!window.frameElement) return null;
  const { connectToPhone } = await import('@/demo/connect');
  return connectToPhone(window.frameElement);
}
