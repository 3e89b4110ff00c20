import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '../../store/toastStore';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

const TOAST_DURATION_MS = 6000;
const TOAST_MARGIN = 12;

/** Displays the toast queue, one at a time, above the tab bar. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.queue[0]);
  const bottomBarHeight = useToastStore((state) => state.bottomBarHeight);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => dismissToast(toast), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;

  return (
    <View
      role="status"
      className="absolute inset-x-5 min-h-12 flex-row items-center gap-3 rounded-2xl bg-toast px-[18px]"
      style={{ bottom: Math.max(bottomBarHeight, insets.bottom) + TOAST_MARGIN }}
    >
      <AppText variant="bodySmall" color="white" className="flex-1 py-3">
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color="toastAction"
          onPress={() => {
            dismissToast(toast);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
