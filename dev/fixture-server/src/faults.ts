import { EventEmitter, once } from 'node:events';
import type { Writable } from 'node:stream';

import type { RequestHandler } from 'express';
import { z } from 'zod';

export const faultSchema = z.object({
  target: z.enum(['api', 'sources']),
  mode: z.enum(['none', 'delay', 'error', 'drop']),
});

type Fault = z.infer<typeof faultSchema>;
export type FaultTarget = Fault['target'];
export type FaultMode = Fault['mode'];

/** Longer than the app's request timeout and the server's poll deadline, respectively. */
const DELAY_MS: Record<FaultTarget, number> = { api: 12_000, sources: 35_000 };

export class FaultSwitches {
  readonly modes: Record<FaultTarget, FaultMode> = { api: 'none', sources: 'none' };
  /** Emits a target's name when its mode changes. Every open request may be listening. */
  private readonly modeChanges = new EventEmitter().setMaxListeners(0);

  setFault({ target, mode }: Fault): void {
    if (this.modes[target] !== mode) {
      this.modes[target] = mode;
      this.modeChanges.emit(target);
    }
  }

  createMiddleware(target: FaultTarget): RequestHandler {
    return (request, response, next) => {
      switch (this.modes[target]) {
        case 'none':
          return next();
        case 'delay':
          return this.delayRequest(target, next);
        case 'error':
          return response.status(500).json({ code: 'injected_fault', detail: `target=${target}` });
        case 'drop':
          return request.socket.destroy();
      }
    };
  }

  /** Destroys a long-lived `connection` as soon as the mode of `target` is "drop". */
  destroyOnDrop(target: FaultTarget, connection: Writable): void {
    const checkMode = (): void => {
      if (this.modes[target] === 'drop') {
        connection.destroy();
      }
    };
    this.modeChanges.on(target, checkMode);
    connection.once('close', () => this.modeChanges.off(target, checkMode));
    checkMode();
  }

  /** A mode change ends the delay early, so that clearing the fault takes effect at once. */
  private delayRequest(target: FaultTarget, next: () => void): void {
    const signal = AbortSignal.timeout(DELAY_MS[target]);
    void Promise.allSettled([once(this.modeChanges, target, { signal })]).then(() => next());
  }
}
