import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';
import { SignInPrompt } from './SignInPrompt';

/** Takes the position of a pushed screen that needs an account, while signed out. */
export function SignInRequiredScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <NavigationBar />
      <ScreenScrollView>
        <SignInPrompt
          icon="lock-outline"
          title={t('auth.required.title')}
          message={t('auth.required.message')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
