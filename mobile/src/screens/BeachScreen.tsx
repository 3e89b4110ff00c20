import type { ReactElement } from 'react';

import { BeachDetails } from '../components/beaches/BeachDetails';
import { BeachQueryState } from '../components/beaches/BeachQueryState';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { useBeach } from '../hooks/useBeach';
import type { StackScreenProps } from '../navigation/routes';

export function BeachScreen({ route }: StackScreenProps<'Beach'>): ReactElement {
  const resource = useBeach(route.params.id);

  return (
    <Screen>
      <StackHeader />
      <BeachQueryState resource={resource}>
        {(beach) => <BeachDetails beach={beach} />}
      </BeachQueryState>
    </Screen>
  );
}
