import { SECOND_MS, type Command } from '@fdm/contract';
import { SYSTEM_CALL_MS, within } from '../async.ts';
import type { Session } from '../session.ts';
import { done, type Outcome } from './outcome.ts';

const RING_S = 120;
const KEPT_MESSAGES = 20;

/** Done means that playback started. Android can still mute it without saying so. */
export async function ring(session: Session): Promise<Outcome> {
  const { clock, system } = session.ports;
  const { muted } = await within(clock, SYSTEM_CALL_MS, system.ring(RING_S));
  await session.note(() => ({ ringingUntil: session.now() + RING_S * SECOND_MS }));
  return done({ muted });
}

/** Kept for the Status screen, which is the only place it shows when notifications are off. */
export async function keepMessage(
  session: Session,
  command: Command,
  notified: Promise<boolean>,
): Promise<Outcome> {
  const { id, payload, issuedByName, issuedAt } = command;
  const message = { id, text: payload.message ?? '', from: issuedByName, at: Date.parse(issuedAt) };
  await session.save(({ messages }) => ({
    messages: [message, ...messages.filter((other) => other.id !== id)].slice(0, KEPT_MESSAGES),
  }));
  const { granted } = await session.phone.read();
  return done({ shownAs: granted.notifications && (await notified) ? ['notification'] : [] });
}
