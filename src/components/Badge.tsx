import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/tokens';
import { applyOpacity } from '@/utils/color';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './Theme';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function Badge({ label, icon, color = 'muted' }: BadgeProps): ReactElement {
  const { colors, scheme } = useTheme();
  // A stronger tint in the light scheme would take accent text below a contrast of 4.5.
  const backgroundColor = applyOpacity(colors[color], scheme === 'dark' ? 0.14 : 0.07);

  return (
    <View
      className="min-h-[26px] max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-0.5"
      style={{ backgroundColor }}
    >
      {icon && <Icon name={icon} color={color} size={14} />}
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
