import type { FaultMode, FaultTarget } from '@fanari/fixture-server/src/faults';
import type { CaughtMail } from '@fanari/fixture-server/src/mailCatcher';
import type { ReceivedPush } from '@fanari/fixture-server/src/push/receivedPush';
import type { RadioConnections } from '@fanari/fixture-server/src/streams/radioStream';
import { expect } from '@playwright/test';

/** The fixture server's control routes. */
export class ControlClient {
  constructor(readonly url: string) {}

  async sendRequest(method: string, path: string, body?: unknown): Promise<Response> {
    const response = await fetch(this.url + path, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }

  async getJson<Body>(path: string): Promise<Body> {
    return (await this.sendRequest('GET', path)).json();
  }

  async setFault(target: FaultTarget, mode: FaultMode): Promise<void> {
    await this.sendRequest('PUT', '/control/faults', { target, mode });
  }

  /** Oldest first. */
  listPushes(): Promise<ReceivedPush[]> {
    return this.getJson('/control/pushes');
  }

  /** Oldest first. */
  async listMail(recipient: string): Promise<CaughtMail[]> {
    const messages = await this.getJson<CaughtMail[]>('/control/mail');
    return messages.filter((message) => message.to.includes(recipient));
  }

  async waitForMail(recipient: string, messageIndex = 0): Promise<CaughtMail> {
    await expect
      .poll(async () => (await this.listMail(recipient)).length, `count of mail to ${recipient}`)
      .toBeGreaterThan(messageIndex);
    return (await this.listMail(recipient))[messageIndex];
  }

  getRadioConnections(): Promise<RadioConnections> {
    return this.getJson('/control/radio-connections');
  }

  async resetState(): Promise<void> {
    await this.setFault('api', 'none');
    await this.setFault('sources', 'none');
    for (const resource of ['records', 'mail', 'pushes', 'radio-connections']) {
      await this.sendRequest('DELETE', `/control/${resource}`);
    }
  }
}
