import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthorLine } from '@/components/AuthorLine';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { DividedCard } from '@/components/Card';
import { KindBadge } from '@/components/KindBadge';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { TimeLeftBadge } from '@/components/TimeLeftBadge';
import type { ReportGroup } from '@/services/generated/schema';
import { useDismissReportsMutation } from '@/services/useAdmin';

import { useDecisionFeedback } from '../useDecisionFeedback';
import { ReportedComment } from './ReportedComment';
import { ReportSummary } from './ReportSummary';
import type { Sanction } from './SanctionSheet';

interface ReportGroupCardProps {
  group: ReportGroup;
  onSanction: (sanction: Sanction) => void;
}

export function ReportGroupCard({ group, onSanction }: ReportGroupCardProps): ReactElement {
  const { t } = useTranslation();
  const dismissal = useDismissReportsMutation();
  const showOutcome = useDecisionFeedback();
  const { itemId, title, author, reportedComments } = group;

  return (
    <View testID={`report-group-${itemId}`}>
      <DividedCard>
        <View className="gap-2.5 p-4">
          <View className="flex-row flex-wrap gap-1.5">
            <Badge
              icon="flag"
              color="danger"
              label={t('admin.reportCount', { count: group.reportCount })}
            />
            <KindBadge kind={group.kind} />
            <TimeLeftBadge expiresAt={group.expiresAt} />
          </View>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <AuthorLine author={author} />
        </View>
        <ListRow
          icon="visibility"
          title={t('admin.openItem')}
          onPress={() => router.push(`/items/${itemId}`)}
        />
        <ReportSummary group={group} />
        {reportedComments.length > 0 && (
          <View className="gap-2 p-4">
            <SectionLabel label={t('admin.reportedComments')} />
            {reportedComments.map((comment) => (
              <ReportedComment key={comment.id} comment={comment} onSanction={onSanction} />
            ))}
          </View>
        )}
        <View className="gap-1 px-4 pb-1 pt-4">
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              variant="secondary"
              label={t('admin.dismiss')}
              isLoading={dismissal.isPending}
              onPress={() => showOutcome(dismissal.mutateAsync(itemId), t('admin.dismissed'))}
              className="grow"
            />
            <Button
              variant="danger"
              label={t('admin.remove', { kind: t(`common.kind.${group.kind}`) })}
              onPress={() => onSanction({ type: 'removeItem', targetId: itemId, subject: title })}
              className="grow"
            />
          </View>
          <TextButton
            icon="block"
            color="danger"
            label={t('admin.suspend')}
            onPress={() =>
              onSanction({ type: 'suspendUser', targetId: author.id, subject: author.displayName })
            }
          />
        </View>
      </DividedCard>
    </View>
  );
}
