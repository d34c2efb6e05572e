import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { SignInRequiredScreen } from '@/components/SignInRequiredScreen';
import { TextButton } from '@/components/TextButton';
import { useToast } from '@/components/Toast';
import type { User } from '@/services/generated/schema';
import { useSendVerificationCodeMutation, useVerifyEmailMutation } from '@/services/useAuth';
import { useCurrentUser } from '@/store/hooks';
import { navigateBack } from '@/utils/navigation';

import { CodeField } from './components/CodeField';
import { MailboxCard } from './components/MailboxCard';
import { ResendButton } from './components/ResendButton';
import { createVerificationSchema } from './schemas';
import { useRequestForm } from './useRequestForm';

export function VerifyEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const user = useCurrentUser();
  // Sign up reports what became of the first code. Other callers leave it out.
  const { delivery } = useLocalSearchParams<{ delivery?: 'sent' | 'failed' }>();
  const verifyEmail = useVerifyEmailMutation();
  const sendCode = useSendVerificationCodeMutation();
  const { form, formError, showError, createSubmitHandler } = useRequestForm({
    schema: createVerificationSchema(t),
    defaultValues: { code: '' },
    errorFields: { invalid_code: 'code', code_expired: 'code' },
  });
  const isVerified = user?.emailVerified;

  // Also closes the screen when a profile refresh finds the account verified on another phone.
  useFocusEffect(
    useCallback(() => {
      if (!isVerified) return;
      toast.showSuccess(t('auth.verify.success'));
      navigateBack();
    }, [isVerified, t, toast]),
  );

  function showUnverifiedError({ emailVerified }: User): void {
    if (emailVerified) return;
    form.setError('code', { message: t('auth.verify.notYet') }, { shouldFocus: true });
  }

  const submitForm = createSubmitHandler(verifyEmail.isPending, ({ code }) =>
    verifyEmail.mutate(code, { onSuccess: showUnverifiedError, onError: showError }),
  );

  if (!user) return <SignInRequiredScreen />;

  return (
    <FormScreen
      title={t('auth.verify.title')}
      message={t('auth.verify.message')}
      error={formError}
      navigationActions={
        <TextButton label={t('auth.verify.later')} className="px-3" onPress={navigateBack} />
      }
      footer={
        <Button
          label={t('auth.verify.submit')}
          isLoading={verifyEmail.isPending}
          onPress={submitForm}
        />
      }
    >
      {delivery === 'failed' && !sendCode.isSuccess ? (
        <Banner
          icon="unsubscribe"
          color="warning"
          title={t('auth.verify.unsentTitle')}
          message={t('auth.verify.unsentMessage', { email: user.email })}
        />
      ) : (
        <MailboxCard email={user.email} note={t('auth.codeNote')} />
      )}
      <CodeField
        control={form.control}
        name="code"
        autoFocus={delivery === 'sent'}
        onSubmitEditing={submitForm}
      />
      <ResendButton
        isInitiallyCoolingDown={delivery === 'sent'}
        isPending={sendCode.isPending}
        error={sendCode.error}
        sendCode={(callbacks) => sendCode.mutate(undefined, callbacks)}
      />
    </FormScreen>
  );
}
