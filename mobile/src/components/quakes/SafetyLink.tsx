import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export function SafetyLink({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useNavigation();

  return (
    <Card className={className}>
      <Row
        icon="shield-checkmark"
        tone="success"
        title={t('safety.title')}
        subtitle={t('safety.subtitle')}
        onPress={() => navigation.navigate('EarthquakeSafety')}
      />
    </Card>
  );
}
