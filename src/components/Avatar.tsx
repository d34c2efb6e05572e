import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_COLORS } from '@/constants/tokens';
import type { Author } from '@/services/generated/schema';

import { useResolveUrl } from './ApiUrlContext';
import { Text } from './Text';

interface AvatarProps {
  author: Author;
  size?: number;
}

/** Decorative: the author's name is always shown beside it. */
export function Avatar({ author, size = 28 }: AvatarProps): ReactElement {
  const resolveUrl = useResolveUrl();
  const [initial = ''] = author.displayName.toUpperCase();
  const backgroundColor =
    AVATAR_COLORS[author.id.charCodeAt(author.id.length - 1) % AVATAR_COLORS.length];

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Text
        variant="caption"
        color="onFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
      {author.avatarUrl && (
        <Image
          accessibilityLabel=""
          source={resolveUrl(author.avatarUrl)}
          cachePolicy="memory"
          recyclingKey={author.avatarUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
