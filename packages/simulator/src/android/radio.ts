import type { Transport } from '@fdm/agent';
import { isHeld, untilAborted, type SimTransport } from '../transport.ts';
import type { Machine } from './machine.ts';

/** The phone's end of the network. */
export class Radio {
  private connections = new AbortController();

  constructor(
    private readonly machine: Machine,
    private readonly network: SimTransport,
  ) {}

  readonly dropConnections = (): void => {
    this.connections.abort();
    this.connections = new AbortController();
  };

  readonly transport: Transport = async (request) => {
    const { state, faults, clock } = this.machine;
    if (state.airplaneMode) throw new Error('Network request failed');
    const sent = untilAborted([request.signal, this.connections.signal], (signal) =>
      this.network({ ...request, signal }),
    );
    const reply = await (this.network.inMemory || isHeld(request) ? sent : clock.waitFor(sent));
    if (faults.loseReply?.(request)) throw new Error('Connection reset');
    return reply;
  };
}
