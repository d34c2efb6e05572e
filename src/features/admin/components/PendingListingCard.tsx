import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthorLine } from '@/components/AuthorLine';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { DividedCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { TimeAgo } from '@/components/TimeAgo';
import { TimeLeftBadge } from '@/components/TimeLeftBadge';
import { CATEGORY_ICONS } from '@/constants/icons';
import { SegmentStack } from '@/features/segments/view/SegmentStack';
import type { PendingListing } from '@/services/generated/schema';
import { useReviewListingMutation } from '@/services/useAdmin';

import { useDecisionFeedback } from '../useDecisionFeedback';

interface PendingListingCardProps extends PendingListing {
  onReject: () => void;
}

export function PendingListingCard({
  item,
  listing,
  requestedAt,
  onReject,
}: PendingListingCardProps): ReactElement {
  const { t } = useTranslation();
  const review = useReviewListingMutation();
  const showOutcome = useDecisionFeedback();

  function approveListing(): void {
    void showOutcome(
      review.mutateAsync({ itemId: item.id, state: 'approved' }),
      t('admin.approved'),
    );
  }

  return (
    <View testID={`pending-listing-${item.id}`}>
      <DividedCard>
        <View className="gap-2.5 p-4">
          <View className="flex-row flex-wrap gap-1.5">
            <Badge
              icon={CATEGORY_ICONS[listing.category]}
              color="accent"
              label={t(`listing.category.${listing.category}`)}
            />
            <Badge
              icon="translate"
              color="board"
              label={t(`common.language.${listing.language}`)}
            />
            <TimeLeftBadge expiresAt={item.expiresAt} />
          </View>
          <Text role="heading" variant="heading">
            {item.title}
          </Text>
          <AuthorLine author={item.author} detail={<TimeAgo timestamp={requestedAt} />} />
        </View>
        <View className="p-4">
          <SegmentStack itemId={item.id} segments={item.segments} />
        </View>
        <View className="flex-row flex-wrap gap-2.5 p-4">
          <Button
            variant="secondary"
            label={t('admin.reject')}
            onPress={onReject}
            className="grow"
          />
          <Button
            label={t('admin.approve')}
            isLoading={review.isPending || review.isSuccess}
            onPress={approveListing}
            className="grow"
          />
        </View>
      </DividedCard>
    </View>
  );
}
