import { Component, type ReactNode } from 'react';
import { i18next } from '../locales/i18n';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

/** Keeps a fault in one screen from closing the app. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = (): { crashed: boolean } => ({ crashed: true });

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const action = { label: i18next.t('retry'), onPress: () => this.setState({ crashed: false }) };
    return (
      <Page title={i18next.t('appName')}>
        <EmptyState icon="error-outline" title={i18next.t('crash.title')} message={i18next.t('crash.message')} action={action} />
      </Page>
    );
  }
}
