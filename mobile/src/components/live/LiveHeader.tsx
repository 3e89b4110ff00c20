import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Endpoint } from '../../api/endpoints';
import { useResource } from '../../hooks/useResource';
import { FreshnessMark } from '../query/FreshnessMark';
import { OfflineBanner } from '../query/OfflineBanner';
import { TabHeader } from '../ui/TabHeader';

/** The tab's title, with the age of the data that the visible panel reads from `endpoint`. */
export function LiveHeader({ endpoint }: { endpoint: Endpoint<unknown> }): ReactElement {
  const { t } = useTranslation('live');
  const resource = useResource(endpoint);

  return (
    <>
      <TabHeader title={t('title')}>
        <FreshnessMark resource={resource} />
      </TabHeader>
      <OfflineBanner resources={[resource]} />
    </>
  );
}
