import type { AgentStatus, Right } from '@fdm/agent';
import { SECOND_MS } from '@fdm/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { loadPhone, type Phone } from '@/lib/phone/runtime';
import { serverUrl } from '@/lib/phone/server-url';
import { store } from '@/lib/storage/store';

const GUIDED_KEY = 'guided-device';
const WORK_PROFILE_KEY = 'work-profile-chosen';
/** Keeps ages current, and notices a switch moved in quick settings, which sends the app no event. */
const REREAD_MS = 15 * SECOND_MS;

export interface LinkedPhone extends Phone {
  status: AgentStatus;
}

interface PhoneLink {
  /** `absent` is a browser. `failed` is a phone whose storage or system could not be read. */
  state: 'loading' | 'absent' | 'failed' | 'ready';
  phone?: LinkedPhone;
  /** The enrolment whose guided set-up was seen to its end. */
  guidedDeviceId: string | null;
  /** This copy of the app asked Android for a work profile, and was not told that it failed. */
  workProfileChosen: boolean;
}

export const usePhoneState = create<PhoneLink>(() => ({
  state: 'loading',
  guidedDeviceId: null,
  workProfileChosen: false,
}));

/** Loads the agent and follows its status. Called again to retry after a failure. */
export async function linkPhone(): Promise<void> {
  try {
    const phone = await loadPhone();
    if (!phone) return usePhoneState.setState({ state: 'absent' });
    usePhoneState.setState({
      guidedDeviceId: await store.get(GUIDED_KEY),
      workProfileChosen: (await store.get(WORK_PROFILE_KEY)) === 'true',
    });
    const publish = (status: AgentStatus): void => {
      const before = usePhoneState.getState().phone?.status;
      usePhoneState.setState({ state: 'ready', phone: { ...phone, status } });
      // The manager hears of a right that was granted or taken away now, not at the next tick.
      if (before?.enrolment && before.phone.missingRights.join() !== status.phone.missingRights.join())
        void phone.agent.wake('manual');
    };
    publish(await phone.agent.refresh());
    phone.agent.subscribe(publish);
  } catch {
    usePhoneState.setState({ state: 'failed' });
  }
}

/** For the root layout: while the app is in front, its status is current and commands arrive at once. */
export function usePhoneLink(): void {
  const agent = usePhoneState((link) => link.phone?.agent);
  const deviceId = usePhoneState((link) => link.phone?.status.enrolment?.deviceId);

  useEffect(() => void linkPhone(), []);

  useEffect(() => {
    if (!agent) return;
    // A failed read leaves the last status on screen, and the next one tries again.
    const reread = (): void => void agent.refresh().catch(() => undefined);
    let inFront = new AbortController();
    const follow = (state: string): void => {
      inFront.abort();
      if (state === 'background') return;
      inFront = new AbortController();
      const timer = setInterval(reread, REREAD_MS);
      inFront.signal.addEventListener('abort', () => clearInterval(timer));
      reread();
      void agent.wake('foreground');
      void agent.listen(inFront.signal);
    };
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => {
      subscription.remove();
      inFront.abort();
    };
  }, [agent, deviceId]);
}

/** Undefined while loading. A phone that cannot be read counts as enrolled, so that its error is shown. */
export function useEnrolled(): boolean | undefined {
  return usePhoneState(({ state, phone }) =>
    state === 'loading' ? undefined : state === 'failed' || Boolean(phone?.status.enrolment),
  );
}

/** For screens under the device layout, which shows them only once the phone is linked. */
export function usePhone(): LinkedPhone {
  const phone = usePhoneState((link) => link.phone);
  if (!phone) throw new Error('The phone is not linked yet');
  return phone;
}

/** True from enrolment until the guided set-up is finished, even if the app is killed in between. */
export function useGuideDue(): boolean {
  return usePhoneState(({ phone, guidedDeviceId }) => {
    const enrolment = phone?.status.enrolment;
    return enrolment?.standing === 'managed' && enrolment.deviceId !== guidedDeviceId;
  });
}

export function finishGuide(deviceId: string): void {
  usePhoneState.setState({ guidedDeviceId: deviceId });
  // If this is not saved, the guide merely shows once more.
  store.set({ [GUIDED_KEY]: deviceId }).catch(() => undefined);
}

async function chooseWorkProfile(workProfileChosen: boolean): Promise<void> {
  await store.set({ [WORK_PROFILE_KEY]: String(workProfileChosen) });
  usePhoneState.setState({ workProfileChosen });
}

/** Says whether Android made one. The choice is saved first, since the app may be killed meanwhile. */
export async function createWorkProfile({ agent, prompts, status }: LinkedPhone): Promise<boolean> {
  // The copy inside the profile starts with empty storage, so it is handed what this one knows.
  const extras = { ...status.phone.provisioned, serverUrl: (await serverUrl()) ?? undefined };
  await chooseWorkProfile(true);
  const made = await prompts.createWorkProfile(extras);
  await (made ? agent.refresh() : chooseWorkProfile(false));
  return made;
}

/** True in the personal copy of the app while its work profile exists. Enrolling here would expose the whole phone. */
export function useHasWorkCopy(): boolean {
  const { mode, canCreateWorkProfile } = usePhone().status.phone;
  return usePhoneState((link) => link.workProfileChosen) && mode === 'admin' && !canCreateWorkProfile;
}

/** What was changed in Settings is read when the app comes back to the front. */
export function useOpenSettings(): UseMutationResult<void, Error, Right> {
  const { prompts } = usePhone();
  return useMutation({ mutationFn: (right) => prompts.openSettings(right) });
}
