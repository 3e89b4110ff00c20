import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { i18n } from '../i18n/i18n';

type ScreenErrorBoundaryProps = PropsWithChildren<{ hasBackButton: boolean }>;

/** Confines a rendering error to its screen, so that the other screens and playback continue. */
export class ScreenErrorBoundary extends Component<ScreenErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        {this.props.hasBackButton && <StackHeader />}
        <EmptyState
          icon="alert-circle-outline"
          title={i18n.t('screenFailed')}
          action={{
            label: i18n.t('retry'),
            icon: 'refresh',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
