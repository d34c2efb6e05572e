import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';

import { PhraseForm } from './components/PhraseForm';
import { RecentPhrases } from './components/RecentPhrases';

const SMALL_SCREEN_MAX_HEIGHT = 700;

function Introduction(): ReactElement | null {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isSmallScreen = height / fontScale <= SMALL_SCREEN_MAX_HEIGHT;
  const variant = isSmallScreen ? 'title' : 'display';

  // The field, its error and the Open button need the space above the keyboard.
  if (isSmallScreen && isKeyboardVisible) return null;

  return (
    <View className="gap-2.5 pb-1.5">
      <Text role="heading" variant={variant}>
        {t('open.headline')}
        {'\n'}
        <Text variant={variant} color="accent">
          {t('open.headlineAccent')}
        </Text>
      </Text>
      <Text variant="row" color="muted">
        {t('open.introduction')}
      </Text>
    </View>
  );
}

export function OpenScreen(): ReactElement {
  return (
    <Screen>
      <ScreenScrollView keyboardDismissMode="on-drag">
        <View className="min-h-[68px] justify-center">
          <Logo />
        </View>
        <Introduction />
        <PhraseForm />
        <RecentPhrases />
      </ScreenScrollView>
    </Screen>
  );
}
