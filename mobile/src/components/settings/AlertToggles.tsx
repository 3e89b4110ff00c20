import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setAlertEnabled, useAlertPreferencesStore } from '../../store/alertPreferencesStore';
import { ALERT_STYLES } from '../alerts/alertStyles';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

const TOGGLES = ['breaking', 'quakes', 'cruise', 'topBeach'] as const;

export function AlertToggles(): ReactElement {
  const { t } = useTranslation('settings');
  const preferences = useAlertPreferencesStore();

  return (
    <RowGroup>
      {TOGGLES.map((toggle) => (
        <SwitchRow
          key={toggle}
          {...ALERT_STYLES[toggle]}
          title={t(`toggles.${toggle}.title`)}
          subtitle={t(`toggles.${toggle}.subtitle`)}
          value={preferences[toggle]}
          onValueChange={(isEnabled) => setAlertEnabled(toggle, isEnabled)}
        />
      ))}
    </RowGroup>
  );
}
