import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';

import { PhraseForm } from './components/PhraseForm';
import { RecentPhrases } from './components/RecentPhrases';

export function OpenScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenScrollView keyboardDismissMode="on-drag">
        <View className="min-h-[68px] justify-center">
          <Logo />
        </View>
        <View className="gap-2.5 pb-1.5">
          <Text role="heading" variant="display">
            {t('open.headline')}
            {'\n'}
            <Text variant="display" color="accent">
              {t('open.headlineAccent')}
            </Text>
          </Text>
          <Text variant="row" color="muted">
            {t('open.introduction')}
          </Text>
        </View>
        <PhraseForm />
        <RecentPhrases />
      </ScreenScrollView>
    </Screen>
  );
}
