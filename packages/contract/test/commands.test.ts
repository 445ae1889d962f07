import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  COMMAND_STATES,
  COMMAND_TYPES,
  DAY_MS,
  eraseStatus,
  isFinished,
  labelMatches,
  MINUTE_MS,
  movesForward,
  mustHold,
  payloadFor,
  settleCommand,
  type CommandProgress,
} from '../src/index.ts';

const EXPIRY = 7 * DAY_MS;
const RUNS = { seed: 2027, numRuns: 2000 };

// Crowded around the expiry, where the rules meet.
const time = fc.integer({ min: -6, max: 6 }).map((halves) => EXPIRY + (halves * MINUTE_MS) / 2);
const anyCommand = fc.record<CommandProgress>({
  type: fc.constantFrom(...COMMAND_TYPES, 'erase', 'erase'),
  state: fc.constantFrom(...COMMAND_STATES),
  updatedAt: time.filter((at) => at < EXPIRY),
  expiresAt: fc.constant(EXPIRY),
  error: fc.constant(null),
});
const erase = (state: CommandProgress['state'], updatedAt = 0): CommandProgress => {
  return { type: 'erase', state, updatedAt, expiresAt: EXPIRY, error: null };
};

describe('time alone', () => {
  test('leaves the same result however often the command is looked at', () => {
    const property = fc.property(
      anyCommand,
      time,
      fc.array(time, { minLength: 1 }),
      (command, heard, looks) => {
        const stepwise = looks
          .sort((a, b) => a - b)
          .reduce((seen, now) => settleCommand(seen, heard, now), command);
        expect(stepwise).toEqual(settleCommand(command, heard, Math.max(...looks)));
      },
    );
    fc.assert(property, RUNS);
  });

  test('only ever ends a command, and calls nothing done but an erase that began', () => {
    const property = fc.property(anyCommand, time, time, (command, heard, now) => {
      const settled = settleCommand(command, heard, now);
      if (settled.state === command.state) return void expect(settled).toEqual(command);
      expect(movesForward(command.state, settled.state) && isFinished(settled.state)).toBe(true);
      expect(settled.updatedAt).toBeLessThanOrEqual(now);
      expect(settled.state === 'expired').toBe(command.state === 'queued');
      if (settled.state === 'done') expect(command).toMatchObject({ type: 'erase', state: 'executing' });
    });
    fc.assert(property, RUNS);
  });

  test('ends every command within a minute of its expiry', () => {
    const property = fc.property(anyCommand, time, (command, heard) =>
      isFinished(settleCommand(command, heard, EXPIRY + MINUTE_MS).state),
    );
    fc.assert(property, RUNS);
  });

  test('gives an erase begun at the last moment its minute, unless the phone calls after the expiry', () => {
    const late = erase('executing', EXPIRY - 1);
    expect(settleCommand(late, 0, EXPIRY + 1).state).toBe('executing');
    expect(settleCommand(late, 0, EXPIRY + MINUTE_MS - 1).state).toBe('done');
    expect(settleCommand(late, EXPIRY, EXPIRY + MINUTE_MS).state).toBe('failed');
  });
});

test('no finished state leads to another', () => {
  const moves = COMMAND_STATES.flatMap((from) =>
    COMMAND_STATES.filter((to) => movesForward(from, to)).map(() => from),
  );
  expect(new Set(moves)).toEqual(new Set(['queued', 'delivered', 'executing']));
});

test.each([
  ['queued', 0, 'waiting'],
  ['delivered', 1, 'delivered'],
  ['delivered', 0, 'maybe_erased'],
  ['executing', 1, 'starting'],
  ['done', 0, 'started'],
  ['failed', 0, 'failed'],
  ['expired', 0, 'expired'],
] as const)('a minute on, an erase that is %s, last heard of at %i ms, is %s', (state, heard, status) => {
  expect(eraseStatus(erase(state), heard, MINUTE_MS)).toBe(status);
});

test('a retired phone is held if it is lost or has an erase that is not done', () => {
  const states = [null, ...COMMAND_STATES];
  expect(states.filter((state) => !mustHold(false, state))).toEqual([null, 'done']);
  expect(states.filter((state) => !mustHold(true, state))).toEqual([]);
});

test('a payload keeps only what its type uses', () => {
  const payload = { message: 'Hello', lockPinRequired: false, eraseScope: 'work_profile' } as const;
  expect(
    Object.fromEntries(COMMAND_TYPES.map((type) => [type, payloadFor({ type, payload }, 'device')])),
  ).toEqual({
    ...{ locate: {}, ring: {}, unlock: {} },
    lock: { message: 'Hello', lockPinRequired: false },
    erase: { eraseScope: 'work_profile' },
    message: { message: 'Hello' },
  });
  expect(payloadFor({ type: 'lock', payload: { message: '' } }, 'device')).toEqual({ lockPinRequired: true });
});

describe('a typed label', () => {
  test.each([
    ['  sam   FIELD ', 'Sam Field'],
    ["O'Brien - van", 'O’Brien – van'],
    ['Zoe\u0308', 'Zoë'],
    ['ＶＡＮ\u00a01', 'Van 1'],
    ['محمد', '\u200fمحمد'],
    ['οδυσσευσ', 'ΟΔΥΣΣΕΥΣ'],
    ['ipek ışık', 'İpek Işık'],
    ['Van ❤', 'Van ❤\ufe0f'],
  ])('%s matches %s', (typed, label) => expect(labelMatches(typed, label)).toBe(true));

  test.each([
    ['', ''],
    ['\u200b', 'Sam'],
    ['Sam', 'Sam Field'],
    ['Van 1', 'Van 11'],
    ['Zoe', 'Zoë'],
  ])('%s does not match %s', (typed, label) => expect(labelMatches(typed, label)).toBe(false));
});
