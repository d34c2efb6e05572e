import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { TextButton } from '@/components/TextButton';
import { useToast } from '@/components/Toast';
import { useResetPasswordMutation, useSendResetCodeMutation } from '@/services/useAuth';

import { createResetPasswordSchema } from '../schemas';
import { useRequestForm } from '../useRequestForm';
import { CodeField } from './CodeField';
import { MailboxCard } from './MailboxCard';
import { PasswordField } from './PasswordField';
import { ResendButton } from './ResendButton';

interface NewPasswordFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function NewPasswordForm({ email, onChangeEmail }: NewPasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const resetPassword = useResetPasswordMutation();
  const sendCode = useSendResetCodeMutation();
  const { form, formError, showError, createSubmitHandler } = useRequestForm({
    schema: createResetPasswordSchema(t),
    defaultValues: { code: '', password: '' },
    errorFields: { invalid_code: 'code', code_expired: 'code' },
  });

  function finishReset(): void {
    toast.showSuccess(t('auth.passwordChanged'));
    // Closes this screen and the Sign in or Change password screen that opened it.
    router.dismiss(2);
  }

  const submitForm = createSubmitHandler(resetPassword.isPending, (values) =>
    resetPassword.mutate({ ...values, email }, { onSuccess: finishReset, onError: showError }),
  );

  return (
    <FormScreen
      title={t('auth.reset.codeTitle')}
      message={t('auth.reset.codeMessage')}
      error={formError}
      navigationActions={
        <TextButton label={t('auth.reset.changeEmail')} className="px-3" onPress={onChangeEmail} />
      }
      footer={
        <Button
          label={t('auth.reset.submit')}
          isLoading={resetPassword.isPending}
          onPress={submitForm}
        />
      }
    >
      <MailboxCard email={email} note={t('auth.codeNote')} />
      <CodeField
        autoFocus
        control={form.control}
        name="code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <ResendButton
        isInitiallyCoolingDown
        isPending={sendCode.isPending}
        error={sendCode.error}
        sendCode={(callbacks) => sendCode.mutate(email, callbacks)}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
