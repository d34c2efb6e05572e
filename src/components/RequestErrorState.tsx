import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/getErrorMessage';
import { hasErrorCode } from '@/utils/requestError';
import { useAnnouncement } from '@/utils/useAnnouncement';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface RequestErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Takes the position of content that failed to load. Beside content, use RequestErrorBanner. */
export function RequestErrorState({ error, onRetry }: RequestErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = hasErrorCode(error, 'network_error');
  const message = getErrorMessage(t, error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'error-outline'}
      color={isOffline ? 'warning' : 'danger'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={message}
    >
      <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
