export function PlaybackEffects(): null {
  return null;
}
