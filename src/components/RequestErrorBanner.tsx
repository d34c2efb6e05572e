import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/getErrorMessage';
import { hasErrorCode } from '@/utils/requestError';

import { Banner } from './Banner';

interface RequestErrorBannerProps {
  error: unknown;
  onRetry?: () => void;
}

/** The offline banner, or the message of any other failed request. */
export function RequestErrorBanner({ error, onRetry }: RequestErrorBannerProps): ReactElement {
  const { t } = useTranslation();
  const message = getErrorMessage(t, error);
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };

  if (hasErrorCode(error, 'network_error')) {
    return (
      <Banner
        icon="wifi-off"
        color="warning"
        title={t('common.offlineTitle')}
        message={message}
        action={action}
      />
    );
  }
  return <Banner icon="error-outline" color="danger" message={message} action={action} />;
}
