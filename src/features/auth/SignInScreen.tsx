import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { TextButton } from '@/components/TextButton';
import { useDependencies } from '@/platform/DependenciesContext';
import { useLogInMutation } from '@/services/useAuth';

import { EmailField } from './components/EmailField';
import { GoogleButton } from './components/GoogleButton';
import { PasswordField } from './components/PasswordField';
import { TermsNotice } from './components/TermsNotice';
import { createSignInSchema } from './schemas';
import { useFinishSignIn } from './useFinishSignIn';
import { useRequestForm } from './useRequestForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { googleSignIn } = useDependencies();
  const { email = '', reason } = useLocalSearchParams<{ email?: string; reason?: 'expired' }>();
  const finishSignIn = useFinishSignIn();
  const logIn = useLogInMutation();
  const { form, formError, showError, createSubmitHandler } = useRequestForm({
    schema: createSignInSchema(t),
    defaultValues: { email, password: '' },
    errorFields: { invalid_credentials: 'password' },
  });
  const submitForm = createSubmitHandler(logIn.isPending, (values) =>
    logIn.mutate(values, { onSuccess: finishSignIn, onError: showError }),
  );
  const getEmailParams = (): { email: string } => ({ email: form.getValues('email') });

  return (
    <FormScreen
      title={t(reason === 'expired' ? 'auth.signIn.expiredTitle' : 'auth.signIn.title')}
      message={t(reason === 'expired' ? 'auth.signIn.expiredMessage' : 'auth.signIn.message')}
      error={formError}
      navigationActions={
        <TextButton
          label={t('common.signUp')}
          className="px-3"
          onPress={() => router.replace({ pathname: '/sign-up', params: getEmailParams() })}
        />
      }
      footer={
        <>
          {googleSignIn && <TermsNotice />}
          <Button label={t('common.signIn')} isLoading={logIn.isPending} onPress={submitForm} />
        </>
      }
    >
      {googleSignIn && <GoogleButton googleSignIn={googleSignIn} />}
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submitForm}
      />
      <TextButton
        label={t('auth.forgotPassword')}
        className="-mt-1.5 self-start"
        onPress={() => router.push({ pathname: '/reset-password', params: getEmailParams() })}
      />
    </FormScreen>
  );
}
