import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setAlertEnabled, useAlertPreferencesStore } from '../../store/alertPreferencesStore';
import { ALERT_STYLES } from '../alerts/alertStyles';
import { PermissionBanner } from '../alerts/PermissionBanner';
import { TopicSyncBanner } from '../settings/TopicSyncBanner';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

/** The Settings toggle, repeated where someone who has just felt an earthquake will look. */
export function QuakeAlertSwitch(): ReactElement {
  const { t } = useTranslation(['live', 'settings']);
  const isEnabled = useAlertPreferencesStore((preferences) => preferences.quakes);

  return (
    <>
      <Card>
        <SwitchRow
          {...ALERT_STYLES.quakes}
          title={t('quakes.alertMe')}
          subtitle={t('settings:toggles.quakes.subtitle')}
          value={isEnabled}
          onValueChange={(value) => setAlertEnabled('quakes', value)}
        />
      </Card>
      {isEnabled && <PermissionBanner />}
      {isEnabled && <TopicSyncBanner />}
    </>
  );
}
