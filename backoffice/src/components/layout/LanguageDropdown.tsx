import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEVICE_LANGUAGE, getLanguageChoice, setLanguageChoice } from '../../i18n/i18n';
import { listChoices } from '../../records/choices';
import { Dropdown } from '../ui/Dropdown';

interface LanguageDropdownProps {
  onChanged?: () => void;
}

export function LanguageDropdown({ onChanged }: LanguageDropdownProps): ReactNode {
  const { t } = useTranslation();
  const [choice, setChoice] = useState(getLanguageChoice);

  async function changeChoice(newChoice: string): Promise<void> {
    setChoice(newChoice);
    await setLanguageChoice(newChoice);
    onChanged?.();
  }

  return (
    <Dropdown
      aria-label={t('navigation.language')}
      choices={[
        { value: DEVICE_LANGUAGE, label: t('navigation.deviceLanguage') },
        ...listChoices('language'),
      ]}
      value={choice}
      onChange={(value) => changeChoice(String(value))}
    />
  );
}
