import { Image } from 'expo-image';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Badge } from '../components/ui/Badge';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { SectionLabel } from '../components/ui/SectionLabel';
import { StackHeader } from '../components/ui/StackHeader';
import { APP_NAME, APP_VERSION, CREDIT_SECTIONS } from '../config/credits';
import { ISLAND } from '../config/island';
import { useOpenLink } from '../hooks/useOpenLink';
import { useLanguage } from '../i18n/useLanguage';
import type { StackScreenProps } from '../navigation/routes';

const APP_ICON = require('../../assets/icon.png') as number;

export function CreditsScreen({ navigation }: StackScreenProps<'Credits'>): ReactElement {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const openLink = useOpenLink();

  return (
    <Screen>
      <StackHeader title={t('credits.title')} />
      <ScreenScrollView>
        <View className="items-center py-2">
          <Image
            source={APP_ICON}
            accessibilityLabel=""
            style={{ width: 96, height: 96, borderRadius: 24 }}
          />
          <AppText variant="title" className="mt-3">
            {APP_NAME}
          </AppText>
          <AppText variant="bodySmall" color="secondary" className="mb-3 text-center">
            {t('credits.tagline', { island: ISLAND.name[language] })}
          </AppText>
          <Badge tone="primary" label={t('credits.version', { version: APP_VERSION })} />
        </View>
        {CREDIT_SECTIONS.map(({ id, credits }) => (
          <Fragment key={id}>
            <SectionLabel>{t(`credits.sections.${id}`)}</SectionLabel>
            <RowGroup>
              {credits.map(({ name, licence, url }) => (
                <Row key={name} title={name} subtitle={licence} onPress={() => openLink(url)} />
              ))}
            </RowGroup>
          </Fragment>
        ))}
        <RowGroup>
          <Row
            icon="document-text"
            title={t('credits.notices')}
            onPress={() => navigation.navigate('Notices')}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
