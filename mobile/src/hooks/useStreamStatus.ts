import { useEffect, useState } from 'react';

import { SECOND_MS } from '../domain/duration';
import type { CameraPlayerStatus } from '../services/cameraPlayer/CameraPlayer';

const LOADING_TIMEOUT_MS = 15 * SECOND_MS;

/** A camera player's status. Loading, at the start or after a stall, fails after a timeout. */
export function useStreamStatus(): [CameraPlayerStatus, (status: CameraPlayerStatus) => void] {
  const [status, setStatus] = useState<CameraPlayerStatus>('loading');

  useEffect(() => {
    if (status !== 'loading') {
      return;
    }
    const timeoutId = setTimeout(() => setStatus('failed'), LOADING_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  return [status, setStatus];
}
