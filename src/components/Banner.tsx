import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/tokens';
import { applyOpacity } from '@/utils/color';
import { useAnnouncement } from '@/utils/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useTheme } from './Theme';

interface BannerProps {
  icon: IconName;
  color: ColorName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, color, title, message, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  // A title stays constant while a message may hold a countdown, which must not be re-announced.
  useAnnouncement(title ?? message);

  return (
    <View
      role="alert"
      className="min-h-[56px] flex-row items-center gap-3 rounded-card border px-4 py-2.5"
      style={{
        backgroundColor: applyOpacity(colors[color], 0.07),
        borderColor: applyOpacity(colors[color], 0.3),
      }}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1">
        {title ? <Text variant="rowStrong">{title}</Text> : null}
        <Text variant="detail" color={title ? 'muted' : 'foreground'}>
          {message}
        </Text>
      </View>
      {action && <TextButton {...action} color={color} className="max-w-[40%]" />}
    </View>
  );
}
