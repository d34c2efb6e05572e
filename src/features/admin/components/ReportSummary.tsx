import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { TimeAgo } from '@/components/TimeAgo';
import type { ReportGroup, ReportReason } from '@/services/generated/schema';

const REASONS_BY_SEVERITY: ReportReason[] = ['illegal', 'abuse', 'spam', 'other'];

/** The count per reason, and what the latest reporters wrote. */
export function ReportSummary({ group }: { group: ReportGroup }): ReactElement {
  const { t } = useTranslation();
  const reasons = REASONS_BY_SEVERITY.filter((reason) => group.reasonCounts[reason] > 0);
  const reportsWithText = group.recentReports.filter(({ text }) => text);

  return (
    <View className="gap-3 p-4">
      <View className="flex-row flex-wrap gap-1.5">
        {reasons.map((reason) => (
          <Badge
            key={reason}
            color="warning"
            label={t('admin.reasonCount', {
              reason: t(`common.reportReason.${reason}`),
              reportCount: group.reasonCounts[reason],
            })}
          />
        ))}
      </View>
      {reportsWithText.map(({ id, reason, text, commentId, createdAt }) => (
        <View key={id} className="border-l-2 border-border pl-3">
          <Text selectable variant="row">
            {text}
          </Text>
          <Text variant="detail" color="muted">
            {t(`common.reportReason.${reason}`)} · {commentId && `${t('admin.aboutComment')} · `}
            <TimeAgo timestamp={createdAt} />
          </Text>
        </View>
      ))}
    </View>
  );
}
