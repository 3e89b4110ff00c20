import { Router } from 'express';

import { CAMERAS } from '../fixtures/cameras';
import { MEDIA_DIRECTORY } from '../paths';

const SEGMENT_SECONDS = 4;
const LOOP_SEGMENT_COUNT = 2;
const PLAYLIST_SEGMENT_COUNT = 6;

/** A live HLS playlist whose window slides over an endless repetition of the same segments. */
export function buildLivePlaylist(elapsedSeconds: number): string {
  const firstSequence = Math.floor(elapsedSeconds / SEGMENT_SECONDS);
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequence}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor(firstSequence / LOOP_SEGMENT_COUNT)}`,
  ];
  for (
    let sequence = firstSequence;
    sequence < firstSequence + PLAYLIST_SEGMENT_COUNT;
    sequence++
  ) {
    // Timestamps restart with each repetition.
    if (sequence > firstSequence && sequence % LOOP_SEGMENT_COUNT === 0) {
      lines.push('#EXT-X-DISCONTINUITY');
    }
    lines.push(`#EXTINF:${SEGMENT_SECONDS}.000,`, `${sequence}.ts`);
  }
  return `${lines.join('\n')}\n`;
}

export function createCameraRouter(): Router {
  const router = Router();
  for (const { id } of CAMERAS.filter((camera) => camera.online)) {
    router.get(`/${id}/live.m3u8`, (_request, response) => {
      response.type('application/vnd.apple.mpegurl').set('Cache-Control', 'no-store');
      response.send(buildLivePlaylist(process.uptime()));
    });
    router.get(`/${id}/:sequence.ts`, (request, response) => {
      const segmentIndex = Number(request.params.sequence) % LOOP_SEGMENT_COUNT;
      response.type('video/mp2t');
      response.sendFile(`cameras/${id}/${segmentIndex}.mpegts`, { root: MEDIA_DIRECTORY });
    });
  }
  return router;
}
