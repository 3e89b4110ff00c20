import { NavigationContext } from '@react-navigation/native';
import { clsx } from 'clsx';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';

import { ThemeVariables } from '../../theme/ThemeVariables';

interface OverlayProps {
  isVisible: boolean;
  'aria-label': string;
  /** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Positions `children` on the screen. */
  className: string;
  children: ReactNode;
}

export function Overlay({
  isVisible,
  'aria-label': label,
  onClose,
  className,
  children,
}: OverlayProps): ReactElement {
  const screenNavigation = use(NavigationContext);

  // A link or a tapped notification can open another screen, which the modal would cover.
  useEffect(
    () => (isVisible ? screenNavigation?.addListener('blur', () => onClose()) : undefined),
    [screenNavigation, isVisible, onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
    >
      <ThemeVariables>
        <View className={clsx('flex-1', className)} onAccessibilityEscape={onClose}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="absolute inset-0 bg-black/60"
            onPress={() => onClose()}
          />
          {children}
        </View>
      </ThemeVariables>
    </Modal>
  );
}
