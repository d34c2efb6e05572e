import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatBytes } from '@/utils/formatBytes';

import { MAX_BYTES, MAX_VIDEO_MINUTES } from './fileLimits';

interface MediaSourceSheetProps {
  type: 'photo' | 'video';
  onChooseLibrary: () => void;
  onChooseCamera: () => void;
  onClose: () => void;
}

export function MediaSourceSheet({
  type,
  onChooseLibrary,
  onChooseCamera,
  onClose,
}: MediaSourceSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet title={t(`segmentEditor.source.${type}.title`)} onClose={onClose}>
      <DividedCard>
        <ListRow
          icon={type === 'photo' ? 'photo-library' : 'video-library'}
          title={t('segmentEditor.source.library')}
          subtitle={t('segmentEditor.source.libraryHint')}
          onPress={onChooseLibrary}
        />
        <ListRow
          icon={type === 'photo' ? 'photo-camera' : 'videocam'}
          color="board"
          title={t(`segmentEditor.source.${type}.camera`)}
          subtitle={t('segmentEditor.source.cameraHint')}
          onPress={onChooseCamera}
        />
      </DividedCard>
      <Text variant="detail" color="muted" className="text-center">
        {t(`segmentEditor.source.${type}.limit`, {
          maxSize: formatBytes(MAX_BYTES[type]),
          maxMinutes: MAX_VIDEO_MINUTES,
        })}
      </Text>
    </Sheet>
  );
}
