import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_500Medium } from '@expo-google-fonts/be-vietnam-pro/500Medium';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { BeVietnamPro_700Bold } from '@expo-google-fonts/be-vietnam-pro/700Bold';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/tokens';

/** Returns true once the bundled fonts have loaded, or have failed and the system font applies. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: BeVietnamPro_400Regular,
    [FONT_FAMILIES.medium]: BeVietnamPro_500Medium,
    [FONT_FAMILIES.semibold]: BeVietnamPro_600SemiBold,
    [FONT_FAMILIES.bold]: BeVietnamPro_700Bold,
    ...MaterialIcons.font,
  });
  return isLoaded || error !== null;
}
