import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useAnnouncement } from '@/utils/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

interface InlineMessageProps {
  message: string;
  color?: 'muted' | 'warning' | 'danger' | 'success';
  icon?: IconName;
}

/** A hint or error under a control. A `danger` message is announced to screen readers. */
export function InlineMessage({
  message,
  color = 'muted',
  icon,
}: InlineMessageProps): ReactElement {
  const isError = color === 'danger';
  const iconName = icon ?? (isError ? 'error-outline' : undefined);
  useAnnouncement(isError ? message : undefined);

  return (
    <View role={isError ? 'alert' : undefined} className="flex-row gap-1.5">
      {iconName && (
        <View className="pt-0.5">
          <Icon name={iconName} color={color} size={16} />
        </View>
      )}
      <Text variant="detail" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
