import { vars } from 'nativewind';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/tokens';
import { getRgbChannels } from '@/utils/color';

const ColorSchemeContext = createContext<ColorScheme>('light');

function createColorVariables(colors: Colors): Record<string, string> {
  const entries = Object.entries(colors).map(([name, color]) => [
    `--color-${name}`,
    getRgbChannels(color),
  ]);
  return vars(Object.fromEntries(entries));
}

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Fills its parent and sets the colors of class names and of `useTheme` for its children. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const colorVariables = useMemo(() => createColorVariables(COLORS[scheme]), [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1" style={colorVariables}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}
