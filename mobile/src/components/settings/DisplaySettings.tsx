import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  APPEARANCE_PREFERENCES,
  LANGUAGE_PREFERENCES,
  setAppearance,
  setLanguage,
  usePreferencesStore,
} from '../../store/preferencesStore';
import { RowGroup } from '../ui/RowGroup';
import { OptionRow } from './OptionRow';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { appearance, language } = usePreferencesStore();

  return (
    <RowGroup>
      <OptionRow
        icon="moon"
        tone="accent"
        title={t('appearance.title')}
        options={APPEARANCE_PREFERENCES.map((value) => ({
          value,
          label: t(`appearance.${value}`),
        }))}
        value={appearance}
        onChange={setAppearance}
      />
      <OptionRow
        icon="language"
        tone="primary"
        title={t('language.title')}
        options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`language.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
    </RowGroup>
  );
}
