import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NewPasswordForm } from './components/NewPasswordForm';
import { ResetEmailForm } from './components/ResetEmailForm';

/** Asks for the email, then for the mailed code and a new password. */
export function ResetPasswordScreen(): ReactElement {
  const params = useLocalSearchParams<{ email?: string }>();
  const [{ email, isCodeSent }, setStep] = useState({
    email: params.email ?? '',
    isCodeSent: false,
  });

  return isCodeSent ? (
    <NewPasswordForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
  ) : (
    <ResetEmailForm
      initialEmail={email}
      onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
    />
  );
}
