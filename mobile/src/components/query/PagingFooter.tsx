import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { PagedResource } from '../../api/resource';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { TextButton } from '../ui/TextButton';

export function PagingFooter({
  resource,
}: {
  resource: PagedResource<unknown>;
}): ReactElement | null {
  const { t } = useTranslation(['network', 'common']);
  const { colors } = useTheme();

  if (!resource.hasMore) {
    return null;
  }
  return (
    <View className="mt-3 min-h-11 flex-row flex-wrap items-center justify-center gap-x-3">
      {resource.isLoadingMore && (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.secondary} />
      )}
      {resource.hasLoadMoreFailed && (
        <>
          <AppText variant="caption" color="secondary">
            {t('loadMoreFailed')}
          </AppText>
          <TextButton label={t('common:retry')} onPress={resource.loadMore} />
        </>
      )}
    </View>
  );
}
