import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { areTopicsConfirmed, resolveTopics } from '../../domain/topics';
import { useAlertPreferencesStore } from '../../store/alertPreferencesStore';
import { usePushRegistrationStore } from '../../store/pushRegistrationStore';
import { Banner } from '../ui/Banner';

/** Appears while a failed sync leaves the server with other topics than the toggles show. */
export function TopicSyncBanner(): ReactElement | null {
  const { t } = useTranslation('settings');
  const topics = resolveTopics(useAlertPreferencesStore());
  const { confirmation, hasSyncFailed } = usePushRegistrationStore();

  if (!hasSyncFailed || (confirmation && areTopicsConfirmed(confirmation, topics))) {
    return null;
  }

  const textKey = topics.length > 0 ? 'syncFailed' : 'deletionPending';
  return (
    <Banner
      icon="sync"
      tone="primary"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    />
  );
}
