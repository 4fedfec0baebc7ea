import { mdiAlertCircleOutline } from '@mdi/js';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page, PageHeader } from './Page';

export function ErrorPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page header={<PageHeader title={document.title} />} hasTabBar={false}>
      <EmptyState
        icon={mdiAlertCircleOutline}
        tone="error"
        title={t('errorPage.title')}
        message={t('errorPage.message')}
        // Browsers cache a failed module import, and a deployment renames the chunks, so a retry must reload.
        action={<Button label={t('errorPage.reload')} onClick={() => location.reload()} />}
      />
    </Page>
  );
}

interface PathErrorBoundaryProps {
  pathname: string;
  children: ReactNode;
}

class PathErrorBoundary extends Component<PathErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidUpdate(previousProps: PathErrorBoundaryProps, previousState: { hasError: boolean }): void {
    if (previousState.hasError && previousProps.pathname !== this.props.pathname) {
      this.setState({ hasError: false });
    }
  }

  render(): ReactNode {
    return this.state.hasError ? <ErrorPage /> : this.props.children;
  }
}

/** Catches a render error or a failed lazy chunk, and resets when the path changes. */
export function ErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <PathErrorBoundary pathname={useLocation().pathname}>{children}</PathErrorBoundary>;
}
