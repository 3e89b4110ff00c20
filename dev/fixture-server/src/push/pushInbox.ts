import type { ReceivedPush } from './receivedPush';

const PERMANENT_FAULTS = ['unregistered', 'rejected'] as const;
const TRANSIENT_FAULTS = ['throttled', 'unavailable', 'goaway', 'timeout'] as const;

export type PushFault = (typeof PERMANENT_FAULTS)[number] | (typeof TRANSIENT_FAULTS)[number];

/**
 * Accepts the valid requests of both mocks. A token that starts with `fault-<name>` gets that
 * fault instead: a permanent one always, a transient one at the first attempt of each alert.
 */
export class PushInbox {
  pushes: ReceivedPush[] = [];
  acceptedCount = 0;
  firstPushAtMs: number | null = null;
  private readonly failedAttempts = new Set<string>();

  constructor(private readonly shouldStorePushes: boolean) {}

  receivePush(push: ReceivedPush): PushFault | 'accepted' {
    const fault = push.token.startsWith('fault-') ? this.findFault(push) : undefined;
    if (fault) {
      return fault;
    }
    this.acceptedCount += 1;
    this.firstPushAtMs ??= Date.now();
    if (this.shouldStorePushes) {
      this.pushes.push(push);
    }
    return 'accepted';
  }

  clearPushes(): void {
    this.pushes = [];
    this.acceptedCount = 0;
    this.firstPushAtMs = null;
    this.failedAttempts.clear();
  }

  private findFault({ token, collapseId }: ReceivedPush): PushFault | undefined {
    const attemptKey = `${token} ${collapseId}`;
    const isRetry = this.failedAttempts.has(attemptKey);
    this.failedAttempts.add(attemptKey);
    const faults = isRetry ? PERMANENT_FAULTS : [...PERMANENT_FAULTS, ...TRANSIENT_FAULTS];
    return faults.find((fault) => token.startsWith(`fault-${fault}`));
  }
}
