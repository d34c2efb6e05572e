import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';

const CLASSES = 'min-h-[70px] flex-1 flex-row items-center gap-2.5 py-3';

interface RowContentProps {
  thumbnail: ReactNode;
  title: string;
  summary?: string;
  /** Makes the content a button. */
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** The middle of a segment's row, between its drag handle and its buttons. */
export function RowContent({
  thumbnail,
  title,
  summary,
  action,
  children,
}: RowContentProps): ReactElement {
  const content = (
    <>
      {thumbnail}
      <View className="flex-1">
        <Text variant="rowStrong" numberOfLines={1}>
          {title}
        </Text>
        {summary ? (
          <Text variant="detail" color="muted" numberOfLines={1}>
            {summary}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );

  if (!action) return <View className={CLASSES}>{content}</View>;

  return (
    <Pressable
      role="button"
      aria-label={action.label}
      onPress={() => action.onPress()}
      className={`${CLASSES} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
