import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Response, Router } from 'express';

import type { FaultSwitches } from '../faults';
import { MEDIA_DIRECTORY } from '../paths';

export interface RadioConnections {
  /** Every attempt since the last reset, refused ones included. */
  totalCount: number;
  openCount: number;
}

/** Constant-bitrate MP3 frames without a header, so that repetitions form one valid stream. */
const LOOP_BYTES = readFileSync(path.join(MEDIA_DIRECTORY, 'audio/radio-loop.mp3'));
const BYTES_PER_SECOND = 8000;
/** Sent on connection, as Icecast does, to fill the player's buffer. */
const BURST_BYTES = 64 * 1024;
const WRITE_INTERVAL_MS = 250;

function writeEndlessAudio(response: Response): void {
  const startedAtMs = performance.now();
  let sentByteCount = 0;
  const writeDueBytes = (): void => {
    const elapsedSeconds = (performance.now() - startedAtMs) / 1000;
    const dueByteCount = BURST_BYTES + Math.floor(elapsedSeconds * BYTES_PER_SECOND);
    while (sentByteCount < dueByteCount && !response.writableNeedDrain) {
      const offset = sentByteCount % LOOP_BYTES.length;
      const chunk = LOOP_BYTES.subarray(offset, offset + dueByteCount - sentByteCount);
      response.write(chunk);
      sentByteCount += chunk.length;
    }
  };
  response.writeHead(200, { 'Content-Type': 'audio/mpeg', 'Cache-Control': 'no-store' });
  writeDueBytes();
  const timer = setInterval(writeDueBytes, WRITE_INTERVAL_MS);
  response.once('close', () => clearInterval(timer));
}

export function createRadioRouter(faults: FaultSwitches): Router {
  const connections: RadioConnections = { totalCount: 0, openCount: 0 };
  const router = Router();

  router.get('/streams/radio.mp3', (request, response) => {
    // A browser tries by itself to resume a cut stream at its byte offset. That is not a retry.
    if (/^bytes=[1-9]/.test(request.headers.range ?? '')) {
      response.sendStatus(416);
      return;
    }
    connections.totalCount++;
    // A browser repeats a request whose reused socket is reset, which would inflate totalCount.
    if (Object.values(faults.modes).includes('drop')) {
      response.sendStatus(503);
      return;
    }
    connections.openCount++;
    response.once('close', () => connections.openCount--);
    faults.destroyOnDrop('api', response);
    faults.destroyOnDrop('sources', response);
    writeEndlessAudio(response);
  });

  router.get('/control/radio-connections', (_request, response) => {
    response.json(connections);
  });

  router.delete('/control/radio-connections', (_request, response) => {
    connections.totalCount = 0;
    response.sendStatus(204);
  });

  return router;
}
