import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface SignInPromptProps {
  icon: IconName;
  title: string;
  /** What an account adds on this screen. */
  message: string;
}

export function SignInPrompt(props: SignInPromptProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState {...props}>
      <Button label={t('common.signUp')} onPress={() => router.push('/sign-up')} />
      <Button
        variant="secondary"
        label={t('common.signIn')}
        onPress={() => router.push('/sign-in')}
      />
    </EmptyState>
  );
}
