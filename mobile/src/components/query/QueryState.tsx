import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '../../api/resource';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { BlockState } from './BlockState';
import { InlineState } from './InlineState';
import { OfflineBanner } from './OfflineBanner';

const STATE_COMPONENTS = { screen: EmptyState, block: BlockState, inline: InlineState };

interface QueryStateProps<Data> {
  resource: Resource<Data>;
  skeleton: ReactElement;
  errorTitle: string;
  /** Shown for `null` or an empty list. Without it, an empty list is passed to `children`. */
  empty?: EmptyStateProps;
  /** Replaces the generic text for a record that the server no longer has. */
  withdrawn?: Partial<EmptyStateProps>;
  /** A state fills the screen, a card (`block`) or one line (`inline`). */
  variant?: keyof typeof STATE_COMPONENTS;
  showsOfflineBanner?: boolean;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Renders `children` once the resource has data, and the matching state until then. */
export function QueryState<Data>({
  resource,
  skeleton,
  errorTitle,
  empty,
  withdrawn,
  variant = 'screen',
  showsOfflineBanner = variant === 'screen',
  children,
}: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation(['network', 'common']);
  const State = STATE_COMPONENTS[variant];
  const retryAction: EmptyStateProps['action'] = {
    label: t('common:retry'),
    icon: 'refresh',
    onPress: () => void resource.refresh(),
  };
  const unavailable: EmptyStateProps = {
    icon: 'information-circle-outline',
    title: t('unavailable.title'),
    message: t('unavailable.message'),
    action: retryAction,
  };

  function renderData(data: Data | undefined): ReactNode {
    if (data === undefined || data === null) {
      return <State {...(empty ?? unavailable)} />;
    }
    const isEmptyList = Array.isArray(data) && data.length === 0;
    return empty && isEmptyList ? <State {...empty} /> : children(data);
  }

  switch (resource.status) {
    case 'loading':
      return skeleton;
    case 'failed':
      return (
        <State
          icon="cloud-offline-outline"
          title={errorTitle}
          message={t('failedMessage')}
          action={retryAction}
        />
      );
    case 'withdrawn':
      return (
        <State
          icon="eye-off-outline"
          title={t('withdrawn.title')}
          message={t('withdrawn.message')}
          {...withdrawn}
        />
      );
    case 'unavailable':
      return <State {...unavailable} />;
    case 'ready':
      return (
        <>
          {showsOfflineBanner && <OfflineBanner resources={[resource]} />}
          {renderData(resource.data)}
        </>
      );
  }
}
