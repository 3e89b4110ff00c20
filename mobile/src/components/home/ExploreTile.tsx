import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Tone } from '../../theme/tones';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { PressableCard } from '../ui/PressableCard';

interface ExploreTileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  summary: string;
  path: string;
}

export function ExploreTile({ icon, tone, title, summary, path }: ExploreTileProps): ReactElement {
  const linkTo = useLinkTo();

  return (
    <PressableCard
      fillsRow
      aria-label={`${title}, ${summary}`}
      className="p-4"
      onPress={() => linkTo(path)}
    >
      <IconCircle icon={icon} tone={tone} size={40} />
      <AppText variant="cardTitle" className="mt-2.5">
        {title}
      </AppText>
      <AppText variant="caption" color="secondary">
        {summary}
      </AppText>
    </PressableCard>
  );
}
