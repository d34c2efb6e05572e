import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/tokens';

import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  color?: ColorName;
  /** The next action's buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  color,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-[304px] grow items-center justify-center gap-2 self-center py-8">
      <IconTile icon={icon} color={color} size={76} />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text variant="row" color="muted" className="text-center">
        {message}
      </Text>
      {children && <View className="mt-4 min-w-[200px] gap-2">{children}</View>}
    </View>
  );
}
