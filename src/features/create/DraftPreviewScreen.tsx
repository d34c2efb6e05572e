import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ItemHeader } from '@/features/segments/view/ItemHeader';
import { SegmentList } from '@/features/segments/view/SegmentList';
import { useDependencies } from '@/platform/DependenciesContext';

import { DraftGate, type DraftProps } from './components/DraftGate';
import { createPreviewSegments } from './createPreviewSegments';

function DraftPreview({ user, draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const { draftFiles } = useDependencies();
  const segments = useMemo(
    () => createPreviewSegments(draft.segments, draftFiles),
    [draft.segments, draftFiles],
  );

  return (
    <Screen>
      <NavigationBar title={t('create.preview.title')} />
      <SegmentList
        itemId="draft"
        segments={segments}
        header={
          <ItemHeader
            kind={draft.kind}
            title={draft.title.trim() || t(`create.untitled.${draft.kind}`)}
            author={user}
            badges={<Badge icon="visibility-off" label={t('create.preview.badge')} />}
          />
        }
      />
    </Screen>
  );
}

export function DraftPreviewScreen(): ReactElement {
  return <DraftGate component={DraftPreview} />;
}
