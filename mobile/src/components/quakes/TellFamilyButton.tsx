import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShare } from '../../hooks/useShare';
import type { Tone } from '../../theme/tones';
import { Button } from '../ui/Button';

export function TellFamilyButton({ tone }: { tone: Tone }): ReactElement {
  const { t } = useTranslation('live');
  const share = useShare();

  return (
    <Button
      label={t('safety.tellFamily')}
      icon="chatbubble-ellipses"
      tone={tone}
      onPress={() => share({ message: t('safety.safeMessage') })}
    />
  );
}
