import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Author } from '@/services/generated/schema';

import { Avatar } from './Avatar';
import { Text } from './Text';

interface AuthorLineProps {
  author: Author;
  /** Text after the name, such as a TimeAgo. */
  detail?: ReactNode;
}

export function AuthorLine({ author, detail }: AuthorLineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Avatar author={author} />
      <Text variant="detail" color="muted" className="flex-1">
        <Text variant="detailStrong">{author.displayName}</Text>
        {detail ? <> · {detail}</> : null}
      </Text>
    </View>
  );
}
