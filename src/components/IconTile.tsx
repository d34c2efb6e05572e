import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/tokens';
import { applyOpacity } from '@/utils/color';

import { Icon } from './Icon';
import { useTheme } from './Theme';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  color = 'accent',
  size = 44,
  isRound = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? size / 2 : size * 0.32,
        backgroundColor: applyOpacity(colors[color], 0.15),
      }}
    >
      <Icon name={icon} color={color} size={size / 2} />
    </View>
  );
}
