import { createAudioEmitter } from '../services/audio/audioEvents';

/** Records commands. A test supplies the player's side with `emitEvent`. */
export function createFakeAudioPlayer() {
  return {
    ...createAudioEmitter(),
    load: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    setRate: jest.fn(),
    disconnect: jest.fn(),
    stop: jest.fn(),
  };
}
