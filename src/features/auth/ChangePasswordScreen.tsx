import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { SignInRequiredScreen } from '@/components/SignInRequiredScreen';
import { TextButton } from '@/components/TextButton';
import { useToast } from '@/components/Toast';
import { useChangePasswordMutation } from '@/services/useAuth';
import { useCurrentUser } from '@/store/hooks';
import { navigateBack } from '@/utils/navigation';

import { PasswordField } from './components/PasswordField';
import { createChangePasswordSchema } from './schemas';
import { useRequestForm } from './useRequestForm';

function ChangePasswordForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const changePassword = useChangePasswordMutation();
  const { form, formError, showError, createSubmitHandler } = useRequestForm({
    schema: createChangePasswordSchema(t),
    defaultValues: { currentPassword: '', password: '' },
    errorFields: { incorrect_password: 'currentPassword' },
  });

  function finishChange(): void {
    toast.showSuccess(t('auth.passwordChanged'));
    navigateBack();
  }

  const submitForm = createSubmitHandler(changePassword.isPending, (values) =>
    changePassword.mutate(values, { onSuccess: finishChange, onError: showError }),
  );

  return (
    <FormScreen
      title={t('auth.change.title')}
      message={t('auth.change.message')}
      error={formError}
      footer={
        <Button
          label={t('auth.change.submit')}
          isLoading={changePassword.isPending}
          onPress={submitForm}
        />
      }
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('auth.currentPassword')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={submitForm}
      />
      <TextButton
        label={t('auth.forgotPassword')}
        className="-mt-1.5 self-start"
        onPress={() => router.push({ pathname: '/reset-password', params: { email } })}
      />
    </FormScreen>
  );
}

export function ChangePasswordScreen(): ReactElement {
  const user = useCurrentUser();
  return user ? <ChangePasswordForm email={user.email} /> : <SignInRequiredScreen />;
}
