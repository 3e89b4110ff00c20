import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type AccessibilityProps } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { triggerHaptic } from '../../services/haptics';
import { AppText } from './AppText';
import { Icon } from './Icon';

export type DeleteAccessibilityProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** Spread `accessibilityProps` on the row's focusable element: a screen reader cannot swipe. */
  children: (accessibilityProps: DeleteAccessibilityProps) => ReactElement;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();

  function deleteRow(): void {
    triggerHaptic();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={{ overflow: 'visible' }}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Pressable
          role="button"
          aria-label={t('delete')}
          className="ml-2 min-w-[84px] items-center justify-center gap-1 rounded-2xl bg-danger-solid px-2 active:opacity-80"
          onPress={() => {
            // A list may reuse this instance for the next row.
            swipeable.reset();
            deleteRow();
          }}
        >
          <Icon name="trash-outline" color="white" />
          <AppText variant="caption" weight="semibold" color="white">
            {t('delete')}
          </AppText>
        </Pressable>
      )}
    >
      {children({
        accessibilityActions: [{ name: 'delete', label: t('delete') }],
        onAccessibilityAction: ({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') {
            deleteRow();
          }
        },
      })}
    </ReanimatedSwipeable>
  );
}
