import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

export interface IconCaptionProps extends ViewProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function IconCaption({
  icon,
  text,
  color = 'secondary',
  className,
  ...viewProps
}: IconCaptionProps): ReactElement {
  return (
    <View className={clsx('flex-row items-center gap-1.5', className)} {...viewProps}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption" weight="medium" color={color} className="shrink">
        {text}
      </AppText>
    </View>
  );
}
