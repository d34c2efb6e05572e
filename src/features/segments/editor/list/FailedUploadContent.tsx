import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { UploadFailureReason } from '@/store/uploadsSlice';
import { RequestError } from '@/utils/requestError';
import { useAnnouncement } from '@/utils/useAnnouncement';

import { RowContent } from './RowContent';

interface FailedUploadContentProps {
  title: string;
  reason: UploadFailureReason;
  onRetry: () => void;
}

export function FailedUploadContent({
  title,
  reason,
  onRetry,
}: FailedUploadContentProps): ReactElement {
  const { t } = useTranslation();
  const isCancelled = reason === 'cancelled';
  const color = isCancelled ? 'muted' : 'danger';
  const status = t(isCancelled ? 'segmentEditor.upload.cancelled' : 'segmentEditor.upload.failed');
  const explanation = getExplanation();
  useAnnouncement(`${title}: ${status}`);

  function getExplanation(): string {
    if (reason === 'cancelled') return '';
    if (reason === 'file_missing') return t('segmentEditor.upload.fileMissing');
    if (reason === 'network_error') return t('segmentEditor.upload.noConnection');
    return getErrorMessage(t, new RequestError(reason));
  }

  return (
    <RowContent
      thumbnail={<IconTile icon={isCancelled ? 'cloud-off' : 'error-outline'} color={color} />}
      title={title}
      action={{
        label: `${t('segmentEditor.upload.retry', { title })}. ${status}. ${explanation}`.trim(),
        onPress: onRetry,
      }}
    >
      <Text variant="detail" color={color}>
        {status} ·{' '}
        <Text variant="detailStrong" color="accent">
          {t('common.retry')}
        </Text>
      </Text>
      {explanation ? (
        <Text variant="detail" color="muted">
          {explanation}
        </Text>
      ) : null}
    </RowContent>
  );
}
