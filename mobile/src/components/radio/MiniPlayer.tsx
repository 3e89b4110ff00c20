export function MiniPlayer(_props: { isHomeFocused: boolean }): null {
  return null;
}
