import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useDependencies } from '@/platform/DependenciesContext';
import { navigateHome } from '@/utils/navigation';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();

  function leaveScreen(): void {
    navigateHome();
    resetErrorBoundary();
  }

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="error-outline"
          color="danger"
          title={t('shell.crashTitle')}
          message={t('shell.crashMessage')}
        >
          <Button label={t('common.retry')} onPress={resetErrorBoundary} />
          <Button variant="secondary" label={t('shell.goHome')} onPress={leaveScreen} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

/** Wraps one screen, so that its crash leaves the navigator and the other screens usable. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const { reportError } = useDependencies();

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => reportError(error)}>
      {children}
    </ErrorBoundary>
  );
}
