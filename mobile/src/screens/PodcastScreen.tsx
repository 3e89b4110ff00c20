import type { ReactElement } from 'react';

import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';

export function PodcastScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
