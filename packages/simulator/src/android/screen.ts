import type { Prompt } from './prompts.ts';
import { canRun, type Notice, type PhoneState } from './state.ts';

/** What someone holding the phone would see and hear. */
export interface Screen {
  erased: PhoneState['erased'];
  /** The system's own, asking for the PIN. */
  lockScreen: { text: string | null; afterRestart: boolean } | null;
  /** Ours, drawn above everything else. `held` is lock task mode, which Home does not leave. */
  overlay: { message: string; held: boolean; dismissible: boolean } | null;
  emergencyCallsReachable: boolean;
  /** Newest first. */
  notifications: Notice[];
  ringing: boolean;
  prompt: Prompt | null;
  appOpen: boolean;
}

const SERVICE_NOTICE: Notice = {
  id: 'service',
  title: 'Managed by your company',
  body: 'This phone shares its location with your fleet manager',
};

export function screenOf(state: PhoneState, prompt: Prompt | null): Screen {
  const { lock } = state;
  const message = lock?.plan.message ?? '';
  const shownAs = lock?.shownAs ?? [];
  const held = shownAs.includes('held_overlay');
  const hasOverlay = lock && (held || shownAs.includes('overlay')) && !lock.overlayLeft;
  return {
    erased: state.erased,
    lockScreen: state.keyguardShowing
      ? {
          text: shownAs.includes('lock_screen_text') ? message : null,
          afterRestart: state.awaitingFirstUnlock,
        }
      : null,
    overlay: hasOverlay ? { message, held, dismissible: lock.plan.dismissible && !lock.pinSet } : null,
    // Before Android 9 lock task mode cannot be told to keep the lock screen, which is what offers them.
    emergencyCallsReachable: !(held && state.apiLevel < 28),
    notifications: [
      ...(shownAs.includes('notification')
        ? [{ id: 'lock', title: 'This phone is locked', body: message }]
        : []),
      ...state.notifications,
      ...(state.tick && state.granted.notifications && canRun(state) ? [SERVICE_NOTICE] : []),
    ],
    ringing: state.ringing !== null && !state.alarmsBlocked,
    prompt,
    appOpen: state.appOpen,
  };
}
