import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { Icon, type IconName } from '../ui/Icon';
import { Label } from '../ui/Label';

interface TileLabelProps {
  icon: IconName;
  color: ColorName;
  children: string;
}

export function TileLabel({ icon, color, children }: TileLabelProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={13} color={color} />
      <Label color={color} className="flex-1">
        {children}
      </Label>
    </View>
  );
}
