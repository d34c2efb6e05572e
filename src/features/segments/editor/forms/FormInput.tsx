import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/components/Theme';

interface FormInputProps extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInput>;
}

/** A multiline input without a frame, for the writing surface and the table's cells. */
export function FormInput({ className, ...props }: FormInputProps): ReactElement {
  const { colors, scheme } = useTheme();

  return (
    <TextInput
      multiline
      textAlignVertical="top"
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      keyboardAppearance={scheme}
      className={clsx('min-w-0 text-[16px] text-foreground', className)}
      {...props}
    />
  );
}
