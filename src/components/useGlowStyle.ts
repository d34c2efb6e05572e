import type { ViewStyle } from 'react-native';

import { applyOpacity } from '@/utils/color';

import { useTheme } from './Theme';

/** The pink shadow under a screen's primary control. */
export function useGlowStyle(): ViewStyle {
  const { colors } = useTheme();
  return { boxShadow: `0 6px 18px ${applyOpacity(colors.accentFill, 0.32)}` };
}
