import { tokensSchema } from '@fdm/contract';
import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import type { Secrets } from '../ports.ts';
import { identitySchema, parseRecord } from './schema.ts';

const CREDENTIAL_KEY = 'agent.credential';

/** Names its device, so that a phone whose ordinary storage is lost can still be found, locked and erased. */
const credentialRecord = identitySchema.extend(tokensSchema.shape);
export type Credential = z.infer<typeof credentialRecord>;

/** The phone's credential. Saving one is the moment at which an enrolment takes effect. */
export class Vault {
  private known: Credential | null | undefined;
  private readonly turns = new Mutex();

  constructor(private readonly secrets: Secrets) {}

  /** Rejects when the keystore cannot say, which is not the same as having no credential. */
  read(): Promise<Credential | null> {
    return this.turns.runExclusive(() => this.load());
  }

  /** Whether the keystore has answered, and has nothing for this device. */
  lacks(deviceId: string): boolean {
    return this.known !== undefined && this.known?.deviceId !== deviceId;
  }

  save(credential: Credential): Promise<void> {
    return this.turns.runExclusive(async () => {
      await this.secrets.set(CREDENTIAL_KEY, JSON.stringify(credential));
      this.known = credential;
    });
  }

  /** The token is usable even when this rejects; it then lasts only as long as the JavaScript context. */
  renew(deviceId: string, accessToken: string): Promise<void> {
    return this.turns.runExclusive(async () => {
      if (this.known?.deviceId !== deviceId) return;
      this.known = { ...this.known, accessToken };
      await this.secrets.set(CREDENTIAL_KEY, JSON.stringify(this.known));
    });
  }

  forget(deviceId: string): Promise<void> {
    return this.turns.runExclusive(async () => {
      if ((await this.load())?.deviceId !== deviceId) return;
      await this.secrets.remove(CREDENTIAL_KEY);
      this.known = null;
    });
  }

  private async load(): Promise<Credential | null> {
    if (this.known === undefined) {
      const json = await this.secrets.get(CREDENTIAL_KEY).catch(() => this.secrets.get(CREDENTIAL_KEY));
      this.known = parseRecord(credentialRecord, json);
    }
    return this.known;
  }
}
