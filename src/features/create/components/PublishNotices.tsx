import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { RequestErrorBanner } from '@/components/RequestErrorBanner';
import { VerificationBanner } from '@/components/VerificationBanner';
import type { UploadSummary } from '@/features/segments/uploads/useUploadSummary';
import type { User } from '@/services/generated/schema';
import { hasErrorCode } from '@/utils/requestError';

function PublishErrorBanner({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();

  if (hasErrorCode(error, 'network_error')) {
    return (
      <Banner
        icon="wifi-off"
        color="warning"
        title={t('common.offlineTitle')}
        message={t('create.notice.offline')}
      />
    );
  }
  return <RequestErrorBanner error={error} />;
}

interface PublishNoticesProps {
  user: User;
  uploads: UploadSummary;
  /** A failure of the last publish that belongs to no single field. */
  error: unknown;
}

export function PublishNotices({ user, uploads, error }: PublishNoticesProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {!user.emailVerified && <VerificationBanner email={user.email} />}
      {error ? <PublishErrorBanner error={error} /> : null}
      {uploads.failedCount > 0 && (
        <Banner
          icon="cloud-off"
          color="danger"
          message={t('create.notice.failedUploads', { count: uploads.failedCount })}
          action={{ label: t('common.retry'), onPress: uploads.retryFailed }}
        />
      )}
    </>
  );
}
