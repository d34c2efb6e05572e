import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useResolveUrl } from '@/components/ApiUrlContext';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useTheme } from '@/components/Theme';
import { useDependencies } from '@/platform/DependenciesContext';
import type { Media } from '@/services/generated/schema';
import { formatBytes } from '@/utils/formatBytes';
import { useAnnouncement } from '@/utils/useAnnouncement';

export function PdfSegmentView({ itemId, media }: { itemId: string; media: Media }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pdfViewer, reportError } = useDependencies();
  const resolveUrl = useResolveUrl();
  const name = media.pageName ?? t('segmentView.pdfUntitled');
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => pdfViewer.openPdf({ itemId, url: resolveUrl(media.url), name }),
    gcTime: 0,
  });
  const errorMessage = isError ? t('segmentView.pdfFailed') : undefined;
  useAnnouncement(errorMessage);

  // A download is needed only while its segment is shown, so no copy can outlive the item.
  useEffect(
    () => () => void pdfViewer.deleteItemPdfs(itemId).catch(reportError),
    [pdfViewer, itemId, reportError],
  );

  function openPdf(): void {
    if (!isPending) mutate();
  }

  return (
    <Card>
      <ListRow
        icon={isError ? 'error-outline' : 'picture-as-pdf'}
        color={isError ? 'danger' : 'accent'}
        title={name}
        subtitle={errorMessage ?? t('segmentView.pdfDetail', { size: formatBytes(media.bytes) })}
        trailing={
          isPending ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          ) : (
            <Icon name={isError ? 'refresh' : 'open-in-new'} color="muted" />
          )
        }
        onPress={openPdf}
      />
    </Card>
  );
}
