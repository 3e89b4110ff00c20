import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '../components/alerts/PermissionBanner';
import { EventCategoryPicker } from '../components/events/EventCategoryPicker';
import { AlertToggles } from '../components/settings/AlertToggles';
import { DataSettings } from '../components/settings/DataSettings';
import { DisplaySettings } from '../components/settings/DisplaySettings';
import { StorageNote } from '../components/settings/StorageNote';
import { TopicSyncBanner } from '../components/settings/TopicSyncBanner';
import { AppText } from '../components/ui/AppText';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { SectionLabel } from '../components/ui/SectionLabel';
import { StackHeader } from '../components/ui/StackHeader';
import { APP_VERSION } from '../config/credits';
import type { StackScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScreenScrollView>
        <PermissionBanner />

        <SectionLabel>{t('sections.alerts')}</SectionLabel>
        <AlertToggles />

        <SectionLabel>{t('sections.events')}</SectionLabel>
        <EventCategoryPicker />
        {/* Below the toggles, so that it never moves one while the user is tapping. */}
        <TopicSyncBanner />

        <SectionLabel>{t('sections.display')}</SectionLabel>
        <DisplaySettings />

        <SectionLabel>{t('sections.data')}</SectionLabel>
        <StorageNote />
        <DataSettings />

        <SectionLabel>{t('sections.about')}</SectionLabel>
        <RowGroup>
          <Row
            icon="heart"
            tone="primary"
            title={t('credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
          <Row icon="information" tone="neutral" title={t('version')}>
            <AppText variant="bodySmall" color="secondary">
              {APP_VERSION}
            </AppText>
          </Row>
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
