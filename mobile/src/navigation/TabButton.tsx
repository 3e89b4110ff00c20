import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Home: 'home',
  News: 'newspaper',
  Live: 'pulse',
  Events: 'calendar',
  Radio: 'radio',
} as const;

// Five labels share one row. At larger text sizes iOS shows the label on a long press.
const MAX_LABEL_SCALE = 1.2;

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'primaryText' : 'secondary';

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      className="flex-1 items-center gap-1 pb-2 pt-2.5 active:opacity-60"
      onPress={onPress}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      <AppText
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
