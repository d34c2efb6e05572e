import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { TextButton } from '@/components/TextButton';
import { useLanguage } from '@/i18n/useLanguage';
import { useDependencies } from '@/platform/DependenciesContext';
import { LIMITS } from '@/services/generated/constants';
import type { SignUpResponse } from '@/services/generated/schema';
import { useSignUpMutation } from '@/services/useAuth';

import { EmailField } from './components/EmailField';
import { GoogleButton } from './components/GoogleButton';
import { PasswordField } from './components/PasswordField';
import { TermsNotice } from './components/TermsNotice';
import { createSignUpSchema } from './schemas';
import { useRequestForm } from './useRequestForm';

function navigateToVerification({ isCodeSent }: SignUpResponse): void {
  router.replace({ pathname: '/verify', params: { delivery: isCodeSent ? 'sent' : 'failed' } });
}

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { googleSignIn } = useDependencies();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const signUp = useSignUpMutation();
  const { form, formError, showError, createSubmitHandler } = useRequestForm({
    schema: createSignUpSchema(t),
    defaultValues: { displayName: '', email, password: '' },
    errorFields: { email_taken: 'email' },
  });
  const submitForm = createSubmitHandler(signUp.isPending, (values) =>
    signUp.mutate(
      { ...values, language },
      { onSuccess: navigateToVerification, onError: showError },
    ),
  );

  return (
    <FormScreen
      title={t('auth.signUp.title')}
      message={t('auth.signUp.message')}
      error={formError}
      navigationActions={
        <TextButton
          label={t('common.signIn')}
          className="px-3"
          onPress={() =>
            router.replace({ pathname: '/sign-in', params: { email: form.getValues('email') } })
          }
        />
      }
      footer={
        <>
          <TermsNotice />
          <Button label={t('common.signUp')} isLoading={signUp.isPending} onPress={submitForm} />
        </>
      }
    >
      {googleSignIn && <GoogleButton googleSignIn={googleSignIn} />}
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        placeholder={t('auth.displayNamePlaceholder')}
        characterLimit={LIMITS.displayNameMaxLength}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
