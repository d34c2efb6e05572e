import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/tokens';

import { useTheme } from './Theme';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative glyph. The control around it carries the screen reader label. */
export function Icon({ name, color = 'foreground', size = 22 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
