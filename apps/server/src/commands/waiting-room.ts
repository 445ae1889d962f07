import type { EventEmitter } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { Database } from '../db/database.ts';
import { describeFault } from '../http/faults.ts';
import { WAKE_CHANNEL } from './wake.ts';

const RECONNECT_MS = 500;
/** A connection that a firewall dropped gives no sign until it is used. */
const PROBE_MS = 10_000;
const SEATS_PER_PHONE = 4;

class Seat {
  private stirred = false;
  private resume?: () => void;
  dismissed = false;

  readonly stir = (): void => {
    this.stirred = true;
    this.resume?.();
  };

  readonly dismiss = (): void => {
    this.dismissed = true;
    this.resume?.();
  };

  /** Whether to look again. A wake that came while the caller was looking is not lost. */
  async next(): Promise<boolean> {
    if (!this.stirred && !this.dismissed) await new Promise<void>((resolve) => (this.resume = resolve));
    this.stirred = false;
    return !this.dismissed;
  }
}

/** Holds phones' requests, without a database connection each, until any node queues a command for them. */
export class WaitingRoom {
  private readonly seats = new Map<string, Seat[]>();
  private listener?: pg.Client;
  private timer?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly database: Database,
    private readonly log: FastifyBaseLogger,
  ) {}

  async open(): Promise<void> {
    const listener = (this.listener = this.database.newClient());
    listener.on('error', (error) => this.reopen(listener, error));
    listener.on('notification', ({ payload = '' }) =>
      this.seats.get(payload)?.forEach((seat) => seat.stir()),
    );
    try {
      await listener.connect();
      await this.listen(listener);
      // Whatever was sent while nobody listened is found by looking again.
      for (const seats of this.seats.values()) seats.forEach((seat) => seat.stir());
    } catch (error) {
      this.reopen(listener, error);
    }
  }

  /** Answers every held request at once. */
  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.timer);
    for (const seats of this.seats.values()) seats.forEach((seat) => seat.dismiss());
    await this.listener?.end();
  }

  /** Repeats `look` on each wake until it finds something, the time is up or `response` closes. */
  async hold<Item>(
    deviceId: string,
    waitMs: number,
    response: EventEmitter,
    look: () => Promise<Item[]>,
  ): Promise<Item[]> {
    if (waitMs === 0 || this.closed) return look();
    const seat = new Seat();
    const others = this.seats.get(deviceId) ?? [];
    others.at(-SEATS_PER_PHONE)?.dismiss();
    this.seats.set(deviceId, [...others, seat]);
    const timer = setTimeout(seat.dismiss, waitMs);
    response.once('close', seat.dismiss);
    try {
      do {
        const items = await look();
        if (items.length > 0) return items;
      } while (await seat.next());
      return [];
    } finally {
      clearTimeout(timer);
      const staying = this.seats.get(deviceId)?.filter((other) => other !== seat);
      if (staying?.length) this.seats.set(deviceId, staying);
      else this.seats.delete(deviceId);
    }
  }

  /** Listening twice changes nothing, so the same statement serves as the probe. */
  private async listen(listener: pg.Client): Promise<void> {
    await listener.query(`LISTEN ${WAKE_CHANNEL}`);
    if (this.closed || listener !== this.listener) return;
    this.timer = setTimeout(
      () => this.listen(listener).catch((error) => this.reopen(listener, error)),
      PROBE_MS,
    );
  }

  private reopen(listener: pg.Client, error: unknown): void {
    if (this.closed || listener !== this.listener) return;
    this.log.debug({ fault: describeFault(error) }, 'Not listening for commands; reconnecting');
    this.listener = undefined;
    void listener.end();
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.open(), RECONNECT_MS);
  }
}
