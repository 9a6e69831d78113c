import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

function ScreenFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} isScrollable>
      <EmptyState
        icon="alert-circle"
        hue="red"
        text={t('errors.screenFailed')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** Confines a rendering error to its screen, so that the till keeps working. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
