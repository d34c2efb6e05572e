import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TimeAgo } from '@/components/TimeAgo';
import type { Comment } from '@/services/generated/schema';

interface CommentRowProps {
  comment: Comment;
  isByCreator: boolean;
  onOpenActions: () => void;
}

export function CommentRow({ comment, isByCreator, onOpenActions }: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const name = comment.author.displayName;

  return (
    <View className="flex-row gap-3">
      <Avatar author={comment.author} size={36} />
      <View className="flex-1 gap-0.5">
        <Text variant="detail" color="muted">
          <Text variant="detailStrong">{name}</Text>
          {isByCreator && (
            <Text variant="detailStrong" color="accent">
              {` ${t('interaction.creator')}`}
            </Text>
          )}
          {' · '}
          <TimeAgo timestamp={comment.createdAt} />
        </Text>
        <Text selectable variant="row">
          {comment.text}
        </Text>
      </View>
      <IconButton
        icon="more-horiz"
        color="muted"
        label={t('interaction.commentActions', { name })}
        onPress={onOpenActions}
        className="-ml-2"
      />
    </View>
  );
}

export function CommentSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-5">
      {[0, 1, 2].map((index) => (
        <View key={index} className="flex-row gap-3">
          <SkeletonBlock className="h-9 w-9 rounded-full" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3 w-2/5 rounded-full" />
            <SkeletonBlock className="h-4 w-4/5 rounded-full" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
