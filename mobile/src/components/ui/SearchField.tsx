import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { FONT_FAMILIES } from '../../theme/fonts';
import { TEXT_VARIANTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({ className, ...inputProps }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <View
      className={clsx('flex-row items-center gap-2 rounded-full bg-muted pl-4 pr-1', className)}
    >
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
        maxLength={MAX_QUERY_LENGTH}
        className="min-h-12 min-w-0 flex-1 placeholder:text-secondary"
        style={{
          color: colors.foreground,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: TEXT_VARIANTS.body.fontSize,
          outlineStyle: 'solid',
          outlineWidth: 0,
        }}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="plain"
          color="secondary"
          iconSize={20}
          aria-label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
