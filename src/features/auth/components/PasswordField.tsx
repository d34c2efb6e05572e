import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { VERBATIM_INPUT_PROPS } from '@/components/TextField';
import { LIMITS } from '@/services/generated/constants';

interface PasswordFieldProps<Values extends FieldValues> extends FormTextFieldProps<Values> {
  /** States the length rule, and lets the password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: PasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      {...VERBATIM_INPUT_PROPS}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('auth.passwordHint', { min: LIMITS.passwordMinLength }) : undefined}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          color="muted"
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
