import { Platform, type TextInputProps } from 'react-native';

import { applyOpacity } from '@/utils/color';

import { useTheme } from './Theme';

/** The themed props of a TextInput that class names cannot set. */
export function useInputAppearance(): TextInputProps {
  const { colors, scheme } = useTheme();

  return {
    keyboardAppearance: scheme,
    placeholderTextColor: colors.muted,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    // iOS makes the selection translucent itself; Android paints the color as given.
    selectionColor: Platform.OS === 'ios' ? colors.accent : applyOpacity(colors.accent, 0.35),
  };
}
