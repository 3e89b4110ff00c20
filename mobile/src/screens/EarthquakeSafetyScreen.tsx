import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShakingStepsCard } from '../components/quakes/ShakingStepsCard';
import { TellFamilyButton } from '../components/quakes/TellFamilyButton';
import { AppText } from '../components/ui/AppText';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { SectionHeader } from '../components/ui/SectionHeader';
import { StackHeader } from '../components/ui/StackHeader';
import { useOpenLink } from '../hooks/useOpenLink';

const EMERGENCY_NUMBER = '112';

const ADVICE_SECTIONS = [
  {
    heading: 'locationHeading',
    tone: 'primary',
    topics: [
      { key: 'indoors', icon: 'home' },
      { key: 'outdoors', icon: 'walk' },
      { key: 'driving', icon: 'car' },
      { key: 'coast', icon: 'water' },
    ],
  },
  {
    heading: 'afterHeading',
    tone: 'success',
    topics: [
      { key: 'injuries', icon: 'medkit' },
      { key: 'utilities', icon: 'flash-off' },
      { key: 'exit', icon: 'exit' },
      { key: 'aftershocks', icon: 'pulse' },
    ],
  },
] as const;

export function EarthquakeSafetyScreen(): ReactElement {
  const { t } = useTranslation('live');
  const openLink = useOpenLink();

  return (
    <Screen>
      <StackHeader title={t('safety.title')} />
      <ScreenScrollView>
        <ShakingStepsCard />
        <Card className="gap-3 p-4">
          <Button
            label={t('safety.call', { number: EMERGENCY_NUMBER })}
            icon="call"
            tone="dangerSolid"
            onPress={() => openLink(`tel:${EMERGENCY_NUMBER}`)}
          />
          <AppText variant="caption" color="secondary" className="text-center">
            {t('safety.callHint')}
          </AppText>
          <TellFamilyButton tone="primary" />
        </Card>
        <Banner
          icon="alert-circle"
          title={t('safety.noWarningTitle')}
          message={t('safety.noWarningMessage')}
        />
        {ADVICE_SECTIONS.map(({ heading, tone, topics }) => (
          <Fragment key={heading}>
            <SectionHeader title={t(`safety.${heading}`)} />
            <RowGroup>
              {topics.map(({ key, icon }) => (
                <Row
                  key={key}
                  icon={icon}
                  tone={tone}
                  title={t(`safety.${key}.title`)}
                  subtitle={t(`safety.${key}.text`)}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
