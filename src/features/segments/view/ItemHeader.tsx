import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AuthorLine } from '@/components/AuthorLine';
import { KindBadge } from '@/components/KindBadge';
import { Text } from '@/components/Text';
import type { Item } from '@/services/generated/schema';

interface ItemHeaderProps extends Pick<Item, 'kind' | 'title' | 'author'> {
  /** Badges after the kind. */
  badges?: ReactNode;
  authorDetail?: ReactNode;
}

export function ItemHeader({
  kind,
  title,
  author,
  badges,
  authorDetail,
}: ItemHeaderProps): ReactElement {
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap gap-1.5">
        <KindBadge kind={kind} />
        {badges}
      </View>
      <Text selectable role="heading" variant="title">
        {title}
      </Text>
      <AuthorLine author={author} detail={authorDetail} />
    </View>
  );
}
