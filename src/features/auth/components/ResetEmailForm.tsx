import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { useSendResetCodeMutation } from '@/services/useAuth';

import { getResendCooldownSec } from '../resendCooldown';
import { createForgotPasswordSchema } from '../schemas';
import { useRequestForm } from '../useRequestForm';
import { EmailField } from './EmailField';

interface ResetEmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetEmailForm({ initialEmail, onCodeSent }: ResetEmailFormProps): ReactElement {
  const { t } = useTranslation();
  const sendCode = useSendResetCodeMutation();
  const { form, formError, showError, createSubmitHandler } = useRequestForm({
    schema: createForgotPasswordSchema(t),
    defaultValues: { email: initialEmail },
  });
  const submitForm = createSubmitHandler(sendCode.isPending, ({ email }) =>
    sendCode.mutate(email, {
      onSuccess: () => onCodeSent(email),
      // The cooldown means that a code went out within the last minute and is still valid.
      onError: (error) => (getResendCooldownSec(error) > 0 ? onCodeSent(email) : showError(error)),
    }),
  );

  return (
    <FormScreen
      title={t('auth.reset.title')}
      message={t('auth.reset.message')}
      error={formError}
      footer={
        <Button label={t('auth.reset.send')} isLoading={sendCode.isPending} onPress={submitForm} />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        autoFocus={initialEmail === ''}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
