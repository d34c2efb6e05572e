import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useInputAppearance } from '@/components/useInputAppearance';

interface FormInputProps extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInput>;
}

/** A multiline input without a frame, for the writing surface and the table's cells. */
export function FormInput({ className, ...props }: FormInputProps): ReactElement {
  const appearance = useInputAppearance();

  return (
    <TextInput
      multiline
      textAlignVertical="top"
      {...appearance}
      className={clsx('min-w-0 font-regular text-foreground placeholder:text-muted', className)}
      {...props}
    />
  );
}
