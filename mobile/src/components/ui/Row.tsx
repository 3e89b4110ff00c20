import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '../../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { useIsTextLarge } from './useIsNarrow';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Content at the right. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  icon,
  tone = 'primary',
  onPress,
  children,
}: RowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-3">
      {icon && !isTextLarge && <IconCircle icon={icon} tone={tone} />}
      <View className="flex-1">
        <AppText variant="cardTitle" weight="medium">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
      {onPress && <Icon name="chevron-forward" size={18} color="secondary" />}
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Pressable role="button" className="active:bg-muted" onPress={() => onPress()}>
      {content}
    </Pressable>
  );
}
