import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { uploadCancelled } from '@/store/cancelledUploadsSlice';
import type { FileSegment } from '@/store/editableSegment';
import { useAppDispatch } from '@/store/hooks';
import { uploadsRetried } from '@/store/uploadsSlice';

import type { SegmentDescription } from './describeSegment';
import { FailedUploadContent } from './FailedUploadContent';
import { RowContent } from './RowContent';
import { SegmentThumbnail } from './SegmentThumbnail';
import { useUploadState } from '../../uploads/useUploadState';

interface FileRowContentProps extends SegmentDescription {
  segment: FileSegment;
  /** Gives way to Cancel while the upload is pending. */
  deleteButton: ReactNode;
}

/** The row content of a picked file, with the state of its upload. */
export function FileRowContent({
  segment,
  title,
  summary,
  deleteButton,
}: FileRowContentProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { path } = segment.file;
  const upload = useUploadState(path);
  const isPending = upload.status === 'uploading' || upload.status === 'queued';
  const fraction = upload.status === 'uploading' ? upload.fraction : 0;

  function describeUpload(): string {
    if (upload.status === 'queued') return t('segmentEditor.upload.queued');
    if (upload.status !== 'uploading') return summary;
    if (fraction === 1) return t('segmentEditor.upload.processing');
    return t('segmentEditor.upload.progress', { percent: Math.round(fraction * 100) });
  }

  return (
    <>
      {upload.status === 'failed' ? (
        <FailedUploadContent
          title={title}
          reason={upload.reason}
          onRetry={() => dispatch(uploadsRetried([path]))}
        />
      ) : (
        <RowContent
          thumbnail={<SegmentThumbnail segment={segment} />}
          title={title}
          summary={describeUpload()}
        >
          {upload.status === 'unverified' && (
            <Text variant="detail" color="warning">
              {t('segmentEditor.upload.unverified')}
            </Text>
          )}
          {isPending && (
            <View className="pt-1.5">
              <ProgressBar fraction={fraction} label={t('segmentEditor.upload.label', { title })} />
            </View>
          )}
        </RowContent>
      )}
      {deleteButton && isPending ? (
        <IconButton
          icon="close"
          color="muted"
          label={t('segmentEditor.upload.cancel', { title })}
          onPress={() => dispatch(uploadCancelled(path))}
        />
      ) : (
        deleteButton
      )}
    </>
  );
}
