import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { requestSignInCode, verifySignInCode, type SignInResult } from '../../api/generated';
import { createClient, type Client } from '../../api/generated/client';
import { STAFF_EMAIL } from '../../dev/testLogins';

type Email = { subject: string; text: string };
type Fault = {
  kind: 'unauthorized' | 'price_changed' | 'timeout';
  pathPrefix: string;
  method?: string;
};

/** A signed-in account. Pass its `client` to the generated API functions. */
export type Account = SignInResult & { client: Client };

export function createEmailAddress(): string {
  return `giulia.${randomUUID().slice(0, 6)}@example.com`;
}

/** Reaches the worker's API server directly, as staff and the dev routes do. */
export class Backend {
  readonly client: Client;
  private staffAccount: Account | undefined;

  constructor(readonly url: string) {
    this.client = this.createApiClient();
  }

  private createApiClient(token?: string): Client {
    return createClient({ baseURL: this.url, auth: token, throwOnError: true });
  }

  /** Returns the emails sent to `email`, newest first. */
  async listEmails(email: string): Promise<Email[]> {
    const response = await this.client.instance.get('/dev/mailbox', { params: { email } });
    return response.data.items;
  }

  async readSignInCode(email: string): Promise<string> {
    const findCode = async () =>
      (await this.listEmails(email))
        .map(({ subject }) => subject.match(/\b\d{6}\b/)?.[0])
        .find(Boolean);
    await expect.poll(findCode).toBeDefined();
    return (await findCode())!;
  }

  async createAccount(email = createEmailAddress()): Promise<Account> {
    await requestSignInCode({ client: this.client, body: { email } });
    const code = await this.readSignInCode(email);
    const { data } = await verifySignInCode({ client: this.client, body: { email, code } });
    return { ...data, client: this.createApiClient(data.token) };
  }

  async getStaffClient(): Promise<Client> {
    this.staffAccount ??= await this.createAccount(STAFF_EMAIL);
    return this.staffAccount.client;
  }

  /** Moves the server's clock to the ISO instant `now`, or back to the system time for null. */
  async setClock(now: string | null): Promise<void> {
    await this.client.instance.put('/dev/clock', { now });
  }

  async setFaults(faults: Fault[]): Promise<void> {
    await this.client.instance.put('/dev/faults', { items: faults });
  }
}
