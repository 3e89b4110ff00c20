import { useEffect } from 'react';

import { useServices } from '../../services/Services';
import { bindPlayerToStore } from '../../store/playback/playerEvents';

export function PlaybackEffects(): null {
  const { audioPlayer } = useServices();
  useEffect(() => bindPlayerToStore(audioPlayer), [audioPlayer]);
  return null;
}
