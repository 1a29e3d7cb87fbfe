// Catches a page that fails to draw, reports it, and offers a fresh start.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { currentI18n } from '@/src/i18n/i18n';
import { reportCrash } from '@/src/ports/crash-reports';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

export class ErrorBoundary extends Component<{ onRestart: () => void; children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  private readonly restart = (): void => {
    this.props.onRestart();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const { t } = currentI18n();
    return (
      <Screen title={t('common.appName')}>
        <EmptyState
          icon={TriangleAlert}
          tone="amber"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button label={t('common.crash.restart')} onPress={this.restart} />
        </EmptyState>
      </Screen>
    );
  }
}
