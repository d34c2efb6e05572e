import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AuthorLine } from '@/components/AuthorLine';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PhotoPreview } from '@/components/PhotoPreview';
import { Text } from '@/components/Text';
import { TimeAgo } from '@/components/TimeAgo';
import { TimeLeftBadge } from '@/components/TimeLeftBadge';
import type { ListedPost } from '@/services/generated/schema';

export function ListedPostCard({ post }: { post: ListedPost }): ReactElement {
  const { t } = useTranslation();
  const voteColor = post.hasVoted ? 'accent' : 'muted';

  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/items/${post.id}`)}
      className="active:opacity-80"
    >
      <Card>
        {post.cover && (
          <View className="aspect-[2/1] w-full bg-control">
            <PhotoPreview media={post.cover} />
            <View className="absolute right-3 top-3 rounded-full bg-card">
              <TimeLeftBadge expiresAt={post.expiresAt} />
            </View>
          </View>
        )}
        <View className="gap-1.5 px-4 py-3.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="label" color="accent">
              {t(`listing.category.${post.category}`)}
            </Text>
            {!post.cover && <TimeLeftBadge expiresAt={post.expiresAt} />}
          </View>
          <Text variant="heading" numberOfLines={3}>
            {post.title}
          </Text>
          {!post.cover && post.excerpt ? (
            <Text variant="row" color="muted" numberOfLines={2}>
              {post.excerpt}
            </Text>
          ) : null}
          <View className="mt-0.5 flex-row items-center gap-3">
            <View className="flex-1">
              <AuthorLine author={post.author} detail={<TimeAgo timestamp={post.listedAt} />} />
            </View>
            <View
              role="img"
              aria-label={t('discover.voteCount', { count: post.voteCount })}
              className="flex-row items-center gap-1"
            >
              <Icon name="arrow-upward" color={voteColor} size={16} />
              <Text variant="detailStrong" color={voteColor}>
                {post.voteCount}
              </Text>
            </View>
          </View>
        </View>
      </Card>
    </Pressable>
  );
}
