import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Confirms a bookmark, toggle or deletion. */
export function triggerHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
