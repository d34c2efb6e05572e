import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';

import { FormTextField, type FormTextFieldProps } from '@/components/FormTextField';
import { FONT_FAMILIES } from '@/constants/tokens';
import { LIMITS } from '@/services/generated/constants';

const INPUT_STYLE: TextStyle = {
  fontFamily: FONT_FAMILIES.semibold,
  fontSize: 26,
  letterSpacing: 8,
  paddingTop: 8,
  paddingBottom: 8,
  textAlign: 'center',
};

export function CodeField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t('auth.code', { length: LIMITS.codeLength })}
      placeholder={'–'.repeat(LIMITS.codeLength)}
      inputMode="numeric"
      autoComplete="one-time-code"
      maxFontSizeMultiplier={1.5}
      style={INPUT_STYLE}
      {...props}
    />
  );
}
