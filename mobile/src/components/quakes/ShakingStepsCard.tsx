import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Label } from '../ui/Label';

const STEPS = ['drop', 'cover', 'holdOn'] as const;

export function ShakingStepsCard(): ReactElement {
  const { t } = useTranslation('live');

  return (
    <HeroCard icon="shield-checkmark" className="gap-4 p-5">
      <Label role="heading" color="white">
        {t('safety.duringLabel')}
      </Label>
      {STEPS.map((step, index) => (
        <View key={step} accessible className="flex-row gap-3.5">
          <View className="mt-0.5 h-10 w-10 items-center justify-center rounded-full bg-white">
            <AppText variant="heading" color="primary" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <View className="flex-1">
            <AppText variant="photoTitle" color="white">
              {t(`safety.${step}.title`)}
            </AppText>
            <AppText variant="bodySmall" color="white">
              {t(`safety.${step}.text`)}
            </AppText>
          </View>
        </View>
      ))}
    </HeroCard>
  );
}
