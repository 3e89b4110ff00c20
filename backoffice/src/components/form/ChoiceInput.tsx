import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dropdown } from '../ui/Dropdown';
import type { InputProps } from './Field';

export function ChoiceInput({
  value,
  onChange,
  choices = [],
  attributes,
}: InputProps<string | number>): ReactNode {
  const { t } = useTranslation();
  return (
    <Dropdown
      placeholder={t('form.choose')}
      {...attributes}
      choices={choices}
      value={value}
      onChange={onChange}
    />
  );
}
