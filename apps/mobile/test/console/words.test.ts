import {
  COMMAND_STATES,
  COMMAND_TYPES,
  DAY_MS,
  ERASE_STATUSES,
  HOUR_MS,
  MINUTE_MS,
  UNFINISHED_ERROR,
  type AuditEvent,
  type Command,
  type Device,
  type EraseStatus,
  WORDING,
} from '@fdm/contract';
import { describeEvent } from '@/lib/utils/activity-words';
import { describeCommand } from '@/lib/utils/command-words';
import {
  adviceFor,
  describePinUnlock,
  describeStanding,
  doubtPosition,
  judgeAbility,
  whyNoPosition,
} from '@/lib/utils/device-words';
import { formatAgo, formatDistance, formatTime } from '@/lib/utils/format';
import { fakeWorld } from '../../../../packages/agent/test/support/world';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ timeZone: null, uses24hourClock: true }],
}));

const NOW = new Date(2027, 0, 6, 14, 30).getTime();
const ago = (ms: number) => new Date(NOW - ms).toISOString();
const LOST = { lost: true, lostAt: ago(HOUR_MS), state: 'lost' } as const;

let healthy: Device;
beforeAll(async () => {
  const reported = await (await (await fakeWorld()).addPhone()).detail();
  const position = { ...reported.position!, takenAt: ago(MINUTE_MS) };
  healthy = {
    ...reported,
    position,
    lastFixAt: position.takenAt,
    lastCheckInAt: ago(MINUTE_MS),
    push: 'ready',
  };
});

const device = (facts: Partial<Device> = {}): Device => ({ ...healthy, ...facts });
const command = (type: Command['type'], state: Command['state'], more: Partial<Command> = {}): Command => ({
  ...{ id: 'c', deviceId: 'd', type, state, payload: { message: 'Call us' }, error: null, result: null },
  ...{ issuedBy: 'm', issuedByName: 'Morgan', timeline: [] },
  ...{ issuedAt: ago(HOUR_MS), updatedAt: ago(28 * MINUTE_MS), expiresAt: ago(HOUR_MS - 7 * DAY_MS) },
  ...more,
});
const erase = (status: EraseStatus, error: string | null = null): Partial<Device> => ({
  erase: { commandId: 'c', status, at: ago(28 * MINUTE_MS), scope: 'device', error },
});
const standing = (facts: Partial<Device>, ...history: Command[]) =>
  describeStanding(device(facts), history, NOW).map(({ title, body }) => `${title} | ${body}`);

describe('a waiting command', () => {
  const waiting = (facts: Partial<Device>) => describeCommand(command('lock', 'queued'), device(facts), NOW);

  test('says when the phone was seen, and when it expires', () => {
    expect(waiting({})).toBe('Waiting for the phone, last seen 1 min ago. Expires 13 Jan, 13:30.');
  });
  test('names push as the cause only while the phone is still calling', () => {
    expect(waiting({ push: 'not_configured' })).toContain('Push is not set up');
    expect(waiting({ push: 'not_configured', lastCheckInAt: ago(3 * HOUR_MS) })).toBe(
      'Waiting for the phone, last seen 3 h ago. It may be off, offline, or restarted and not yet unlocked. Expires 13 Jan, 13:30.',
    );
  });
  test('suggests a pause only for a silent work profile', () => {
    expect(waiting({ activationMode: 'work_profile' })).not.toContain('paused');
    expect(waiting({ activationMode: 'work_profile', lastCheckInAt: ago(HOUR_MS) })).toContain(
      'may simply be paused',
    );
  });
});

test.each(COMMAND_TYPES.flatMap((type) => COMMAND_STATES.map((state) => [type, state] as const)))(
  'a %s that is %s has whole sentences, and claims a result only when done',
  (type, state) => {
    const words = describeCommand(command(type, state), device(), NOW);
    expect(words).toMatch(/^[A-Z].*[^.]\.$/);
    expect(words).not.toMatch(/undefined|null|Erased/);
    if (state !== 'done') expect(words).not.toMatch(/Locked|Ringing|Answered|removed|reached|Erase started/);
  },
);

describe('a lock', () => {
  test('says what holds the phone, and how the message was shown', () => {
    const result: Command['result'] = {
      heldBy: 'lock_task',
      shownAs: ['held_overlay', 'lock_screen_text', 'notification'],
    };
    expect(standing({ locked: true }, command('lock', 'done', { result }))).toEqual([
      'Locked at 14:02 | Locked, and held by an overlay that only Unlock removes. Message shown as an overlay that cannot be left, lock-screen text and a notification.',
    ]);
  });

  test('is not said to have failed where the phone cannot see its own PIN', () => {
    const lock = command('lock', 'failed', { error: 'Cannot tell', result: { shownAs: ['notification'] } });
    expect(standing({ ...LOST, screenLockSet: null }, lock)[1]).toMatch(/^Lock not confirmed/);
  });

  test('still holds while its unlock is on the way', () => {
    expect(standing({ locked: true }, command('unlock', 'queued'))[0]).toMatch(
      /^Locked \|.*An unlock is on its way/,
    );
  });

  test.each<[Partial<Command>, string]>([
    [{ state: 'queued' }, 'Not locked yet | Waiting for the phone'],
    [{ state: 'delivered' }, 'Lock not confirmed | The phone has received this'],
    [{ state: 'failed', error: UNFINISHED_ERROR }, 'Lock not confirmed | The phone received this but never'],
    [
      { state: 'failed', error: 'No screen lock set', result: { shownAs: [] } },
      'Not locked | No screen lock set. The message could not be shown.',
    ],
    [{ state: 'expired' }, 'it gets a new lock when it next calls'],
    [{ type: 'unlock', state: 'done' }, 'Not locked | No lock that the phone has confirmed'],
  ])('of a lost phone, %j, is never shown as holding it', (lock, words) => {
    const said = standing(LOST, command('lock', 'queued', lock))[1];
    expect(said).toContain(words);
    expect(said).toMatch(/Change the passwords of the accounts on it\.$/);
  });

  test('that did not hold is told of for three days on a phone that is not lost', () => {
    const failed = command('lock', 'failed', { error: WORDING.noScreenLock });
    const done = command('lock', 'done');
    expect(standing({}, failed)).toEqual(['Not locked | No screen lock set.']);
    expect(standing({}, command('lock', 'expired'))[0]).toMatch(/^Not locked \|.*will never run\.$/);
    expect(standing({ pinUnlockedAt: ago(0) }, done)[0]).toMatch(/^Unlocked on the phone \| At 14:30/);

    expect(standing({}, { ...failed, updatedAt: ago(4 * DAY_MS) })).toEqual([]);
    expect(standing({ pinUnlockedAt: ago(4 * DAY_MS) }, done)).toEqual([]);
    expect(standing({}, command('unlock', 'done'), failed)).toEqual([]);
  });

  test('cleared on a lost phone raises the question, with only the remedies that are left', () => {
    const asked = (facts: Partial<Device>) =>
      describePinUnlock(device({ ...LOST, pinUnlockedAt: ago(0), ...facts }), NOW)?.body;
    expect(asked({})).toMatch(/^At 14:30 .*lock it again or erase it\.$/);
    expect(asked({ retiredAt: ago(0), held: true })).toMatch(/not them, erase it\.$/);
    expect(asked({ eraseScope: 'none' })).toMatch(/not them, lock it again\.$/);
    expect(asked(erase('waiting'))).not.toContain('erase it');
    for (const facts of [{ lost: false }, { locked: true }, erase('started')])
      expect(asked(facts)).toBeUndefined();
  });
});

describe('an erase', () => {
  const EXPECTED: Record<EraseStatus, string | RegExp> = {
    waiting: /^Erase waiting \| Nothing is erased yet.*Expires 13 Jan, 14:02\.$/,
    delivered: 'has not yet said that it started',
    maybe_erased: 'May have been erased | The phone received the erase at 14:02',
    starting: 'about to erase',
    started: 'Erase started on the phone at 14:02; silent since |',
    failed: 'Erase failed | Refused. Assume that its data is still there.',
    expired: 'so nothing was erased',
  };
  test.each(ERASE_STATUSES)('that is %s comes first, and says what is known', (status) => {
    expect(standing({ ...LOST, ...erase(status, 'Refused.') })[0]).toMatch(EXPECTED[status]);
  });

  test.each<Partial<Device>>([{ adminActive: false }, { eraseScope: 'none' }])(
    'is not offered for a phone with %j',
    (facts) => {
      const retired = { ...LOST, ...erase('failed'), retiredAt: ago(0), held: true };
      expect(standing(retired).join()).toMatch(/send the erase again.*can still be erased/);
      expect(standing({ ...retired, ...facts }).join()).not.toMatch(
        /send the erase again|can still be erased/,
      );
    },
  );

  test('that has started ends all talk of locks and following', () => {
    const words = standing({
      ...LOST,
      ...erase('started'),
      locked: true,
      retiredAt: ago(0),
      held: true,
    }).join();
    expect(words).not.toMatch(/lock|every 2 min|can still be erased/i);
  });
});

test('a lost phone is said to be followed only once it has heard, and only if it can be found', () => {
  const locate = { ok: false, reason: 'Location disabled by user', advice: null };
  expect(standing(LOST)[0]).toContain('While it has a connection');
  expect(standing({ ...LOST, lastCheckInAt: ago(2 * HOUR_MS) })[0]).toContain('Once it hears of this');
  expect(standing({ ...LOST, protection: { ...healthy.protection, locate } })[0]).not.toContain(
    'every 2 min',
  );
  expect(standing({ ...LOST, retiredAt: ago(0), held: true }).join()).toMatch(
    /^(?!.*every 2 min).*not released/,
  );
});

describe('protection', () => {
  const noPin = { ok: false, reason: WORDING.noScreenLock, advice: 'Ask the employee to set a PIN.' };

  test('promises nothing at once of a phone that has stopped calling', () => {
    const verdict = (facts: Partial<Device>) =>
      judgeAbility(device(facts), healthy.protection.lock, NOW).label;
    expect(verdict({})).toBe('Would work');
    expect(verdict({ lastCheckInAt: ago(3 * HOUR_MS) })).toBe('Once it reconnects');
  });
  test.each<[Partial<Device>, string]>([
    [{ activationMode: 'fully_managed', osVersion: '9' }, 'By overlay only'],
    [{ activationMode: 'fully_managed', osVersion: '8.0' }, 'Would not work'],
    [{ activationMode: 'admin', osVersion: '13' }, 'Would not work'],
  ])('with no PIN, %j, locks: %s', (facts, label) => {
    expect(judgeAbility(device(facts), noPin, NOW)).toEqual({ tone: 'warning', label });
  });
  test('asks nothing of the employee once the phone is missing', () => {
    expect(adviceFor(device(), noPin)).toBe(noPin.advice);
    expect(adviceFor(device(LOST), noPin)).toBeNull();
  });
});

describe('a position', () => {
  const takenAgo = (ms: number) => ({
    position: { ...healthy.position!, takenAt: ago(ms) },
    lastFixAt: ago(ms),
  });
  const doubt = (facts: Partial<Device>) => doubtPosition(device(facts), NOW)?.body;

  test('goes stale sooner on a lost phone', () => {
    expect(doubt(takenAgo(10 * MINUTE_MS))).toBeUndefined();
    expect(doubt({ ...takenAgo(10 * MINUTE_MS), ...LOST })).toBe('It was last seen 1 min ago.');
  });
  test('is doubted at once when a newer fix was passed over', () => {
    expect(doubt({ lastFixAt: ago(0) })).toContain(
      'Its newest fix, from 14:30, was too vague to use, or faked.',
    );
  });
  test('that is missing has its cause', () => {
    const why = (facts: Partial<Device>) => whyNoPosition(device({ position: null, ...facts }), NOW);
    expect(why({ lastFixAt: null })).toContain('Locate now');
    expect(why({})).toContain('too vague');
    expect(why({ lastFixAt: ago(31 * DAY_MS) })).toContain('over 30 days old');
    expect(why({ retiredAt: ago(0) })).toContain('retired');
  });
});

test.each<[Partial<AuditEvent>, Partial<ReturnType<typeof describeEvent>>]>([
  [{ action: 'device.pin_unlocked', actorId: 'd', actorName: 'Amara' }, { actor: 'reported by the phone' }],
  [
    { action: 'command.expired', detail: { type: 'erase' } },
    { title: 'Erase expired', actor: null },
  ],
  [
    { action: 'command.done', detail: { type: 'erase' } },
    { title: 'Erase started on the phone; silent since' },
  ],
  [{ action: 'device.purged' }, { actor: 'by the platform operator' }],
  [{ action: 'line.added', deviceId: null, detail: { count: 1200 } }, { title: '1,200 lines registered' }],
  [
    { action: 'device.location_changed', detail: { from: 'enforced', to: 'denied' } },
    { note: 'Enforced by policy → Denied' },
  ],
  [
    { action: 'line.changed', detail: { field: 'ownerLabel', from: 'denied', to: 'Van' } },
    { note: 'Label: denied → Van' },
  ],
])('the event %j reads %j', (facts, words) => {
  const event = { actorId: null, actorName: null, deviceId: 'd', detail: {}, ...facts } as AuditEvent;
  expect(describeEvent(event)).toMatchObject(words);
});

test('times carry their day and year only when those differ, and ages round down', () => {
  expect([0, DAY_MS, 10 * DAY_MS].map((ms) => formatTime(ago(ms), NOW))).toEqual([
    '14:30',
    '14:30 on 5 Jan',
    '14:30 on 27 Dec 2026',
  ]);
  expect([-MINUTE_MS, HOUR_MS - 1, 2 * DAY_MS - 1, 2 * DAY_MS].map((ms) => formatAgo(ago(ms), NOW))).toEqual([
    'just now',
    '59 min ago',
    '47 h ago',
    '2 days ago',
  ]);
  expect([8.4, 999.6, 1250].map(formatDistance)).toEqual(['8 m', '1 km', '1.3 km']);
});
