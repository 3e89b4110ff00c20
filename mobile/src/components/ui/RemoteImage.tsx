import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon, type IconName } from './Icon';

const FADE_DURATION_MS = 300;

interface RemoteImageProps extends Pick<ViewProps, 'className' | 'style' | 'aria-label'> {
  url: string | null | undefined;
  /** Shown when `url` is missing or fails to load. */
  fallbackIcon?: IconName;
  /** Replaces `fallbackIcon`. */
  fallback?: ReactNode;
  children?: ReactNode;
}

export function RemoteImage({
  url,
  fallbackIcon = 'image-outline',
  fallback,
  className,
  style,
  'aria-label': label = '',
  children,
}: RemoteImageProps): ReactElement {
  // A failure holds for one URL and one connection state, so reconnecting retries the image.
  const attemptKey = `${useIsOnline()} ${url}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const isMotionReduced = useReducedMotion();

  return (
    <View className={clsx('overflow-hidden bg-muted', className)} style={style}>
      {url && attemptKey !== failedAttemptKey ? (
        <Image
          source={url}
          recyclingKey={url}
          accessible={label !== ''}
          accessibilityLabel={label}
          transition={isMotionReduced ? 0 : FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
          onLoad={() => setFailedAttemptKey(undefined)}
          onError={() => setFailedAttemptKey(attemptKey)}
        />
      ) : (
        (fallback ?? (
          <View
            testID="image-fallback"
            className="absolute inset-0 items-center justify-center bg-primary-tint"
          >
            <Icon name={fallbackIcon} size={32} color="primarySoft" />
          </View>
        ))
      )}
      {children}
    </View>
  );
}
