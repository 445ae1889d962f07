import {
  ApiError,
  isEraseVerdict,
  labelMatches,
  movesForward,
  SECOND_MS,
  WORDING,
  type Command,
} from '@fdm/contract';
import { untilAborted } from '../transport.ts';
import { isErasing, issue, move, noticeCall, openDevice, settle, unfinished } from './command-rules.ts';
import {
  findDevice,
  iso,
  whole,
  type Call,
  type DeviceRecord,
  type Handlers,
  type Records,
} from './records.ts';

function findCommand(
  records: Records,
  { principal, id }: Call<'getCommand' | 'reportCommand'>,
): [DeviceRecord, Command] {
  const command = [...records.devices.values()]
    .flatMap(({ commands }) => commands)
    .find((each) => each.id === id);
  if (!command) throw new ApiError('not_found');
  return [settle(findDevice(records, principal, command.deviceId), records.clock.now()), command];
}

export const commandHandlers: Handlers = {
  sendCommand(records, call) {
    const { body, principal } = call;
    const device = openDevice(records, call);
    const earlier = device.commands.find(({ id }) => id === body.id);
    if (earlier && earlier.type !== body.type) throw new ApiError('id_reused');
    if (earlier) return earlier;

    const erase = body.type === 'erase';
    if (device.retiredAt !== null && !(device.held && erase)) throw new ApiError('device_retired');
    if (isErasing(device)) throw new ApiError('device_erasing');
    if (erase && !labelMatches(body.confirmLabel ?? '', device.line.ownerLabel))
      throw new ApiError('label_mismatch');
    if (erase && device.facts.adminActive && device.facts.eraseScope === 'none')
      throw new ApiError('cannot_erase');
    return issue(records, device, principal.user, body);
  },

  listCommands: (records, call) => whole([...openDevice(records, call).commands].reverse()),

  getCommand: (records, call) => findCommand(records, call)[1],

  async pullCommands(records, call) {
    const { clock } = records;
    const device = openDevice(records, call);
    if (call.query.wait > 0 && unfinished(device).length === 0) {
      const held = new AbortController();
      device.waiting.add(held);
      await untilAborted([held.signal, call.signal], (signal) =>
        clock.sleep(call.query.wait * SECOND_MS, signal),
      );
      device.waiting.delete(held);
    }
    const commands = call.signal?.aborted ? [] : unfinished(device);
    for (const command of commands)
      if (command.state === 'queued') move(device, command, { state: 'delivered' }, clock.now());
    return { ...whole(commands), serverTime: iso(clock.now()) };
  },

  reportCommand(records, call) {
    const { state, error, result } = call.body;
    const [device, command] = findCommand(records, call);
    const verdict = isEraseVerdict(command, state);
    if (!verdict) noticeCall(records, device);
    if (verdict ? state === 'failed' : movesForward(command.state, state)) {
      move(device, command, { state, result, error: state === 'failed' ? error : null }, records.clock.now());
      if (error === WORDING.adminNotActive) device.facts.adminActive = false;
    }
    return command;
  },
};
