import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { useLanguage } from '@/i18n/useLanguage';
import type { GoogleSignIn } from '@/platform/dependencies';
import { useGoogleLogInMutation } from '@/services/useAuth';
import { hasErrorCode } from '@/utils/requestError';

import { useFinishSignIn } from '../useFinishSignIn';
import { GoogleMark } from './GoogleMark';

/** Signs in or creates an account with Google. It sits above the email form, with a divider. */
export function GoogleButton({ googleSignIn }: { googleSignIn: GoogleSignIn }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const finishSignIn = useFinishSignIn();
  const prompt = useMutation({ mutationFn: () => googleSignIn(), gcTime: 0 });
  const logIn = useGoogleLogInMutation();

  function continueWithGoogle(): void {
    logIn.reset();
    prompt.mutate(undefined, {
      onSuccess: (idToken) => {
        if (idToken) logIn.mutate({ idToken, language }, { onSuccess: finishSignIn });
      },
    });
  }

  function getFailureMessage(): string | null {
    if (prompt.error) return t('errors.invalid_google_token');
    if (hasErrorCode(logIn.error, 'email_taken')) return t('auth.googleEmailTaken');
    return logIn.error && getErrorMessage(t, logIn.error);
  }

  const failureMessage = getFailureMessage();

  return (
    <>
      <Button
        variant="secondary"
        leading={<GoogleMark />}
        label={t('auth.google')}
        isLoading={prompt.isPending || logIn.isPending}
        onPress={continueWithGoogle}
      />
      {failureMessage ? <InlineMessage color="danger" message={failureMessage} /> : null}
      <View className="-mb-1.5 flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="detail" color="muted">
          {t('auth.orEmail')}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
    </>
  );
}
