import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';
import type { ReportError } from '@/services/types';

type Props = { reportError: ReportError; beforeRetry?: () => void; children: ReactNode };
type State = { crashed: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.reportError(error);
  }

  retry(): void {
    this.props.beforeRetry?.();
    this.setState({ crashed: false });
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => this.retry()} />;
  }
}

function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="warning-outline"
        title={t('errors.crashed')}
        hint={t('errors.crashedHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
