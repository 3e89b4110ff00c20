import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  /** The first entry is visible. */
  queue: Toast[];
  /** Height of the tab bar and mini-player while they are visible, otherwise 0. */
  bottomBarHeight: number;
}

export const useToastStore = create<ToastState>(() => ({ queue: [], bottomBarHeight: 0 }));

/**
 * Queues `toast`. One with an action answers what the user just did, so it is shown at once and
 * replaces any earlier toast with an action.
 */
export function showToast(toast: Toast): void {
  useToastStore.setState(({ queue }) => ({
    queue: toast.action
      ? [toast, ...queue.filter((queued) => !queued.action)]
      : [...queue.filter((queued) => queued.message !== toast.message), toast],
  }));
}

export function dismissToast(toast: Toast): void {
  useToastStore.setState(({ queue }) => ({ queue: queue.filter((queued) => queued !== toast) }));
}

export function setBottomBarHeight(bottomBarHeight: number): void {
  useToastStore.setState({ bottomBarHeight });
}
